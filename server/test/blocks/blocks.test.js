import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createHubItem } from '../support/hub.js';
import { createRows, getIds, listAllItems } from '../support/lists.js';
import { createQuery, createReply, createResolvedQuery } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createUser, createVerifiedUser } from '../support/users.js';

setUpTestServer();

let blocker;
let member;

beforeEach(async () => {
  blocker = await createVerifiedUser();
  member = await createVerifiedUser();
});

function putBlock({ id }) {
  return requestAs(blocker).put(`/blocked-users/${id}`);
}

describe('/blocked-users', () => {
  it("lists a blocked member's profile once after a repeated PUT", async () => {
    await putBlock(member).expect(204);
    await putBlock(member).expect(204);

    const { id, name, profession, specialty } = member;
    expect(await listAllItems(blocker, '/blocked-users')).toEqual([
      {
        id,
        name,
        profession,
        specialty,
        isVerified: true,
        isNameBeingChecked: false,
        blockedAt: expect.any(String),
      },
    ]);
  });

  it('lists blocked members newest first across pages', async () => {
    const members = await createRows(21, createVerifiedUser);
    for (const blockedMember of members) {
      await putBlock(blockedMember);
    }

    const blockedUsers = await listAllItems(blocker, '/blocked-users');

    expect(getIds(blockedUsers)).toEqual(getIds(members).toReversed());
  });

  it('unblocks a member', async () => {
    await putBlock(member);

    await requestAs(blocker).delete(`/blocked-users/${member.id}`).expect(204);

    expect(await listAllItems(blocker, '/blocked-users')).toEqual([]);
  });

  it("returns 403 for the caller's own account", async () => {
    expectError(await putBlock({ id: blocker.id.toUpperCase() }), 403, 'forbidden');
  });

  it('returns 404 for an unknown user', async () => {
    expectError(await putBlock({ id: randomUUID() }), 404, 'not_found');
  });

  it.each(['pending', 'rejected'])('returns 404 for a %s applicant', async (status) => {
    expectError(await putBlock(await createUser({ status })), 404, 'not_found');
  });
});

describe('a block', () => {
  beforeEach(async () => {
    await putBlock(member).expect(204);
  });

  it.each([
    ['/queries', createQuery],
    ['/hub', createHubItem],
  ])("omits the member's posts from %s for the blocker only", async (path, createContent) => {
    const { id } = await createContent({ author: member });

    expect(getIds(await listAllItems(blocker, path))).not.toContain(id);
    expect(getIds(await listAllItems(await createVerifiedUser(), path))).toContain(id);
  });

  it("marks the member's replies with isAuthorBlocked", async () => {
    const query = await createQuery();
    await createReply({ query, author: member });
    await createReply({ query });

    expect(await listAllItems(blocker, `/queries/${query.id}/replies`)).toMatchObject([
      { isAuthorBlocked: true },
      { isAuthorBlocked: false },
    ]);
  });

  it('does not affect the Data Bank', async () => {
    const { query } = await createResolvedQuery({ author: member });

    expect(getIds(await listAllItems(blocker, '/databank'))).toContain(query.id);
  });
});
