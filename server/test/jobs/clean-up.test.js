import { describe, expect, it } from 'vitest';
import { executeStatement, selectValue, sql } from '../../src/db/statements.js';
import { issueOneTimeCode } from '../../src/modules/auth/one-time-codes.service.js';
import { createUserWithDevice } from '../support/devices.js';
import { listJobs, runJob, waitForEmptyJobQueue } from '../support/jobs.js';
import { createRows } from '../support/lists.js';
import { createAnsweredQuery, createQuery } from '../support/queries.js';
import { backdateRateLimits } from '../support/rate-limits.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { backdateSessions, findSessionId } from '../support/sessions.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

describe('delete_expired_rows', () => {
  it('deletes only sessions unused for 30 days', async () => {
    const [expiredUser, activeUser] = await createRows(2, createVerifiedUser);
    await backdateSessions(expiredUser, { days: 31 });
    await backdateSessions(activeUser, { days: 29 });

    await runJob('delete_expired_rows');

    expect(await findSessionId(expiredUser)).toBeUndefined();
    expect(await findSessionId(activeUser)).toBeDefined();
  });

  it('deletes expired one-time codes', async () => {
    const { pool } = testServer;
    const { id, email } = await createVerifiedUser();
    await issueOneTimeCode(pool, { userId: id, email, purpose: 'password_reset' });
    await executeStatement(pool, sql`UPDATE one_time_codes SET expires_at = 'epoch'`);

    await runJob('delete_expired_rows');

    expect(await selectValue(pool, sql`SELECT count(*) FROM one_time_codes`)).toBe(0);
  });

  it('deletes expired rate limit counters', async () => {
    await createQuery();
    await backdateRateLimits({ minutes: 1 });

    await runJob('delete_expired_rows');

    expect(await selectValue(testServer.pool, sql`SELECT count(*) FROM rate_limits`)).toBe(0);
  });

  it('deletes jobs that have no attempts left', async () => {
    await executeStatement(
      testServer.pool,
      sql`SELECT graphile_worker.permanently_fail_jobs(ARRAY[job.id])
          FROM graphile_worker.add_job('send_pushes') job`,
    );

    await runJob('delete_expired_rows');

    expect((await listJobs()).map(({ task }) => task)).not.toContain('send_pushes');
  });
});

describe('send_pushes', () => {
  it('leaves no job in the queue when there is no push sender', async () => {
    await createAnsweredQuery(await createUserWithDevice());

    await expect(waitForEmptyJobQueue()).resolves.toBe(true);
  });
});
