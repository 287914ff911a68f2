import { describe, expect, it } from 'vitest';
import { NEW_PASSWORD, requestResetCode, requestSignIn, submitResetCode } from '../support/auth.js';
import { expectError } from '../support/errors.js';
import { waitForEmptyJobQueue } from '../support/jobs.js';
import { fakeMailer, listMessages, receiveCode } from '../support/mail.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createUser, TEST_PASSWORD } from '../support/users.js';

setUpTestServer({ mailer: fakeMailer });

const UNMAILED_ADDRESS_CASES = [
  ['an unconfirmed address', () => createUser({ emailConfirmed: false })],
  ['an address without an account', () => ({ email: 'unknown@example.org' })],
];

async function createUserWithResetCode() {
  const user = await createUser({ emailConfirmed: true });
  return { user, oneTimeCode: await receiveCode(user, requestResetCode) };
}

describe('POST /auth/password-reset', () => {
  it.each([
    ['a confirmed address', () => createUser({ emailConfirmed: true })],
    ...UNMAILED_ADDRESS_CASES,
  ])('returns an empty 202 for %s', async (_description, createRecipient) => {
    const { status, text } = await requestResetCode(await createRecipient());

    expect({ status, text }).toEqual({ status: 202, text: '' });
  });

  it.each(UNMAILED_ADDRESS_CASES)('sends no code to %s', async (_description, createRecipient) => {
    const recipient = await createRecipient();

    await requestResetCode(recipient).expect(202);

    await waitForEmptyJobQueue();
    expect(listMessages(recipient)).toEqual([]);
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it('replaces the password', async () => {
    const { user, oneTimeCode } = await createUserWithResetCode();

    await submitResetCode(user, oneTimeCode).expect(204);

    expect(await requestSignIn(user, NEW_PASSWORD)).toHaveProperty('status', 200);
    expect(await requestSignIn(user, TEST_PASSWORD)).toHaveProperty('status', 401);
  });

  it('ends every session', async () => {
    const { user, oneTimeCode } = await createUserWithResetCode();

    await submitResetCode(user, oneTimeCode).expect(204);

    expectError(await requestAs(user).get('/me'), 401, 'invalid_token');
  });

  it('rejects a common password without consuming the code', async () => {
    const { user, oneTimeCode } = await createUserWithResetCode();

    const response = await submitResetCode(user, oneTimeCode, 'iloveyou');

    expect(response.body.fields).toMatchObject([{ name: 'password', rule: 'commonPassword' }]);
    expect(await submitResetCode(user, oneTimeCode)).toHaveProperty('status', 204);
  });

  it('returns invalid_one_time_code for an address without an account', async () => {
    const response = await submitResetCode({ email: 'unknown@example.org' }, '123456');

    expectError(response, 400, 'invalid_one_time_code');
  });
});
