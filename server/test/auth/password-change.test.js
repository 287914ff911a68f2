import { describe, expect, it } from 'vitest';
import {
  NEW_PASSWORD,
  requestPasswordChange,
  requestSignIn,
  WRONG_PASSWORD,
} from '../support/auth.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { addSession } from '../support/sessions.js';
import { createVerifiedUser, TEST_PASSWORD } from '../support/users.js';

setUpTestServer();

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const user = await createVerifiedUser();

    await requestPasswordChange(user).expect(204);

    expect(await requestSignIn(user, NEW_PASSWORD)).toHaveProperty('status', 200);
    expect(await requestSignIn(user, TEST_PASSWORD)).toHaveProperty('status', 401);
  });

  it('ends every session except the current one', async () => {
    const user = await createVerifiedUser();
    const otherSession = await addSession(user);

    await requestPasswordChange(user).expect(204);

    expectError(await requestAs(otherSession).get('/me'), 401, 'invalid_token');
    expect(await requestAs(user).get('/me')).toHaveProperty('status', 200);
  });

  it('returns invalid_credentials for a wrong currentPassword', async () => {
    const user = await createVerifiedUser();

    const response = await requestPasswordChange(user, { currentPassword: WRONG_PASSWORD });

    expectError(response, 401, 'invalid_credentials');
  });

  it('returns unchangedPassword when password equals currentPassword', async () => {
    const user = await createVerifiedUser();

    const response = await requestPasswordChange(user, { password: TEST_PASSWORD });

    expect(response.body.fields).toMatchObject([{ name: 'password', rule: 'unchangedPassword' }]);
  });

  it('rejects a common password', async () => {
    const user = await createVerifiedUser();

    const response = await requestPasswordChange(user, { password: 'Password1' });

    expect(response.body.fields).toMatchObject([{ name: 'password', rule: 'commonPassword' }]);
  });

  it('rejects a currentPassword that a concurrent change has replaced', async () => {
    const user = await createVerifiedUser();

    const statusCounts = await countParallelStatuses(4, () => requestPasswordChange(user));

    expect(statusCounts).toEqual({ 204: 1, 401: 3 });
  });
});
