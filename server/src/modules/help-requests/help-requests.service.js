import { withTransaction } from '../../db/transaction.js';
import { createNotifications } from '../notifications/fan-out.service.js';
import { updateLastAskedTime } from './category-subscriptions.repository.js';
import {
  deleteDueRound,
  findUnansweredQuery,
  insertHelpRequests,
  insertRound,
  lockHelpRequests,
  recordAskedCountChange,
} from './help-requests.repository.js';

const HOUR_MS = 3_600_000;
const FIRST_RECIPIENT_COUNT = 10;
const LATER_ROUNDS = [
  { delayMs: 2 * HOUR_MS, recipientCount: 20 },
  { delayMs: 24 * HOUR_MS, recipientCount: 50 },
];

/** Returns the recipients' ids. */
async function sendHelpRequests(client, { query, recipientCount, now }) {
  await lockHelpRequests(client);
  const recipientIds = await insertHelpRequests(client, { query, recipientCount, now });
  if (recipientIds.length > 0) {
    await updateLastAskedTime(client, { userIds: recipientIds, now });
    await createNotifications(client, {
      recipientIds,
      kind: 'help_request',
      targetType: 'query',
      targetId: query.id,
    });
  }
  return recipientIds;
}

/** Sends the first round for a `query` that was posted at `now`, and schedules LATER_ROUNDS. */
export async function startHelpRequests(client, { query, now }) {
  for (const { delayMs, recipientCount } of LATER_ROUNDS) {
    const dueAt = new Date(now.getTime() + delayMs);
    await insertRound(client, { queryId: query.id, dueAt, recipientCount });
  }
  await sendHelpRequests(client, { query, recipientCount: FIRST_RECIPIENT_COUNT, now });
}

async function runRound(client, { queryId, recipientCount, now }) {
  const query = await findUnansweredQuery(client, queryId);
  if (!query) {
    return;
  }
  const recipientIds = await sendHelpRequests(client, { query, recipientCount, now });
  if (recipientIds.length > 0) {
    await recordAskedCountChange(client, queryId);
  }
}

/** Runs each round that is due at `now`, in a transaction of its own. */
export async function sendDueHelpRequests(pool, now) {
  let round;
  do {
    round = await withTransaction(pool, async (client) => {
      const dueRound = await deleteDueRound(client, now);
      if (dueRound) {
        await runRound(client, { ...dueRound, now });
      }
      return dueRound;
    });
  } while (round);
}
