import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createRows, listAllItems } from '../support/lists.js';
import { createAnsweredQuery, createReply, requestAcceptance } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

const EDITED_BODY = 'Repeat them within two weeks.';

let author;
let adviser;
let query;
let reply;

beforeEach(async () => {
  [author, adviser] = await createRows(2, createVerifiedUser);
  ({ query, reply } = await createAnsweredQuery(author, { adviser }));
});

function patchReply(user, body = EDITED_BODY) {
  return requestAs(user).patch(`/replies/${reply.id}`).send({ body });
}

function deleteReply(user) {
  return requestAs(user).delete(`/replies/${reply.id}`);
}

describe('PATCH /replies/:id', () => {
  it('stores the new text as the next version and marks it edited', async () => {
    const response = await patchReply(adviser);

    expect(response.body).toMatchObject({
      body: EDITED_BODY,
      version: 2,
      editedAt: expect.any(String),
    });
  });

  it('adds no version when the text is unchanged', async () => {
    const response = await patchReply(adviser, reply.body);

    expect(response.body).toMatchObject({ version: 1, editedAt: null });
  });
});

describe('DELETE /replies/:id', () => {
  it('removes the reply from its query', async () => {
    await deleteReply(adviser).expect(204);

    expect(await listAllItems(author, `/queries/${query.id}/replies`)).toEqual([]);
  });
});

describe.each([
  ['editing', patchReply],
  ['deleting', deleteReply],
])('%s a reply', (_operation, requestChange) => {
  it("returns 403 to a user who is not the reply's author", async () => {
    expectError(await requestChange(author), 403, 'forbidden');
  });

  it('returns 409 once it is accepted', async () => {
    await requestAcceptance({ author, reply });

    expectError(await requestChange(adviser), 409, 'query_not_open');
  });

  it('returns 409 once another reply resolves the query', async () => {
    await requestAcceptance({ author, reply: await createReply({ query }) });

    expectError(await requestChange(adviser), 409, 'query_not_open');
  });

  it('returns 404 once it is deleted', async () => {
    await deleteReply(adviser);

    expectError(await requestChange(adviser), 404, 'not_found');
  });
});
