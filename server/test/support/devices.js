import { randomUUID } from 'node:crypto';
import { requestAs } from './server.js';
import { createVerifiedUser } from './users.js';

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
