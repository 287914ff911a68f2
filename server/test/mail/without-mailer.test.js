import { expect, it } from 'vitest';
import {
  requestConfirmationCode,
  requestEmailChange,
  requestRegistration,
  requestResetCode,
} from '../support/auth.js';
import { expectError } from '../support/errors.js';
import { getResource } from '../support/lists.js';
import { setUpTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpTestServer();

it.each([
  ['password reset', requestResetCode],
  ['email confirmation', requestConfirmationCode],
])('%s returns mail_not_configured', async (_description, requestCode) => {
  expectError(await requestCode(await createUser()), 503, 'mail_not_configured');
});

it('registration queues no code', async () => {
  const { body: session } = await requestRegistration().expect(201);

  expect(await getResource(session, '/me/email-confirmation')).toEqual({
    isMailConfigured: false,
    hasActiveCode: false,
  });
});

it('PUT /me/email replaces the address with an unconfirmed one', async () => {
  const user = await createUser({ emailConfirmed: true });

  const response = await requestEmailChange(user, { email: 'corrected@example.org' });

  expect(response.body).toMatchObject({
    email: 'corrected@example.org',
    emailConfirmed: false,
    pendingEmail: null,
  });
});
