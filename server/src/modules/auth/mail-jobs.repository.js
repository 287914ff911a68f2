import { executeStatement, sql } from '../../db/statements.js';

// graphile-worker waits e^attempt seconds after a failure. Attempt 7 runs after 11 minutes, within
// CODE_LIFETIME_MINUTES, and attempt 13 runs after 22 hours.
const MAX_CODE_ATTEMPT_COUNT = 7;
const MAX_EMAIL_CHANGE_ATTEMPT_COUNT = 13;

function insertMailJob(client, { task, payload, maxAttemptCount }) {
  return executeStatement(
    client,
    sql`SELECT FROM graphile_worker.add_job(${task}, ${payload}, max_attempts => ${maxAttemptCount})`,
  );
}

export function insertCodeMailJob(client, codeId) {
  return insertMailJob(client, {
    task: 'send_code_mail',
    payload: { codeId },
    maxAttemptCount: MAX_CODE_ATTEMPT_COUNT,
  });
}

export function insertEmailChangeMailJob(client, previousEmail) {
  return insertMailJob(client, {
    task: 'send_email_change_mail',
    payload: { previousEmail },
    maxAttemptCount: MAX_EMAIL_CHANGE_ATTEMPT_COUNT,
  });
}
