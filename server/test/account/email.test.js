import { describe, expect, it } from 'vitest';
import {
  requestConfirmationCode,
  requestEmailChange,
  submitConfirmationCode,
  WRONG_PASSWORD,
} from '../support/auth.js';
import { expectError } from '../support/errors.js';
import { fakeMailer, receiveCode } from '../support/mail.js';
import { setUpTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpTestServer({ mailer: fakeMailer });

describe('POST /me/email-confirmation/confirm', () => {
  it("confirms an applicant's address without verifying the applicant", async () => {
    const user = await createUser();
    const oneTimeCode = await receiveCode(user, requestConfirmationCode);

    const response = await submitConfirmationCode(user, oneTimeCode);

    expect(response.body).toMatchObject({ emailConfirmed: true, status: 'pending' });
  });
});

describe('PUT /me/email', () => {
  it('replaces the address with an unconfirmed one', async () => {
    const user = await createUser({ emailConfirmed: true });

    const response = await requestEmailChange(user, { email: ' Corrected@Example.org' });

    expect(response.body).toMatchObject({ email: 'corrected@example.org', emailConfirmed: false });
  });

  it('keeps the confirmation when the address is unchanged', async () => {
    const user = await createUser({ emailConfirmed: true });

    const response = await requestEmailChange(user, { email: user.email });

    expect(response.body.emailConfirmed).toBe(true);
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
