import { describe, expect, it } from 'vitest';
import { requestRegistration, requestSignIn, WRONG_PASSWORD } from '../support/auth.js';
import { expectError } from '../support/errors.js';
import { getResource } from '../support/lists.js';
import { setUpTestServer } from '../support/server.js';
import { createUser, TEST_PASSWORD } from '../support/users.js';

setUpTestServer();

describe('POST /auth/login', () => {
  it.each(['pending', 'verified', 'rejected', 'suspended'])(
    'starts a session for a %s user',
    async (status) => {
      const user = await createUser({ status });

      const { body: session } = await requestSignIn(user).expect(200);

      expect(await getResource(session, '/me')).toMatchObject({ id: user.id, status });
    },
  );

  it('ignores the case of the email and the spaces around it', async () => {
    const { email } = await createUser();

    const response = await requestSignIn({ email: ` ${email.toUpperCase()} ` });

    expect(response.status).toBe(200);
  });

  it.each(['’', '‘', 'ʼ'])(
    'treats %s in the email as a straight apostrophe',
    async (apostrophe) => {
      const user = await createUser({ email: `o'dowd${apostrophe.codePointAt(0)}@example.org` });

      const response = await requestSignIn({ email: user.email.replace("'", apostrophe) });

      expect(response.body.user.id).toBe(user.id);
    },
  );

  it.each([WRONG_PASSWORD, TEST_PASSWORD.toUpperCase(), `${TEST_PASSWORD} `])(
    'returns invalid_credentials for the password "%s"',
    async (password) => {
      expectError(await requestSignIn(await createUser(), password), 401, 'invalid_credentials');
    },
  );

  it('returns the same body for an unknown email as for a wrong password', async () => {
    const wrongPasswordResponse = await requestSignIn(await createUser(), WRONG_PASSWORD);

    const response = await requestSignIn({ email: 'unknown@example.org' });

    expect(response.body).toEqual(wrongPasswordResponse.body);
  });

  it('accepts an accented password in either Unicode form', async () => {
    const password = 'café au lait spots';
    const { body } = await requestRegistration({ password: password.normalize('NFC') });

    const response = await requestSignIn(body.user, password.normalize('NFD'));

    expect(response.status).toBe(200);
  });
});
