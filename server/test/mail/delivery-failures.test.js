import { afterEach, describe, expect, it, vi } from 'vitest';
import { executeStatement, selectValue, sql } from '../../src/db/statements.js';
import {
  requestConfirmationCode,
  requestResetCode,
  submitConfirmationCode,
  submitResetCode,
} from '../support/auth.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { waitForEmptyJobQueue } from '../support/jobs.js';
import { createRecordingLogger } from '../support/loggers.js';
import { extractCode, fakeMailer, listMessages, waitForCode } from '../support/mail.js';
import { waitUntil } from '../support/polling.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const sendMail = vi.fn(fakeMailer.sendMail);
const { logger, logEntries } = createRecordingLogger('error');

setUpTestServer({ mailer: { sendMail }, logger });

afterEach(endOutage);

function startOutage() {
  logEntries.length = 0;
  sendMail.mockImplementation(async ({ to, text }) => {
    throw Object.assign(new Error(`451 deferred: ${to} ${text}`), { responseCode: 451 });
  });
}

function endOutage() {
  sendMail.mockReset();
  return waitForEmptyJobQueue();
}

/** Returns each failed job's payload and last_error as one string. */
function listFailedJobs() {
  return selectValue(
    testServer.pool,
    sql`SELECT ARRAY(
          SELECT payload::text || last_error FROM graphile_worker._private_jobs
          WHERE last_error IS NOT NULL
        )`,
  );
}

async function createUserWithFailedRequests(requestCode, requestCount = 1) {
  const user = await createUser({ emailConfirmed: true });
  startOutage();
  for (let failureCount = 1; failureCount <= requestCount; failureCount += 1) {
    await requestCode(user).expect(202);
    await waitUntil(
      async () => (await listFailedJobs()).length > 0 && countFirstFailures() === failureCount,
    );
  }
  return user;
}

function countFirstFailures() {
  return logEntries.filter(({ attemptCount }) => attemptCount === 1).length;
}

describe.each([
  ['a password reset code', requestResetCode, submitResetCode],
  ['an email confirmation code', requestConfirmationCode, submitConfirmationCode],
])('%s', (_description, requestCode, submitCode) => {
  it('is delivered by a retry after a 451', async () => {
    const user = await createUserWithFailedRequests(requestCode);

    await endOutage();

    expect(await submitCode(user, await waitForCode(user))).toHaveProperty('ok', true);
  });

  it('can be requested again after five requests during an outage', async () => {
    const user = await createUserWithFailedRequests(requestCode, 5);
    await endOutage();

    expect(await requestCode(user)).toHaveProperty('status', 202);
  });

  it('can be requested again after a 429 that preceded the failed delivery', async () => {
    const user = await createUser({ emailConfirmed: true });
    const requests = countParallelStatuses(12, () => requestCode(user));
    sendMail.mockImplementationOnce(async () => {
      await requests;
      throw new Error('connection timeout');
    });
    expect(await requests).toEqual({ 202: 5, 429: 7 });
    await waitForEmptyJobQueue();

    expect(await requestCode(user)).toHaveProperty('status', 202);
  });
});

describe('a failed delivery', () => {
  it('is logged with the SMTP status', async () => {
    await createUserWithFailedRequests(requestResetCode);

    expect(logEntries[0]).toMatchObject({ msg: 'mail delivery failed', smtpStatus: 451 });
  });

  it('stores neither the code nor the address in its job', async () => {
    const user = await createUserWithFailedRequests(requestResetCode);

    const [jobText] = await listFailedJobs();

    expect(jobText).not.toContain(extractCode(sendMail.mock.lastCall[0].text));
    expect(jobText).not.toContain(user.email);
  });

  it('is retried only for the latest request', async () => {
    const user = await createUserWithFailedRequests(requestResetCode, 2);

    await endOutage();

    expect(listMessages(user)).toHaveLength(1);
  });

  it('is not retried after the code expires', async () => {
    const user = await createUserWithFailedRequests(requestResetCode);
    await executeStatement(testServer.pool, sql`UPDATE one_time_codes SET expires_at = 'epoch'`);

    await endOutage();

    expect(listMessages(user)).toEqual([]);
  });

  it('counts towards the limit of 30 requests a day', async () => {
    const user = await createUserWithFailedRequests(requestResetCode);
    await executeStatement(
      testServer.pool,
      sql`UPDATE rate_limits SET points = points + 29 WHERE key LIKE 'total_code_requests:%'`,
    );

    expectError(await requestResetCode(user), 429, 'rate_limited');
  });
});
