import { beforeEach, describe, expect, it } from 'vitest';
import { expectError, expectFieldError } from '../support/errors.js';
import { createHubItem } from '../support/hub.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator, createVerifiedUser } from '../support/users.js';

setUpTestServer();

let author;
let hubItem;
let path;

beforeEach(async () => {
  author = await createVerifiedUser();
  hubItem = await createHubItem({ author, url: 'https://example.org/guide' });
  path = `/hub/${hubItem.id}`;
});

function patchHubItem(fields, user = author) {
  return requestAs(user).patch(path).send(fields);
}

describe('PATCH /hub/:id', () => {
  it.each([{ title: 'A new title' }, { summary: 'A new summary.' }, { url: null }])(
    'changes only %j and marks the item edited',
    async (fields) => {
      const response = await patchHubItem(fields);

      expect(response.body).toEqual({
        ...hubItem,
        ...fields,
        version: 2,
        revision: 2,
        editedAt: expect.any(String),
      });
    },
  );

  it('does not mark the item edited when its text is unchanged', async () => {
    const fields = { type: 'research', therapeuticArea: 'other' };

    const response = await patchHubItem(fields);

    expect(response.body).toMatchObject({ ...fields, editedAt: null });
  });

  it.each(['http://example.org', 'https://example.org:port'])(
    'returns 400 for the url %j',
    async (url) => {
      expectFieldError(await patchHubItem({ url }), 'url');
    },
  );

  it('returns 403 to a moderator who is not the author', async () => {
    expectError(await patchHubItem({ type: 'other' }, await createModerator()), 403, 'forbidden');
  });
});

describe('DELETE /hub/:id', () => {
  it("deletes the author's item", async () => {
    await requestAs(author).delete(path).expect(204);

    expectError(await requestAs(author).get(path), 404, 'not_found');
  });

  it('returns 403 to a moderator who is not the author', async () => {
    expectError(await requestAs(await createModerator()).delete(path), 403, 'forbidden');
  });
});
