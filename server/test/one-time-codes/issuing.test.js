import { describe, expect, it } from 'vitest';
import { issueOneTimeCode } from '../../src/modules/auth/one-time-codes.service.js';
import {
  requestConfirmationCode,
  requestEmailChange,
  requestRegistration,
  requestResetCode,
} from '../support/auth.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { fakeMailer } from '../support/mail.js';
import { backdateRateLimits } from '../support/rate-limits.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { createUser, deleteAccount } from '../support/users.js';

setUpTestServer({ mailer: fakeMailer });

function exhaustHourlyLimit(user, requestCode) {
  return countParallelStatuses(5, () => requestCode(user).expect(202));
}

describe.each([
  ['password reset codes', requestResetCode],
  ['email confirmation codes', requestConfirmationCode],
])('%s', (_description, requestCode) => {
  it('are limited to five an hour for each account', async () => {
    const user = await createUser({ emailConfirmed: true });

    const statusCounts = await countParallelStatuses(8, () => requestCode(user));

    expect(statusCounts).toEqual({ 202: 5, 429: 3 });
  });

  it('are limited to ten a day for each account', async () => {
    const user = await createUser({ emailConfirmed: true });
    await exhaustHourlyLimit(user, requestCode);
    await backdateRateLimits({ minutes: 60 });
    await exhaustHourlyLimit(user, requestCode);
    await backdateRateLimits({ minutes: 60 });

    expectError(await requestCode(user), 429, 'rate_limited');
  });
});

describe('the limit on codes', () => {
  it('applies equally to an address without an account', async () => {
    const recipient = { email: 'unknown@example.org' };
    await exhaustHourlyLimit(recipient, requestResetCode);

    expectError(await requestResetCode(recipient), 429, 'rate_limited');
  });

  it('counts both spellings of an apostrophe together', async () => {
    await exhaustHourlyLimit({ email: "o'hara@example.org" }, requestResetCode);

    expectError(await requestResetCode({ email: 'o’hara@example.org' }), 429, 'rate_limited');
  });

  it('does not prevent registration', async () => {
    const user = await createUser();
    await exhaustHourlyLimit(user, requestConfirmationCode);
    await deleteAccount(user);

    expect(await requestRegistration({ email: user.email })).toHaveProperty('status', 201);
  });

  it('is not reset by changing the email', async () => {
    const user = await createUser();
    await exhaustHourlyLimit(user, requestConfirmationCode);
    await requestEmailChange(user).expect(200);

    expectError(await requestConfirmationCode(user), 429, 'rate_limited');
  });

  it('is not reset by registering the address again', async () => {
    const user = await createUser();
    await exhaustHourlyLimit(user, requestConfirmationCode);
    await deleteAccount(user);

    const response = await requestConfirmationCode(await createUser({ email: user.email }));

    expectError(response, 429, 'rate_limited');
  });
});

describe('issueOneTimeCode', () => {
  it('issues no code for an email that the user has replaced since it was read', async () => {
    const user = await createUser();
    await requestEmailChange(user).expect(200);

    const oneTimeCode = await issueOneTimeCode(testServer.pool, {
      userId: user.id,
      email: user.email,
      purpose: 'email_confirmation',
    });

    expect(oneTimeCode).toBeUndefined();
  });
});
