import { describe, expect, it } from 'vitest';
import {
  NEW_PASSWORD,
  requestEmailChange,
  requestPasswordChange,
  requestResetCode,
  requestSignIn,
  submitResetCode,
  WRONG_PASSWORD,
} from '../support/auth.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { fakeMailer, receiveCode } from '../support/mail.js';
import { backdateRateLimits } from '../support/rate-limits.js';
import { setUpTestServer } from '../support/server.js';
import { createUser, createVerifiedUser } from '../support/users.js';

const OTHER_ADDRESS_HEADER = { 'X-Forwarded-For': '203.0.113.1' };

setUpTestServer({ mailer: fakeMailer, environment: { TRUST_PROXY: '1' } });

function failSignIns(user, attemptCount) {
  return countParallelStatuses(attemptCount, () => requestSignIn(user, WRONG_PASSWORD));
}

async function createThrottledUser() {
  const user = await createUser({ emailConfirmed: true });
  await failSignIns(user, 10);
  return user;
}

describe('the sign-in throttle', () => {
  it('rejects the correct password after 10 failures from one address', async () => {
    expectError(await requestSignIn(await createThrottledUser()), 429, 'rate_limited');
  });

  it('returns 401 for only 10 of 30 parallel wrong passwords', async () => {
    expect(await failSignIns(await createUser(), 30)).toEqual({ 401: 10, 429: 20 });
  });

  it('applies equally to an email without an account', async () => {
    expect(await failSignIns({ email: 'unknown@example.org' }, 11)).toEqual({ 401: 10, 429: 1 });
  });

  it('does not count parallel correct sign-ins', async () => {
    const user = await createUser();

    expect(await countParallelStatuses(15, () => requestSignIn(user))).toEqual({ 200: 15 });
  });

  it('restarts the count after a correct sign-in', async () => {
    const user = await createUser();
    await failSignIns(user, 9);
    await requestSignIn(user).expect(200);

    expect(await failSignIns(user, 2)).toEqual({ 401: 2 });
  });

  it('measures Retry-After from the tenth failure', async () => {
    const user = await createUser();
    await failSignIns(user, 9);
    await backdateRateLimits({ minutes: 10 });
    await failSignIns(user, 1);

    const response = await requestSignIn(user);

    expect(Math.ceil(response.headers['retry-after'] / 60)).toBe(15);
  });

  it('ends after 15 minutes', async () => {
    const user = await createThrottledUser();
    await backdateRateLimits({ minutes: 15 });

    expect(await requestSignIn(user)).toHaveProperty('status', 200);
  });

  it('ends when the password is reset', async () => {
    const user = await createThrottledUser();
    await submitResetCode(user, await receiveCode(user, requestResetCode)).expect(204);

    expect(await requestSignIn(user, NEW_PASSWORD)).toHaveProperty('status', 200);
  });

  it('allows another account from the same address', async () => {
    await createThrottledUser();

    expect(await requestSignIn(await createUser())).toHaveProperty('status', 200);
  });

  it('allows the account from another address, however often one address fails', async () => {
    const user = await createThrottledUser();
    await failSignIns(user, 100);

    expect(await requestSignIn(user).set(OTHER_ADDRESS_HEADER)).toHaveProperty('status', 200);
  });

  it('rejects every address after 100 failures from all addresses', async () => {
    const user = await createUser();

    const statusCounts = await countParallelStatuses(105, (index) =>
      requestSignIn(user, WRONG_PASSWORD).set('X-Forwarded-For', `192.0.2.${index}`),
    );

    expect(statusCounts).toEqual({ 401: 100, 429: 5 });
    expectError(await requestSignIn(user).set(OTHER_ADDRESS_HEADER), 429, 'rate_limited');
  });

  it.each([
    ['PUT /me/password', requestPasswordChange],
    ['PUT /me/email', requestEmailChange],
  ])('counts a wrong currentPassword on %s', async (_route, requestChange) => {
    const user = await createVerifiedUser();

    await countParallelStatuses(10, () => requestChange(user, { currentPassword: WRONG_PASSWORD }));

    expectError(await requestChange(user), 429, 'rate_limited');
    expectError(await requestSignIn(user), 429, 'rate_limited');
  });
});
