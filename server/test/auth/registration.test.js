import { describe, expect, it } from 'vitest';
import { selectValue, sql } from '../../src/db/statements.js';
import { requestRegistration } from '../support/auth.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError, expectFieldError } from '../support/errors.js';
import { getResource } from '../support/lists.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { listTablesContaining } from '../support/stored-text.js';
import { createUser, TEST_PASSWORD } from '../support/users.js';

setUpTestServer();

describe('POST /auth/register', () => {
  it('signs the applicant in as a pending member with an unconfirmed email', async () => {
    const { body: session } = await requestRegistration().expect(201);

    const user = await getResource(session, '/me');

    expect(user).toMatchObject({ status: 'pending', role: 'member', emailConfirmed: false });
  });

  it.each([
    ['email', ' Priya.Shah@NHS.example ', 'priya.shah@nhs.example'],
    ['email', '\u202atom@nhs.example\u202c\u200b', 'tom@nhs.example'],
    ['email', 'a.o’dowd@example.org', "a.o'dowd@example.org"],
    ['registrationNumber', '01-12345', '0112345'],
    ['registrationNumber', '12a 3456e', '12A3456E'],
    ['name', '  Siân O’Neill ', 'Siân O’Neill'],
  ])('stores the %s "%s" as "%s"', async (name, typedValue, expectedValue) => {
    const response = await requestRegistration({ [name]: typedValue });

    expect(response.body.user[name]).toBe(expectedValue);
  });

  it.each([
    ['name', '   '],
    ['name', '\u200b \u3164'],
    ['specialty', '\u200b'],
    ['email', 'priya.shah@nhs'],
    ['password', 'seven77'],
    ['password', 'x'.repeat(129)],
    ['registrationNumber', '1-2-3'],
    ['registrationNumber', '1234567890123'],
    ['profession', 'surgeon'],
    ['status', 'verified'],
  ])('rejects an invalid %s (case %#)', async (name, value) => {
    expectFieldError(await requestRegistration({ [name]: value }), name);
  });

  it.each([false, undefined])(
    'returns 400 when disclaimerAccepted is %s',
    async (disclaimerAccepted) => {
      expectFieldError(await requestRegistration({ disclaimerAccepted }), 'disclaimerAccepted');
    },
  );

  it.each(['name', 'specialty', 'regulatorName'])('rejects an NHS number in %s', async (name) => {
    const fields = { regulator: 'other', regulatorName: 'GDC', [name]: '485 777 3456' };

    expectError(await requestRegistration(fields), 422, 'patient_identifier');
  });

  it('requires regulatorName when regulator is other', async () => {
    expectFieldError(await requestRegistration({ regulator: 'other' }), 'regulatorName');
  });

  it('ignores regulatorName for a listed regulator', async () => {
    const response = await requestRegistration({ regulator: 'gmc', regulatorName: 'GDC' });

    expect(response.body.user.regulatorName).toBeNull();
  });

  it('returns duplicate_email for an existing email in another case', async () => {
    const { email } = await createUser();

    expectError(await requestRegistration({ email: email.toUpperCase() }), 409, 'duplicate_email');
  });

  it('creates one account from concurrent registrations of one email', async () => {
    const statusCounts = await countParallelStatuses(4, () =>
      requestRegistration({ email: 'concurrent@example.org' }),
    );

    expect(statusCounts).toEqual({ 201: 1, 409: 3 });
  });

  it.each(['password', 'Password123', 'QWERTYUIOP', '12345678'])(
    'rejects the common password %s',
    async (password) => {
      const response = await requestRegistration({ password });

      expect(response.body.fields).toMatchObject([{ name: 'password', rule: 'commonPassword' }]);
    },
  );

  it.each(['wardkeys', '40917365', 'my password is long'])(
    'applies no composition rule to the password "%s"',
    async (password) => {
      const response = await requestRegistration({ password });

      expect(response.status).toBe(201);
    },
  );

  it('does not store the password in plain text', async () => {
    await requestRegistration().expect(201);

    expect(await listTablesContaining(TEST_PASSWORD)).toEqual([]);
  });

  it('stores the token only as its SHA-256 hash', async () => {
    const { body: session } = await requestRegistration().expect(201);

    const userId = await selectValue(
      testServer.pool,
      sql`SELECT user_id FROM sessions WHERE token_hash = sha256(${session.token})`,
    );

    expect(userId).toBe(session.user.id);
    expect(await listTablesContaining(session.token)).toEqual([]);
  });
});
