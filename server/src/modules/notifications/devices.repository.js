import { executeStatement, sql } from '../../db/statements.js';

/** Moves the token to `sessionId` when another session holds it. */
export function upsertDeviceToken(db, { sessionId, token, platform }) {
  return executeStatement(
    db,
    sql`INSERT INTO device_tokens (token, session_id, platform)
        VALUES (${token}, ${sessionId}, ${platform})
        ON CONFLICT (token) DO UPDATE
        SET session_id = excluded.session_id, platform = excluded.platform, updated_at = now()`,
  );
}

export function deleteDeviceTokenBySession(db, sessionId) {
  return executeStatement(db, sql`DELETE FROM device_tokens WHERE session_id = ${sessionId}`);
}

export function deleteDeviceToken(db, token) {
  return executeStatement(db, sql`DELETE FROM device_tokens WHERE token = ${token}`);
}
