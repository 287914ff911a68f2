import { beforeEach, describe, expect, it } from 'vitest';
import { getResource, listAllItems } from '../support/lists.js';
import { createQuery, createReply } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

let author;
let member;
let query;

beforeEach(async () => {
  author = await createVerifiedUser();
  member = await createVerifiedUser();
  query = await createQuery({ author });
});

function putSubscription() {
  return requestAs(member).put(`/queries/${query.id}/subscription`);
}

function deleteSubscription() {
  return requestAs(member).delete(`/queries/${query.id}/subscription`);
}

async function isSubscribed(user) {
  const detail = await getResource(user, `/queries/${query.id}`);
  return detail.isSubscribed;
}

describe('subscriptions', () => {
  it("subscribes only a new query's author", async () => {
    expect(await isSubscribed(author)).toBe(true);
    expect(await isSubscribed(member)).toBe(false);
  });

  it('notifies a subscriber of a reply once after a repeated PUT', async () => {
    await putSubscription().expect(204);
    await putSubscription().expect(204);

    const reply = await createReply({ query });

    expect(await listAllItems(member, '/notifications')).toMatchObject([{ replyId: reply.id }]);
  });

  it("subscribes a member who replies, so that the author's reply notifies them", async () => {
    await createReply({ query, author: member });

    const authorReply = await createReply({ query, author });

    expect(await listAllItems(member, '/notifications')).toMatchObject([
      { replyId: authorReply.id },
    ]);
  });

  it('stops notifying only the member who unsubscribes', async () => {
    await putSubscription();
    await deleteSubscription().expect(204);

    await createReply({ query });

    expect(await listAllItems(member, '/notifications')).toEqual([]);
    expect(await listAllItems(author, '/notifications')).toHaveLength(1);
  });

  it('returns 204 when a member without a subscription unsubscribes', async () => {
    const response = await deleteSubscription();

    expect(response.status).toBe(204);
  });
});
