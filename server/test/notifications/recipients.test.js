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
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

describe('following', () => {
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

describe('blocking', () => {
  async function createBlock() {
    const [blocker, blockedUser] = await createRows(2, createVerifiedUser);
    await requestAs(blocker).put(`/blocked-users/${blockedUser.id}`).expect(204);
    return { blocker, blockedUser };
  }

  it("does not notify me of a blocked member's reply", async () => {
    const { blocker, blockedUser } = await createBlock();

    await createAnsweredQuery(blocker, { adviser: blockedUser });

    expect(await listNotifications(blocker)).toMatchObject({ items: [] });
  });

  it('does not notify me when a blocked member accepts my advice', async () => {
    const { blocker, blockedUser } = await createBlock();

    await createResolvedQuery({ author: blockedUser, adviser: blocker });

    expect(await listNotifications(blocker)).toMatchObject({ items: [] });
  });

  it('still notifies the blocked member of my reply', async () => {
    const { blocker, blockedUser } = await createBlock();

    await createAnsweredQuery(blockedUser, { adviser: blocker });

    expect(await listNotifications(blockedUser)).toMatchObject({ unreadCount: 1 });
  });

  it('notifies me again after I unblock the member', async () => {
    const { blocker, blockedUser } = await createBlock();
    await requestAs(blocker).delete(`/blocked-users/${blockedUser.id}`);

    await createAnsweredQuery(blocker, { adviser: blockedUser });

    expect(await listNotifications(blocker)).toMatchObject({ unreadCount: 1 });
  });
});
