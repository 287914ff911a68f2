import { describe, expect, it } from 'vitest';
import { sql } from '../../src/db/statements.js';
import { MAX_RUNNING_EXPORT_COUNT } from '../../src/middleware/concurrency-limit.js';
import { countStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { createRows } from '../support/lists.js';
import { holdLock, waitForBlockedStatements } from '../support/locks.js';
import { requestPostChanges } from '../support/posts.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

// An empty variable selects the default.
setUpTestServer({
  environment: { MAX_CONCURRENT_REQUESTS_PER_USER: '', READ_RATE_LIMIT_PER_MINUTE: '' },
  exportSlotTimeoutMs: 600_000,
});

function startRequests(user, path, requestCount) {
  return Array.from({ length: requestCount }, async () => requestAs(user).get(path));
}

describe.each([
  { path: '/hub', lockStatement: sql`LOCK hub_items`, maxCount: 64, runningCount: 4 },
  { path: '/databank', lockStatement: sql`LOCK data_bank_entries`, maxCount: 32, runningCount: 1 },
])('one user’s parallel requests for $path', ({ path, lockStatement, maxCount, runningCount }) => {
  /** Returns the result of `callback`, which runs while maxCount requests are in progress. */
  async function runWithFullQueue(callback) {
    const user = await createVerifiedUser();
    const tableLock = await holdLock(lockStatement);
    const requests = startRequests(user, path, maxCount + 1);
    expectError(await Promise.race(requests), 429, 'rate_limited');
    const result = await callback?.();
    await tableLock.releaseLock();
    return { result, statusCounts: await countStatuses(requests) };
  }

  it(`are accepted up to ${maxCount}`, async () => {
    const { statusCounts } = await runWithFullQueue();

    expect(statusCounts).toEqual({ 200: maxCount, 429: 1 });
  });

  it(`use ${runningCount} of the database connections`, async () => {
    const { result } = await runWithFullQueue(() => waitForBlockedStatements(runningCount));

    expect(result).toBe(runningCount);
  });

  it('do not block another user', async () => {
    const otherUser = await createVerifiedUser();

    const { result } = await runWithFullQueue(() => requestAs(otherUser).get('/conditions?q=gout'));

    expect(result.status).toBe(200);
  });
});

describe('the default limits', () => {
  it('run MAX_RUNNING_EXPORT_COUNT exports at a time for all users together', async () => {
    const users = await createRows(10, createVerifiedUser);
    const tableLock = await holdLock(sql`LOCK bookmarks`);

    const requests = users.flatMap((user) => startRequests(user, '/me/export', 1));
    const runningCount = await waitForBlockedStatements(MAX_RUNNING_EXPORT_COUNT);
    await tableLock.releaseLock();

    expect(runningCount).toBe(MAX_RUNNING_EXPORT_COUNT);
    expect(await countStatuses(requests)).toEqual({ 200: 10 });
  });

  it("queue one user's POST /posts/changes with their searches", async () => {
    const user = await createVerifiedUser();
    const targets = [{ targetType: 'hub', targetId: user.id, revision: 1 }];
    const tableLock = await holdLock(sql`LOCK post_revisions`);

    const requests = [
      ...Array.from({ length: 32 }, async () => requestPostChanges(user, targets)),
      ...startRequests(user, '/databank', 1),
    ];
    await Promise.race(requests);
    const runningCount = await waitForBlockedStatements(1);
    await tableLock.releaseLock();

    expect(runningCount).toBe(1);
    expect(await countStatuses(requests)).toEqual({ 200: 32, 429: 1 });
  });

  it('accept 40 reads and 20 searches in parallel', async () => {
    const user = await createVerifiedUser();

    const statusCounts = await countStatuses([
      ...startRequests(user, '/queries', 40),
      ...startRequests(user, '/databank?q=warf', 20),
    ]);

    expect(statusCounts).toEqual({ 200: 60 });
  });
});
