import { buildIsAnyIdSql } from '../../db/fragments.js';
import { executeStatement, join, raw, selectRows, sql } from '../../db/statements.js';
import { SESSION_IDLE_TIMEOUT } from '../auth/sessions.repository.js';
import { NOTIFICATION_KINDS } from './notification-kinds.js';

// graphile-worker waits e^attempt seconds after a failure, so the last attempt is after 29 minutes.
const MAX_ATTEMPT_COUNT = 8;
// The default of gorush's core.max_notification, above which it returns 400.
const MAX_PUSHES_PER_JOB = 100;

function buildKindCondition([kind, { pushSwitchColumn, isPushedToApplicants }]) {
  const hasStatus = isPushedToApplicants
    ? sql`u.status <> 'suspended'`
    : sql`u.status = 'verified'`;
  const isEnabled = pushSwitchColumn ? raw(`u.${pushSwitchColumn}`) : sql`true`;
  return sql`(n.kind = ${kind} AND ${hasStatus} AND ${isEnabled})`;
}

const KIND_CONDITIONS = Object.entries(NOTIFICATION_KINDS).map(buildKindCondition);

// Each notification `n` with each device `d` that may receive it.
const ELIGIBLE_DEVICES = sql`
  notifications n
  JOIN users u ON u.id = n.user_id AND (${join(KIND_CONDITIONS, ' OR ')})
  JOIN sessions s ON s.user_id = u.id AND s.last_used_at > now() - ${SESSION_IDLE_TIMEOUT}
  JOIN device_tokens d ON d.session_id = s.id`;

// A push replaces the earlier one of its kind and target, so a retry must not follow a later outcome.
const IS_OUTCOME_REPLACED = sql`EXISTS (
  SELECT FROM notifications later
  WHERE later.user_id = n.user_id AND later.created_at > n.created_at AND later.kind = n.kind
    AND later.target_id = n.target_id AND later.outcome <> n.outcome
)`;

/** Queues send_pushes jobs. A payload is an array of `{ notificationId, sessionId }` of one platform. */
export function insertPushJobs(client, { notificationIds, priority }) {
  return executeStatement(
    client,
    sql`SELECT (graphile_worker.add_job(
          'send_pushes', json_agg(delivery),
          max_attempts => ${MAX_ATTEMPT_COUNT}, priority => ${priority}
        )).id
        FROM (
          SELECT json_build_object('notificationId', n.id, 'sessionId', s.id) AS delivery, d.platform,
            (row_number() OVER (PARTITION BY d.platform) - 1) / ${MAX_PUSHES_PER_JOB} AS job_index
          FROM ${ELIGIBLE_DEVICES} WHERE ${buildIsAnyIdSql(sql`n.id`, notificationIds)}
        ) deliveries
        GROUP BY platform, job_index`,
  );
}

/** Returns the device of each of `deliveries` that is still eligible, with its `deliveryIndex`. */
export function listEligibleDevices(db, deliveries) {
  const notificationIds = deliveries.map(({ notificationId }) => notificationId);
  const sessionIds = deliveries.map(({ sessionId }) => sessionId);
  return selectRows(
    db,
    sql`SELECT delivery.ordinality - 1 AS "deliveryIndex", n.id AS "notificationId", d.token, d.platform
        FROM ${ELIGIBLE_DEVICES}
        JOIN unnest(${notificationIds}::uuid[], ${sessionIds}::uuid[])
          WITH ORDINALITY AS delivery (notification_id, session_id)
          ON delivery.notification_id = n.id AND delivery.session_id = s.id
        WHERE n.outcome IS NULL OR NOT ${IS_OUTCOME_REPLACED}
        ORDER BY delivery.ordinality`,
  );
}
