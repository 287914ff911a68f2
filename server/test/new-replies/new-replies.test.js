import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSubscriber } from '../support/help-requests.js';
import { createRows, getResource } from '../support/lists.js';
import { listNotifications } from '../support/notifications.js';
import { createCategory, createQuery, createReply, endorseReply } from '../support/queries.js';
import { removeTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

let author;
let adviser;
let query;
let replies;

beforeEach(async () => {
  [author, adviser] = await createRows(2, createVerifiedUser);
  query = await createQuery({ author });
  replies = [await createReply({ query, author: adviser }), await createReply({ query })];
});

async function getListedNewReplies(viewer) {
  const { items } = await getResource(viewer, '/queries', { authorId: author.id });
  return items[0].newReplies;
}

function requestRead(user, lastReply, queryId = query.id) {
  return requestAs(user)
    .post(`/queries/${queryId}/read`)
    .send({ lastReplyId: lastReply?.id ?? null });
}

async function getUnreadCount(user) {
  return (await listNotifications(user)).unreadCount;
}

describe('newReplies', () => {
  it("counts a subscriber's unread replies", async () => {
    expect(await getListedNewReplies(author)).toEqual({ count: 2, since: replies[0].createdAt });
  });

  it('is null for a user without a subscription', async () => {
    expect(await getListedNewReplies(await createVerifiedUser())).toBeNull();
  });

  it('omits a removed reply', async () => {
    await removeTarget({ targetType: 'reply', targetId: replies[0].id });

    expect(await getListedNewReplies(author)).toEqual({ count: 1, since: replies[1].createdAt });
  });
});

describe('POST /queries/:id/read', () => {
  it('marks the notifications up to lastReplyId read', async () => {
    const { body } = await requestRead(author, replies[1]).expect(200);

    expect(body.newReplies).toBeNull();
    expect(await getUnreadCount(author)).toBe(0);
  });

  it('leaves a later reply unread', async () => {
    const { body } = await requestRead(author, replies[0]).expect(200);

    expect(body.newReplies).toEqual({ count: 1, since: replies[1].createdAt });
  });

  it("leaves another subscriber's notification unread", async () => {
    await requestRead(author, replies[1]).expect(200);

    expect(await getUnreadCount(adviser)).toBe(1);
  });

  it('leaves an advice_notice unread', async () => {
    await endorseReply(author, replies[0]);
    await requestAs(adviser)
      .patch(`/replies/${replies[0].id}`)
      .send({ body: 'Repeat them tomorrow.' })
      .expect(200);

    await requestRead(author, replies[1]).expect(200);

    expect(await getUnreadCount(author)).toBe(1);
  });

  it('marks the help request of a query without replies read', async () => {
    const category = await createCategory();
    const subscriber = await createSubscriber(category.id);
    const { id } = await createQuery({ categoryId: category.id });

    await requestRead(subscriber, null, id).expect(200);

    expect((await listNotifications(subscriber)).items).toMatchObject([{ read: true }]);
  });

  it('returns 404 for an unknown query', async () => {
    expect((await requestRead(author, null, randomUUID())).status).toBe(404);
  });
});
