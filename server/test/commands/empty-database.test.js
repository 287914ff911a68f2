import { beforeEach, describe, expect, it } from 'vitest';
import { createDatabase } from '../../dev/databases.js';
import { requestRegistration } from '../support/auth.js';
import { reserveDatabaseUrl } from '../support/databases.js';
import { expectOneLineFailure, runScript, startServerProcess } from '../support/processes.js';
import { requestAs } from '../support/server.js';

let environment;

beforeEach(async () => {
  environment = { NODE_ENV: 'production', DATABASE_URL: reserveDatabaseUrl() };
  await createDatabase(environment.DATABASE_URL);
});

describe('an empty database', () => {
  it.each([
    ['start', []],
    ['promote-moderator', ['first@example.org']],
  ])('makes %s name the migrate command', async (scriptName, scriptArguments) => {
    const result = await runScript(scriptName, { scriptArguments, environment });

    expectOneLineFailure(result, 'npm run migrate');
  });

  it('is migrated once by two concurrent migrate commands', async () => {
    const results = await Promise.all([
      runScript('migrate', { environment }),
      runScript('migrate', { environment }),
    ]);

    expect(results).toEqual(
      expect.arrayContaining([
        { exitCode: 0, stdout: expect.stringMatching(/^Applied /), stderr: '' },
        { exitCode: 0, stdout: 'No pending migrations.\n', stderr: '' },
      ]),
    );
  });

  it('has its first moderator after migrate, registration and promote-moderator', async () => {
    await runScript('migrate', { environment });
    const server = await startServerProcess('start', { environment });
    const { body: session } = await requestRegistration({}, server).expect(201);

    await runScript('promote-moderator', { scriptArguments: [session.user.email], environment });

    const response = await requestAs(session, server).get('/moderation/users');
    expect(response.body.items).toMatchObject([{ id: session.user.id, role: 'moderator' }]);
  });
});
