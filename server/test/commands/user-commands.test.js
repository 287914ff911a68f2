import { describe, expect, it } from 'vitest';
import { submitResetCode } from '../support/auth.js';
import { getResource } from '../support/lists.js';
import { expectOneLineFailure, runScript } from '../support/processes.js';
import { listTargetAuditEvents } from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';
import { createModerator, createUser, createVerifiedUser } from '../support/users.js';

setUpTestServer();

function runUserCommand(scriptName, email) {
  return runScript(scriptName, { scriptArguments: [email] });
}

describe('promote-moderator', () => {
  it.each(['pending', 'rejected', 'verified'])(
    'makes a %s user a verified moderator, ignoring the email’s case and invisible characters',
    async (status) => {
      const user = await createUser({ status });

      await runUserCommand('promote-moderator', `\u202a${user.email.toUpperCase()}\u202c`);

      expect(await getResource(user, '/me')).toMatchObject({
        status: 'verified',
        role: 'moderator',
        verifiedName: user.name,
      });
    },
  );

  it('fails for a suspended user', async () => {
    const { email } = await createUser({ status: 'suspended' });

    expectOneLineFailure(await runUserCommand('promote-moderator', email), 'must be reinstated');
  });

  it('fails for an applicant whose number a verified user holds', async () => {
    const { registrationNumber } = await createVerifiedUser();
    const { email } = await createUser({ registrationNumber });

    expectOneLineFailure(await runUserCommand('promote-moderator', email), 'registrationNumber');
  });
});

describe('demote-moderator', () => {
  it('makes a moderator a verified member', async () => {
    const user = await createModerator();

    await runUserCommand('demote-moderator', user.email);

    expect(await getResource(user, '/me')).toMatchObject({ status: 'verified', role: 'member' });
  });
});

describe('a repeated role command', () => {
  it.each([
    ['promote-moderator', 'member', 'moderator_promoted'],
    ['demote-moderator', 'moderator', 'moderator_demoted'],
  ])('%s succeeds and leaves one audit event', async (scriptName, role, action) => {
    const user = await createVerifiedUser({ role });
    await runUserCommand(scriptName, user.email);

    const { exitCode } = await runUserCommand(scriptName, user.email);

    expect(exitCode).toBe(0);
    expect(await listTargetAuditEvents({ targetId: user.id })).toMatchObject([
      { action, moderatorId: null },
    ]);
  });
});

describe('issue-reset-code', () => {
  it('prints a code that works without a mailer or a confirmed address', async () => {
    const user = await createUser({ emailConfirmed: false });

    const { stdout } = await runUserCommand('issue-reset-code', user.email);

    const [oneTimeCode] = stdout.match(/\b\d{6}\b/);
    expect(await submitResetCode(user, oneTimeCode)).toHaveProperty('status', 204);
  });

  it('records an audit event', async () => {
    const user = await createUser();

    await runUserCommand('issue-reset-code', user.email);

    expect(await listTargetAuditEvents({ targetId: user.id })).toMatchObject([
      { action: 'reset_code_issued', moderatorId: null },
    ]);
  });
});

describe('a command with bad input', () => {
  it.each(['promote-moderator', 'demote-moderator', 'issue-reset-code'])(
    'prints the usage of %s without an email',
    async (scriptName) => {
      expectOneLineFailure(await runScript(scriptName), `Usage: npm run ${scriptName} -- EMAIL`);
    },
  );

  it('names an email that has no account', async () => {
    const result = await runUserCommand('promote-moderator', 'unknown@example.org');

    expectOneLineFailure(result, 'No account has the email unknown@example.org');
  });

  it('names DATABASE_URL when it is not set', async () => {
    const result = await runScript('promote-moderator', { environment: { DATABASE_URL: '' } });

    expectOneLineFailure(result, 'DATABASE_URL is required');
  });
});
