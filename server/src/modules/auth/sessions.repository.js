import { executeStatement, selectRow, selectValue, sql } from '../../db/statements.js';

export const SESSION_IDLE_TIMEOUT = sql`interval '30 days'`;
// last_used_at is written at most this often, so that most reads write nothing.
const LAST_USE_RESOLUTION = sql`interval '1 hour'`;

export function insertSession(db, { userId, tokenHash }) {
  return executeStatement(
    db,
    sql`INSERT INTO sessions (user_id, token_hash) VALUES (${userId}, ${tokenHash})`,
  );
}

export function findActiveSession(db, tokenHash) {
  return selectRow(
    db,
    sql`SELECT s.id, s.user_id AS "userId", u.status, u.role,
          s.last_used_at < now() - ${LAST_USE_RESOLUTION} AS "isLastUseStale"
        FROM sessions s JOIN users u ON u.id = s.user_id
        WHERE s.token_hash = ${tokenHash} AND s.last_used_at > now() - ${SESSION_IDLE_TIMEOUT}`,
  );
}

export function updateSessionLastUse(db, sessionId) {
  return executeStatement(
    db,
    sql`UPDATE sessions SET last_used_at = now() WHERE id = ${sessionId}`,
  );
}

export function deleteSession(db, sessionId) {
  return executeStatement(db, sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteExpiredSessions(db) {
  await executeStatement(
    db,
    sql`DELETE FROM sessions WHERE last_used_at <= now() - ${SESSION_IDLE_TIMEOUT}`,
  );
  await executeStatement(
    db,
    sql`DELETE FROM deleted_account_tokens WHERE created_at <= now() - ${SESSION_IDLE_TIMEOUT}`,
  );
}

export function insertDeletedAccountTokens(client, userId) {
  return executeStatement(
    client,
    sql`INSERT INTO deleted_account_tokens (token_hash)
        SELECT token_hash FROM sessions WHERE user_id = ${userId}`,
  );
}

export function isDeletedAccountToken(db, tokenHash) {
  return selectValue(
    db,
    sql`SELECT EXISTS (SELECT FROM deleted_account_tokens WHERE token_hash = ${tokenHash})`,
  );
}

export function deleteUserSessions(db, { userId, exceptSessionId = null }) {
  return executeStatement(
    db,
    sql`DELETE FROM sessions WHERE user_id = ${userId} AND id IS DISTINCT FROM ${exceptSessionId}`,
  );
}

/** Serializes concurrent registrations for one session, which can hold only one token. */
export function lockSession(client, sessionId) {
  return executeStatement(client, sql`SELECT FROM sessions WHERE id = ${sessionId} FOR UPDATE`);
}
