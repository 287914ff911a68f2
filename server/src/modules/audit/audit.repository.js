import { executeStatement, sql } from '../../db/statements.js';

/** Call it in the action's transaction. `moderatorId` is null for an operator command. */
export function insertAuditEvent(db, { moderatorId, action, targetType, targetId, reason = null }) {
  return executeStatement(
    db,
    sql`INSERT INTO audit_events (moderator_id, action, target_type, target_id, reason)
        VALUES (${moderatorId}, ${action}, ${targetType}, ${targetId}, ${reason})`,
  );
}
