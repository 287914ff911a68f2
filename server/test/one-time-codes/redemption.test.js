import { describe, expect, it } from 'vitest';
import { executeStatement, selectValue, sql } from '../../src/db/statements.js';
import {
  requestConfirmationCode,
  requestEmailChange,
  requestPasswordChange,
  requestResetCode,
  submitConfirmationCode,
  submitResetCode,
} from '../support/auth.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { fakeMailer, receiveCode } from '../support/mail.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

const RULES_OF_FIVE_FAILURES = [undefined, undefined, undefined, undefined, 'attemptLimit'];

setUpTestServer({ mailer: fakeMailer });

async function createUserWithCode(requestCode) {
  const user = await createVerifiedUser({ emailConfirmed: true });
  const code = await receiveCode(user, requestCode);
  return { user, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function selectCodeColumn(user, column) {
  return selectValue(
    testServer.pool,
    sql`SELECT ${column} FROM one_time_codes WHERE user_id = ${user.id}`,
  );
}

/** Calls `submitWrongCode` five times in sequence, and returns each response's field rule. */
async function listFailedRules(submitWrongCode) {
  const rules = [];
  while (rules.length < RULES_OF_FIVE_FAILURES.length) {
    const { body } = await submitWrongCode().expect(400);
    rules.push(body.fields?.[0].rule);
  }
  return rules;
}

function expectInvalidCode(response) {
  expectError(response, 400, 'invalid_one_time_code');
}

describe.each([
  ['a password reset code', requestResetCode, submitResetCode, 204],
  ['an email confirmation code', requestConfirmationCode, submitConfirmationCode, 200],
])('%s', (_description, requestCode, submitCode, successStatus) => {
  it('is stored as an Argon2id hash', async () => {
    const { user } = await createUserWithCode(requestCode);

    expect(await selectCodeColumn(user, sql`code_hash`)).toMatch(/^\$argon2id\$/);
  });

  it('is accepted with a space in it', async () => {
    const { user, code } = await createUserWithCode(requestCode);

    const response = await submitCode(user, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(successStatus);
  });

  it('works once, even when submitted concurrently', async () => {
    const { user, code } = await createUserWithCode(requestCode);

    const statusCounts = await countParallelStatuses(4, () => submitCode(user, code));

    expect(statusCounts).toEqual({ [successStatus]: 1, 400: 3 });
  });

  it('is accepted after four wrong attempts', async () => {
    const { user, code, wrongCode } = await createUserWithCode(requestCode);
    await countParallelStatuses(4, () => submitCode(user, wrongCode).expect(400));

    expect(await submitCode(user, code)).toHaveProperty('status', successStatus);
  });

  it('is rejected after five wrong attempts', async () => {
    const { user, code, wrongCode } = await createUserWithCode(requestCode);
    await countParallelStatuses(5, () => submitCode(user, wrongCode).expect(400));

    expectInvalidCode(await submitCode(user, code));
  });

  it('reports attemptLimit from the fifth wrong attempt', async () => {
    const { user, wrongCode } = await createUserWithCode(requestCode);

    expect(await listFailedRules(() => submitCode(user, wrongCode))).toEqual(
      RULES_OF_FIVE_FAILURES,
    );
  });

  it('has five new attempts after another request', async () => {
    const { user, wrongCode } = await createUserWithCode(requestCode);
    await listFailedRules(() => submitCode(user, wrongCode));
    await receiveCode(user, requestCode);

    expect(await listFailedRules(() => submitCode(user, wrongCode))).toEqual(
      RULES_OF_FIVE_FAILURES,
    );
  });

  it('is compared with only five of many concurrent attempts', async () => {
    const { user, wrongCode } = await createUserWithCode(requestCode);

    await countParallelStatuses(12, () => submitCode(user, wrongCode));

    expect(await selectCodeColumn(user, sql`attempt_count`)).toBe(5);
  });

  it('expires after 15 minutes', async () => {
    const { user, code } = await createUserWithCode(requestCode);
    await executeStatement(
      testServer.pool,
      sql`UPDATE one_time_codes SET expires_at = expires_at - interval '15 minutes'`,
    );

    expectInvalidCode(await submitCode(user, code));
  });

  it('is rejected for another account', async () => {
    const { code } = await createUserWithCode(requestCode);

    expectInvalidCode(await submitCode(await createVerifiedUser(), code));
  });

  it('is invalidated by a newer code', async () => {
    const { user, code } = await createUserWithCode(requestCode);
    await receiveCode(user, requestCode);

    expectInvalidCode(await submitCode(user, code));
  });

  it('is invalidated by an email change', async () => {
    const { user, code } = await createUserWithCode(requestCode);
    const { body: changedUser } = await requestEmailChange(user).expect(200);

    expectInvalidCode(await submitCode({ ...user, ...changedUser }, code));
  });

  it('is invalidated by a password change', async () => {
    const { user, code } = await createUserWithCode(requestCode);
    await requestPasswordChange(user).expect(204);

    expectInvalidCode(await submitCode(user, code));
  });
});

describe("a code's purpose", () => {
  it('stops an email confirmation code from resetting the password', async () => {
    const { user, code } = await createUserWithCode(requestConfirmationCode);

    expectInvalidCode(await submitResetCode(user, code));
  });
});

describe('an address without an account', () => {
  it('reports attemptLimit at the same attempt as an account', async () => {
    const rules = await listFailedRules(() =>
      submitResetCode({ email: 'unknown@example.org' }, '000000'),
    );

    expect(rules).toEqual(RULES_OF_FIVE_FAILURES);
  });
});
