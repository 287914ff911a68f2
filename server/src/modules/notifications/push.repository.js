import { executeStatement, join, raw, selectRow, sql } from '../../db/statements.js';
import { SESSION_IDLE_TIMEOUT } from '../auth/sessions.repository.js';
import { NOTIFICATION_KINDS } from './notification-kinds.js';

// graphile-worker waits e^attempt seconds after a failure, so the last attempt is after 29 minutes.
const MAX_ATTEMPT_COUNT = 8;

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

const JOB_SPEC = sql`
  json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
    'identifier', 'send_push',
    'payload', json_build_object('notificationId', n.id, 'sessionId', s.id),
    'max_attempts', ${MAX_ATTEMPT_COUNT}::integer
  ))`;

/** Queues one job for each device, so that a retry repeats no other device's push. */
export function insertPushJobs(client, notificationIds) {
  return executeStatement(
    client,
    sql`SELECT (graphile_worker.add_jobs(array_agg(${JOB_SPEC}))).id
        FROM ${ELIGIBLE_DEVICES} WHERE n.id = ANY(${notificationIds})
        HAVING count(*) > 0`,
  );
}

export function findEligibleDevice(db, { notificationId, sessionId }) {
  return selectRow(
    db,
    sql`SELECT d.token, d.platform FROM ${ELIGIBLE_DEVICES}
        WHERE n.id = ${notificationId} AND s.id = ${sessionId}`,
  );
}
