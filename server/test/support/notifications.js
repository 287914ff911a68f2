import { randomUUID } from 'node:crypto';
import { createQuery, createReply } from './queries.js';
import { requestAs } from './server.js';
import { createVerifiedUser } from './users.js';

/** Returns the first page: `{ items, nextCursor, unreadCount }`. */
export async function listNotifications(user) {
  const response = await requestAs(user).get('/notifications').expect(200);
  return response.body;
}

/** Posts a query as `recipient` and a reply to it, which notifies `recipient`. */
export async function createAnsweredQuery(recipient, { adviser } = {}) {
  const query = await createQuery({ author: recipient });
  return { query, reply: await createReply({ query, author: adviser }) };
}

/** Returns the device token. */
export async function registerDevice(user, { token = randomUUID(), platform = 'ios' } = {}) {
  await requestAs(user).post('/devices').send({ token, platform }).expect(204);
  return token;
}

/** Returns a verified user with a `deviceToken`. */
export async function createUserWithDevice(device) {
  const user = await createVerifiedUser();
  return { ...user, deviceToken: await registerDevice(user, device) };
}
