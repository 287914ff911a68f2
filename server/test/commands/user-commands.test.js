import { describe, expect, it } from 'vitest';
import { submitResetCode } from '../support/auth.js';
import { runScript } from '../support/commands.js';
import { getResource } from '../support/lists.js';
import { listTargetAuditEvents } from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';
import { createModerator, createUser, createVerifiedUser } from '../support/users.js';

setUpTestServer();

function expectOneLineFailure({ exitCode, stdout, stderr }, expectedText) {
  expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
}

describe('promote-moderator', () => {
  it.each(['pending', 'rejected', 'verified'])(
    'makes a %s user a verified moderator',
    async (status) => {
      const user = await createUser({ status });

      await runScript('promote-moderator', [user.email.toUpperCase()]);

      expect(await getResource(user, '/me')).toMatchObject({
        status: 'verified',
        role: 'moderator',
        verifiedName: user.name,
      });
    },
  );

  it('refuses a suspended user', async () => {
    const { email } = await createUser({ status: 'suspended' });

    expectOneLineFailure(await runScript('promote-moderator', [email]), 'must be reinstated');
  });

  it('refuses an applicant whose number a verified user holds', async () => {
    const { registrationNumber } = await createVerifiedUser();
    const { email } = await createUser({ registrationNumber });

    expectOneLineFailure(await runScript('promote-moderator', [email]), 'registrationNumber');
  });
});

describe('demote-moderator', () => {
  it('makes a moderator a verified member', async () => {
    const user = await createModerator();

    await runScript('demote-moderator', [user.email]);

    expect(await getResource(user, '/me')).toMatchObject({ status: 'verified', role: 'member' });
  });
});

describe('a repeated role command', () => {
  it.each([
    ['promote-moderator', 'member', 'moderator_promoted'],
    ['demote-moderator', 'moderator', 'moderator_demoted'],
  ])('%s succeeds and leaves one audit event', async (scriptName, role, action) => {
    const user = await createVerifiedUser({ role });
    await runScript(scriptName, [user.email]);

    const { exitCode } = await runScript(scriptName, [user.email]);

    expect(exitCode).toBe(0);
    expect(await listTargetAuditEvents({ targetId: user.id })).toMatchObject([
      { action, moderatorId: null },
    ]);
  });
});

describe('issue-reset-code', () => {
  it('prints a code that works without a mailer or a confirmed address', async () => {
    const user = await createUser({ emailConfirmed: false });

    const { stdout } = await runScript('issue-reset-code', [user.email]);

    const [oneTimeCode] = stdout.match(/\b\d{6}\b/);
    expect(await submitResetCode(user, oneTimeCode)).toHaveProperty('status', 204);
  });
});

describe.each(['promote-moderator', 'demote-moderator', 'issue-reset-code'])(
  '%s with bad input',
  (scriptName) => {
    it('prints its usage without an email', async () => {
      const result = await runScript(scriptName, []);

      expectOneLineFailure(result, `Usage: npm run ${scriptName} -- EMAIL`);
    });

    it('names an email that has no account', async () => {
      const result = await runScript(scriptName, ['unknown@example.org']);

      expectOneLineFailure(result, 'No account has the email unknown@example.org');
    });

    it('names DATABASE_URL when it is not set', async () => {
      const result = await runScript(scriptName, ['unknown@example.org'], { DATABASE_URL: '' });

      expectOneLineFailure(result, 'DATABASE_URL is required');
    });
  },
);
