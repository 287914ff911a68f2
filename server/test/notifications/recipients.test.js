import { describe, expect, it } from 'vitest';
import { createRows } from '../support/lists.js';
import { listNotifications } from '../support/notifications.js';
import {
  createAnsweredQuery,
  createQuery,
  createReply,
  createResolvedQuery,
} from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { blockUser, createVerifiedUser } from '../support/users.js';

setUpTestServer();

describe('a subscription', () => {
  it('notifies a subscriber of a reply', async () => {
    const subscriber = await createVerifiedUser();
    const query = await createQuery();
    await requestAs(subscriber).put(`/queries/${query.id}/subscription`);

    await createReply({ query, author: await createVerifiedUser({ name: 'Siân Morgan' }) });

    expect(await listNotifications(subscriber)).toMatchObject({
      items: [{ text: 'Siân Morgan replied to a query you follow' }],
    });
  });
});

describe('a block', () => {
  async function createBlock() {
    const [blocker, blockedUser] = await createRows(2, createVerifiedUser);
    await blockUser(blocker, blockedUser.id);
    return { blocker, blockedUser };
  }

  it("suppresses the notification of the blocked user's reply", async () => {
    const { blocker, blockedUser } = await createBlock();

    await createAnsweredQuery(blocker, { adviser: blockedUser });

    expect(await listNotifications(blocker)).toMatchObject({ items: [] });
  });

  it('suppresses the notification of an accept by the blocked user', async () => {
    const { blocker, blockedUser } = await createBlock();

    await createResolvedQuery({ author: blockedUser, adviser: blocker });

    expect(await listNotifications(blocker)).toMatchObject({ items: [] });
  });

  it('does not suppress notifications to the blocked user', async () => {
    const { blocker, blockedUser } = await createBlock();

    await createAnsweredQuery(blockedUser, { adviser: blocker });

    expect(await listNotifications(blockedUser)).toMatchObject({ unreadCount: 1 });
  });

  it('suppresses no notification once it is deleted', async () => {
    const { blocker, blockedUser } = await createBlock();
    await requestAs(blocker).delete(`/blocked-users/${blockedUser.id}`);

    await createAnsweredQuery(blocker, { adviser: blockedUser });

    expect(await listNotifications(blocker)).toMatchObject({ unreadCount: 1 });
  });
});
