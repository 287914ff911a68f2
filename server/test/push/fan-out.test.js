import { beforeAll, describe, expect, it } from 'vitest';
import { createGorushSender } from '../../src/adapters/gorush-sender.js';
import { executeStatement, selectValue, sql } from '../../src/db/statements.js';
import { withTransaction } from '../../src/db/transaction.js';
import { CONCURRENT_JOB_COUNT } from '../../src/jobs/job-runner.js';
import {
  createNotifications,
  MAX_DIRECT_RECIPIENT_COUNT,
} from '../../src/modules/notifications/fan-out.service.js';
import { waitForEmptyJobQueue } from '../support/jobs.js';
import { waitUntil } from '../support/polling.js';
import { createFailureResponder, setUpPushGateway } from '../support/push-gateway.js';
import { createQuery } from '../support/queries.js';
import { setUpTestServer, testServer } from '../support/server.js';

// Two batches of notifications, and six gateway requests.
const AUDIENCE_SIZE = 501;

const gateway = await setUpPushGateway();
let audienceIds;

setUpTestServer({ pushSender: createGorushSender({ pushGatewayUrl: gateway.url }) });

/** Each user's device token is their id. */
function insertUsersWithDevices(userCount) {
  return selectValue(
    testServer.pool,
    sql`WITH new_users AS (
          INSERT INTO users (name, email, password_hash, profession, regulator, registration_number,
            care_setting, specialty, status)
          SELECT 'Subscriber', index || '@example.org', '', 'doctor', 'gmc', 1000000 + index, 'both',
            'Cardiology', 'verified'
          FROM generate_series(1, ${userCount}) index RETURNING id
        ), new_sessions AS (
          INSERT INTO sessions (user_id, token_hash) SELECT id, uuid_send(id) FROM new_users
          RETURNING id, user_id
        ), new_devices AS (
          INSERT INTO device_tokens (token, session_id, platform)
          SELECT user_id, id, 'ios' FROM new_sessions
        )
        SELECT array_agg(id ORDER BY id) FROM new_users`,
  );
}

/** Runs `beforeCommit(client, targetId)` in the same transaction. Returns the targetId. */
async function notifyUsers(recipientIds, beforeCommit) {
  const { id: targetId } = await createQuery();
  await withTransaction(testServer.pool, async (client) => {
    await createNotifications(client, {
      recipientIds,
      kind: 'reply',
      targetType: 'query',
      targetId,
    });
    await beforeCommit?.(client, targetId);
  });
  return targetId;
}

function listRecipientIds(db, targetId) {
  return selectValue(
    db,
    sql`SELECT ARRAY(SELECT user_id FROM notifications WHERE target_id = ${targetId} ORDER BY 1)`,
  );
}

async function waitForRecipientIds(targetId) {
  await waitForEmptyJobQueue();
  return listRecipientIds(testServer.pool, targetId);
}

function listPushedTokens() {
  return gateway.notifications.flatMap(({ tokens }) => tokens);
}

beforeAll(async () => {
  audienceIds = await insertUsersWithDevices(AUDIENCE_SIZE);
});

describe('createNotifications', () => {
  it.each([
    [MAX_DIRECT_RECIPIENT_COUNT, MAX_DIRECT_RECIPIENT_COUNT],
    [MAX_DIRECT_RECIPIENT_COUNT + 1, 0],
  ])('for %i recipients inserts %i rows before the commit', async (count, expectedRowCount) => {
    let insertedIds;

    await notifyUsers(audienceIds.slice(0, count), async (client, targetId) => {
      insertedIds = await listRecipientIds(client, targetId);
    });
    await waitForEmptyJobQueue();

    expect(insertedIds).toHaveLength(expectedRowCount);
  });
});

describe('each member of a large audience', () => {
  it('gets a notification with the time of the event, not of the job', async () => {
    let commitTime;
    const targetId = await notifyUsers(audienceIds, async (client) => {
      commitTime = await selectValue(client, sql`SELECT clock_timestamp()::timestamptz(3)`);
    });
    await waitForEmptyJobQueue();

    const createdAt = await selectValue(
      testServer.pool,
      sql`SELECT max(created_at) FROM notifications WHERE target_id = ${targetId}`,
    );

    expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.parse(commitTime));
  });

  it('is notified once when recipientIds repeats an id', async () => {
    const targetId = await notifyUsers([...audienceIds, audienceIds[0]]);

    expect(await waitForRecipientIds(targetId)).toEqual(audienceIds);
  });

  it('is notified once when a job runs twice', async () => {
    const targetId = await notifyUsers(audienceIds, (client) =>
      executeStatement(
        client,
        sql`SELECT graphile_worker.add_job('deliver_notification_batch', json_build_object('batchId', id))
            FROM notification_batches`,
      ),
    );

    expect(await waitForRecipientIds(targetId)).toEqual(audienceIds);
  });
});

describe('the pushes of a large audience', () => {
  it('are sent 100 to a request', async () => {
    await notifyUsers(audienceIds);
    await waitForEmptyJobQueue();

    expect(gateway.requestSizes.toSorted()).toEqual([1, 100, 100, 100, 100, 100]);
    expect(listPushedTokens().toSorted()).toEqual(audienceIds);
  });

  it('have a lower priority than a later push to one user', async () => {
    const [userId, ...otherIds] = audienceIds;
    const pendingResponses = [];
    gateway.responders = Array(CONCURRENT_JOB_COUNT).fill((response) =>
      pendingResponses.push(response),
    );
    await notifyUsers(otherIds);
    await waitUntil(() => pendingResponses.length === CONCURRENT_JOB_COUNT);

    await notifyUsers([userId]);
    pendingResponses.pop().json({ counts: 100 });
    const nextToken = await waitUntil(() => listPushedTokens()[CONCURRENT_JOB_COUNT * 100]);
    pendingResponses.forEach((response) => response.json({ counts: 100 }));
    await waitForEmptyJobQueue();

    expect(nextToken).toBe(userId);
  });
});

describe('a gateway request with one failed push', () => {
  it('is retried with only that push', async () => {
    gateway.responders.push(createFailureResponder('ServiceUnavailable'));

    await notifyUsers(audienceIds.slice(0, 3));
    await waitForEmptyJobQueue();

    expect(listPushedTokens().slice(3)).toEqual([listPushedTokens()[0]]);
  });
});

describe('a version 1 send_push job', () => {
  it('is sent, and retried after a failure', async () => {
    const [userId] = audienceIds;
    const targetId = await notifyUsers([userId]);
    await waitForEmptyJobQueue();
    gateway.notifications = [];
    gateway.responders.push(createFailureResponder('ServiceUnavailable'));

    await executeStatement(
      testServer.pool,
      sql`SELECT graphile_worker.add_job(
            'send_push', json_build_object('notificationId', n.id, 'sessionId', s.id)
          )
          FROM notifications n JOIN sessions s USING (user_id) WHERE n.target_id = ${targetId}`,
    );
    await waitForEmptyJobQueue();

    expect(listPushedTokens()).toEqual([userId, userId]);
  });
});
