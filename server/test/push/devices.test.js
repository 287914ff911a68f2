import { describe, expect, it } from 'vitest';
import { createUserWithDevice, registerDevice } from '../support/devices.js';
import { setUpPushServer } from '../support/push.js';
import { createAnsweredQuery } from '../support/queries.js';
import { requestAs } from '../support/server.js';
import { addSession, signOut } from '../support/sessions.js';
import { createVerifiedUser } from '../support/users.js';

const { listSentPushes } = setUpPushServer();

async function listTokensNotifiedOfReply(user) {
  await createAnsweredQuery(user);
  const pushes = await listSentPushes();
  return pushes.map(({ token }) => token);
}

describe('device tokens', () => {
  it("sends to the device of each of the user's sessions", async () => {
    const user = await createUserWithDevice();
    const otherToken = await registerDevice(await addSession(user));

    const tokens = await listTokensNotifiedOfReply(user);

    expect(tokens.toSorted()).toEqual([user.deviceToken, otherToken].toSorted());
  });

  it("replaces a session's token with its newest", async () => {
    const user = await createUserWithDevice();

    const newToken = await registerDevice(user);

    expect(await listTokensNotifiedOfReply(user)).toEqual([newToken]);
  });

  it('keeps one token after concurrent registrations for a session', async () => {
    const user = await createVerifiedUser();

    await Promise.all(Array.from({ length: 4 }, () => registerDevice(user)));

    expect(await listTokensNotifiedOfReply(user)).toHaveLength(1);
  });

  it('moves a token to the account that registers it last', async () => {
    const previousUser = await createUserWithDevice();

    const nextUser = await createUserWithDevice({ token: previousUser.deviceToken });

    expect(await listTokensNotifiedOfReply(previousUser)).toEqual([]);
    expect(await listTokensNotifiedOfReply(nextUser)).toEqual([nextUser.deviceToken]);
  });

  it('keeps a moved token when its previous session ends', async () => {
    const previousUser = await createUserWithDevice();
    const nextUser = await createUserWithDevice({ token: previousUser.deviceToken });

    await signOut(previousUser);

    expect(await listTokensNotifiedOfReply(nextUser)).toEqual([nextUser.deviceToken]);
  });

  it.each([
    ['sign-out', signOut],
    ['DELETE /devices', (user) => requestAs(user).delete('/devices').expect(204)],
  ])("removes only this session's token on %s", async (_description, removeToken) => {
    const user = await createUserWithDevice();
    const otherSession = await addSession(user);
    const otherToken = await registerDevice(otherSession);

    await removeToken(user);

    expect(await listTokensNotifiedOfReply(otherSession)).toEqual([otherToken]);
  });

  it.each([
    ['token', { token: ' ', platform: 'ios' }],
    ['token', { token: 'µ'.repeat(2000), platform: 'ios' }],
    ['platform', { token: 'device-token', platform: 'web' }],
  ])('returns 400 for an invalid %s', async (fieldName, payload) => {
    const user = await createVerifiedUser();

    const response = await requestAs(user).post('/devices').send(payload);

    expect(response.status).toBe(400);
    expect(response.body.fields[0].name).toBe(fieldName);
  });
});
