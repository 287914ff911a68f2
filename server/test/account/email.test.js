import { describe, expect, it } from 'vitest';
import {
  requestConfirmationCode,
  requestEmailChange,
  requestPasswordChange,
  requestRegistration,
  requestResetCode,
  requestSignIn,
  submitConfirmationCode,
  submitResetCode,
  WRONG_PASSWORD,
} from '../support/auth.js';
import { expectError } from '../support/errors.js';
import { waitForEmptyJobQueue } from '../support/jobs.js';
import { getResource } from '../support/lists.js';
import { fakeMailer, listMessages, receiveCode, waitForCode } from '../support/mail.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createUser, createVerifiedUser } from '../support/users.js';

setUpTestServer({ mailer: fakeMailer });

async function createUserWithPendingEmail({ emailConfirmed = true } = {}) {
  const user = await createVerifiedUser({ emailConfirmed });
  const { body } = await requestEmailChange(user).expect(200);
  const { pendingEmail } = body;
  return { user, pendingEmail, oneTimeCode: await waitForCode({ email: pendingEmail }) };
}

describe('GET /me/email-confirmation', () => {
  it('has no active code before a request', async () => {
    expect(await getResource(await createUser(), '/me/email-confirmation')).toEqual({
      isMailConfigured: true,
      hasActiveCode: false,
    });
  });

  it('has an active code after registration', async () => {
    const { body: session } = await requestRegistration().expect(201);

    expect(await getResource(session, '/me/email-confirmation')).toMatchObject({
      hasActiveCode: true,
    });
  });
});

describe('POST /me/email-confirmation/confirm', () => {
  it('accepts the code that registration sent, without verifying the applicant', async () => {
    const { body: session } = await requestRegistration().expect(201);

    const response = await submitConfirmationCode(session, await waitForCode(session.user));

    expect(response.body).toMatchObject({ emailConfirmed: true, status: 'pending' });
  });

  it('replaces email with pendingEmail', async () => {
    const { user, pendingEmail, oneTimeCode } = await createUserWithPendingEmail();

    const response = await submitConfirmationCode(user, oneTimeCode);

    expect(response.body).toMatchObject({
      email: pendingEmail,
      emailConfirmed: true,
      pendingEmail: null,
    });
  });

  it.each([
    [true, ['Your Conferwell email address has changed']],
    [false, []],
  ])(
    'notifies the previous address only if emailConfirmed (%s)',
    async (emailConfirmed, expectedSubjects) => {
      const { user, oneTimeCode } = await createUserWithPendingEmail({ emailConfirmed });

      await submitConfirmationCode(user, oneTimeCode).expect(200);

      await waitForEmptyJobQueue();
      expect(listMessages(user).map(({ subject }) => subject)).toEqual(expectedSubjects);
    },
  );

  it("invalidates the previous address's reset code", async () => {
    const { user, pendingEmail, oneTimeCode } = await createUserWithPendingEmail();
    const resetCode = await receiveCode(user, requestResetCode);

    await submitConfirmationCode(user, oneTimeCode).expect(200);

    expectError(
      await submitResetCode({ email: pendingEmail }, resetCode),
      400,
      'invalid_one_time_code',
    );
  });

  it('returns duplicate_email when another account has since registered pendingEmail', async () => {
    const { user, pendingEmail, oneTimeCode } = await createUserWithPendingEmail();
    await createUser({ email: pendingEmail });

    expectError(await submitConfirmationCode(user, oneTimeCode), 409, 'duplicate_email');
  });
});

describe('PUT /me/email', () => {
  it('sets pendingEmail and keeps email', async () => {
    const user = await createUser({ emailConfirmed: true });

    const response = await requestEmailChange(user, { email: ' O’Neill@Example.org' });

    expect(response.body).toMatchObject({
      email: user.email,
      emailConfirmed: true,
      pendingEmail: "o'neill@example.org",
    });
  });

  it('keeps the active code when the address is unchanged', async () => {
    const user = await createUser();
    const oneTimeCode = await receiveCode(user, requestConfirmationCode);

    await requestEmailChange(user, { email: user.email }).expect(200);

    expect(await submitConfirmationCode(user, oneTimeCode)).toHaveProperty('status', 200);
  });

  it('returns invalid_credentials for a wrong currentPassword', async () => {
    const user = await createUser();

    const response = await requestEmailChange(user, { currentPassword: WRONG_PASSWORD });

    expectError(response, 401, 'invalid_credentials');
  });

  it("returns duplicate_email for another account's address", async () => {
    const { email } = await createUser();

    expectError(await requestEmailChange(await createUser(), { email }), 409, 'duplicate_email');
  });
});

describe('with a pendingEmail', () => {
  it('only email signs in', async () => {
    const { user, pendingEmail } = await createUserWithPendingEmail();

    expect(await requestSignIn(user)).toHaveProperty('status', 200);
    expect(await requestSignIn({ email: pendingEmail })).toHaveProperty('status', 401);
  });

  it('email receives reset codes', async () => {
    const { user } = await createUserWithPendingEmail();

    const response = await submitResetCode(user, await receiveCode(user, requestResetCode));

    expect(response.status).toBe(204);
  });

  it('pendingEmail receives further confirmation codes', async () => {
    const { user, pendingEmail } = await createUserWithPendingEmail();

    const oneTimeCode = await receiveCode(
      { ...user, email: pendingEmail },
      requestConfirmationCode,
    );

    expect(await submitConfirmationCode(user, oneTimeCode)).toHaveProperty('status', 200);
  });

  it.each([
    ['DELETE /me/pending-email', (user) => requestAs(user).delete('/me/pending-email')],
    ['saving the current email', (user) => requestEmailChange(user, { email: user.email })],
    ['a password change', (user) => requestPasswordChange(user)],
  ])('%s cancels the change and its code', async (_description, sendRequest) => {
    const { user, oneTimeCode } = await createUserWithPendingEmail();

    await sendRequest(user);

    expectError(await submitConfirmationCode(user, oneTimeCode), 400, 'invalid_one_time_code');
    expect(await getResource(user, '/me')).toMatchObject({ email: user.email, pendingEmail: null });
  });
});
