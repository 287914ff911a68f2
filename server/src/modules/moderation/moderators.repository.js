import { selectRows, sql } from '../../db/statements.js';

export async function listModeratorIds(db) {
  const rows = await selectRows(
    db,
    sql`SELECT id FROM users WHERE role = 'moderator' AND status = 'verified' ORDER BY id`,
  );
  return rows.map(({ id }) => id);
}
