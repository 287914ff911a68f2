import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createRows, getIds, getResource, listAllItems } from '../support/lists.js';
import { createQuery, createReply } from '../support/queries.js';
import { decideReports, hideTarget, removeTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser, deleteAccount } from '../support/users.js';

setUpTestServer();

let author;
let adviser;
let query;

beforeEach(async () => {
  author = await createVerifiedUser();
  adviser = await createVerifiedUser({ profession: 'nurse' });
  query = await createQuery({ author });
});

function createReplies(replyCount) {
  return createRows(replyCount, () => createReply({ query, author: adviser }));
}

function listReplies(params) {
  return listAllItems(author, `/queries/${query.id}/replies`, params);
}

async function getReplyCounts() {
  const [listRow] = await listAllItems(author, '/queries', { authorId: author.id });
  const detail = await getResource(author, `/queries/${query.id}`);
  const replies = await listReplies();
  return { list: listRow.replyCount, detail: detail.replyCount, visible: replies.length };
}

describe('GET /queries/:id/replies', () => {
  it('lists all 46 replies oldest first when the last arrives while 20 are loaded', async () => {
    const replies = await createReplies(45);
    const firstPage = await getResource(author, `/queries/${query.id}/replies`);
    const lastReply = await createReply({ query });

    const laterItems = await listReplies({ cursor: firstPage.nextCursor });

    expect(firstPage.items).toHaveLength(20);
    expect(getIds([...firstPage.items, ...laterItems])).toEqual(getIds([...replies, lastReply]));
  });

  it("keeps a former member's reply with its authorProfession", async () => {
    await createReplies(1);

    await deleteAccount(adviser);

    expect(await listReplies()).toMatchObject([{ author: null, authorProfession: 'nurse' }]);
  });

  it('returns 404 for an unknown query', async () => {
    expectError(await requestAs(author).get(`/queries/${randomUUID()}/replies`), 404, 'not_found');
  });
});

describe('replyCount in the list and the detail', () => {
  it('is 0 after the only reply is deleted', async () => {
    const [reply] = await createReplies(1);

    await requestAs(adviser).delete(`/replies/${reply.id}`);

    expect(await getReplyCounts()).toEqual({ list: 0, detail: 0, visible: 0 });
  });

  it('is 1 after reports hide one of two replies', async () => {
    const [reply] = await createReplies(2);

    await hideTarget({ targetType: 'reply', targetId: reply.id });

    expect(await getReplyCounts()).toEqual({ list: 1, detail: 1, visible: 1 });
  });

  it.each([
    [2, 'dismiss'],
    [1, 'remove'],
  ])('is %i of 2 after the decision to %s a hidden reply', async (count, decision) => {
    const [reply] = await createReplies(2);
    const target = { targetType: 'reply', targetId: reply.id };
    await hideTarget(target);

    await decideReports(target, { decision });

    expect(await getReplyCounts()).toEqual({ list: count, detail: count, visible: count });
  });
});

describe('GET /me/replies', () => {
  it("lists only the caller's replies, newest first, with their query's title", async () => {
    const [older, newer] = await createReplies(2);
    await createReply({ query });

    expect(await listAllItems(adviser, '/me/replies')).toMatchObject([
      { id: newer.id, queryTitle: query.title },
      { id: older.id, queryTitle: query.title },
    ]);
  });

  it.each(['query', 'reply'])('omits a reply after the %s is removed', async (targetType) => {
    const [reply] = await createReplies(1);

    await removeTarget({ targetType, targetId: { query, reply }[targetType].id });

    expect(await listAllItems(adviser, '/me/replies')).toEqual([]);
  });
});
