import { describe, expect, it, vi } from 'vitest';
import { requestConfirmationCode, requestResetCode } from '../support/auth.js';
import { expectError } from '../support/errors.js';
import { waitUntil } from '../support/polling.js';
import { setUpTestServer, startSecondInstance } from '../support/server.js';
import { createUser } from '../support/users.js';

// A lost database connection has the same code.
const CONNECTION_ERROR = Object.assign(new Error('connect failed'), { code: 'ECONNREFUSED' });

setUpTestServer();

describe('without a mailer', () => {
  it.each([
    ['password reset', requestResetCode],
    ['email confirmation', requestConfirmationCode],
  ])('%s returns mail_not_configured', async (_description, requestCode) => {
    expectError(await requestCode(await createUser()), 503, 'mail_not_configured');
  });
});

describe('with a failing mailer', () => {
  it('email confirmation returns mail_unavailable, not database_unavailable', async () => {
    const mailer = { sendMail: () => Promise.reject(CONNECTION_ERROR) };
    const server = await startSecondInstance({ mailer });

    const response = await requestConfirmationCode(await createUser(), server);

    expectError(response, 503, 'mail_unavailable');
  });

  it.each([
    ['fails', () => Promise.reject(CONNECTION_ERROR)],
    ['never completes', () => new Promise(() => {})],
  ])('password reset returns 202 when delivery %s', async (_description, sendMail) => {
    const mailer = { sendMail: vi.fn(sendMail) };
    const server = await startSecondInstance({ mailer });

    const response = await requestResetCode(await createUser({ emailConfirmed: true }), server);

    await waitUntil(() => mailer.sendMail.mock.calls.length === 1);
    expect(response.status).toBe(202);
  });
});
