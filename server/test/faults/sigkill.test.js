import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { selectRow, sql } from '../../src/db/statements.js';
import { createRows } from '../support/lists.js';
import { lockRow } from '../support/locks.js';
import { waitUntil } from '../support/polling.js';
import { startServerProcess } from '../support/processes.js';
import { createAnsweredQuery, createQuery } from '../support/queries.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

const GROUP_COUNT = 40;
const REPLIES_PER_GROUP = 4;
const MAX_ATTEMPT_COUNT = 20;

setUpTestServer();

/** Prepares one accept, and REPLIES_PER_GROUP replies to another query. */
async function createWriteGroup() {
  const [author, adviser] = await createRows(2, createVerifiedUser);
  const { reply } = await createAnsweredQuery(author, { adviser });
  const openQuery = await createQuery({ author });
  const acceptWrite = {
    user: author,
    path: `/queries/${reply.queryId}/accept`,
    payload: { replyId: reply.id, replyVersion: reply.version },
  };
  const replyAuthor = await createVerifiedUser();
  const replyWrites = Array.from({ length: REPLIES_PER_GROUP }, () => ({
    user: replyAuthor,
    path: `/queries/${openQuery.id}/replies`,
    payload: { id: randomUUID(), body: reply.body },
  }));
  return { reply, openQuery, writes: [acceptWrite, ...replyWrites] };
}

/** Retries after a network failure or a 5xx, as the app does, and returns the last status. */
async function postWithRetries({ user, path, payload }, getServer, attemptNumber = 1) {
  const { status } = await requestAs(user, await getServer())
    .post(path)
    .send(payload)
    .catch(() => ({ status: 503 }));
  if (status < 500 || attemptNumber === MAX_ATTEMPT_COUNT) {
    return status;
  }
  return postWithRetries({ user, path, payload }, getServer, attemptNumber + 1);
}

function summarizeQuery(queryId) {
  return selectRow(
    testServer.pool,
    sql`SELECT state, accepted_reply_id AS "acceptedReplyId", reply_count AS "replyCount",
          ARRAY(SELECT accepted FROM replies WHERE query_id = q.id) AS "acceptedFlags",
          (SELECT count(*) FROM data_bank_entries WHERE id = q.id) AS "entryCount",
          (SELECT count(*) FROM notifications WHERE target_id = q.id) AS "notificationCount"
        FROM queries q WHERE id = ${queryId}`,
  );
}

describe('SIGKILL during 200 concurrent replies and accepts', () => {
  it('leaves each write applied exactly once after clients retry', async () => {
    const groups = await createRows(GROUP_COUNT, createWriteGroup);
    const firstServer = await startServerProcess('start');
    let currentServer = firstServer;
    // Notifying the adviser needs this row, so one accept is half done when the process is killed.
    const adviserLock = await lockRow('users', groups[GROUP_COUNT / 2].reply.authorId);
    const statuses = [];

    const requests = groups
      .flatMap(({ writes }) => writes)
      .map(async (write) => statuses.push(await postWithRetries(write, () => currentServer)));
    await waitUntil(() => statuses.length > 0);
    await adviserLock.waitForBlockedStatement();
    firstServer.killProcess();
    currentServer = startServerProcess('start');
    await firstServer.exitCode;
    await adviserLock.releaseLock();
    await Promise.all(requests);

    expect(new Set(statuses)).toEqual(new Set([200, 201]));
    for (const { reply, openQuery } of groups) {
      expect(await summarizeQuery(reply.queryId)).toEqual({
        state: 'resolved',
        acceptedReplyId: reply.id,
        replyCount: 1,
        acceptedFlags: [true],
        entryCount: 1,
        notificationCount: 2,
      });
      expect(await summarizeQuery(openQuery.id)).toMatchObject({
        replyCount: REPLIES_PER_GROUP,
        acceptedFlags: Array(REPLIES_PER_GROUP).fill(false),
        notificationCount: REPLIES_PER_GROUP,
      });
    }
  });
});
