import { describe, expect, it } from 'vitest';
import { listNotifications } from '../support/notifications.js';
import { createAnsweredQuery } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

async function createUserWithTwoNotifications() {
  const user = await createVerifiedUser();
  await createAnsweredQuery(user);
  await createAnsweredQuery(user);
  const { items } = await listNotifications(user);
  return { user, newestId: items[0].id };
}

describe('POST /notifications/:id/read', () => {
  it('marks only that notification read', async () => {
    const { user, newestId } = await createUserWithTwoNotifications();

    await requestAs(user).post(`/notifications/${newestId}/read`).expect(204);

    expect(await listNotifications(user)).toMatchObject({
      items: [{ read: true }, { read: false }],
      unreadCount: 1,
    });
  });

  it('returns 204 when it is repeated', async () => {
    const { user, newestId } = await createUserWithTwoNotifications();
    await requestAs(user).post(`/notifications/${newestId}/read`);

    const response = await requestAs(user).post(`/notifications/${newestId}/read`);

    expect(response.status).toBe(204);
  });

  it("returns 404 for another user's notification", async () => {
    const { newestId } = await createUserWithTwoNotifications();
    const otherUser = await createVerifiedUser();

    const response = await requestAs(otherUser).post(`/notifications/${newestId}/read`);

    expect(response.status).toBe(404);
  });
});

describe('POST /notifications/read-all', () => {
  it("marks only the caller's notifications read", async () => {
    const { user } = await createUserWithTwoNotifications();
    const { user: otherUser } = await createUserWithTwoNotifications();

    await requestAs(user).post('/notifications/read-all').expect(204);

    expect(await listNotifications(user)).toMatchObject({ unreadCount: 0 });
    expect(await listNotifications(otherUser)).toMatchObject({ unreadCount: 2 });
  });
});
