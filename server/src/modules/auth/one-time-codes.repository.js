import { executeStatement, selectRow, selectValue, sql } from '../../db/statements.js';

export const CODE_LIFETIME_MINUTES = 15;
export const MAX_ATTEMPT_COUNT = 5;

const EXPIRY_TIME = sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`;
const IS_ACTIVE = sql`attempt_count < ${MAX_ATTEMPT_COUNT} AND expires_at > now()`;

/** The address of `users u` that receives a code for `purpose`. */
function buildRecipientSql(purpose) {
  return sql`
    CASE WHEN ${purpose} = 'email_confirmation' THEN coalesce(u.pending_email, u.email)
    ELSE u.email END`;
}

/** Replaces the user's code for `purpose`. Returns false unless `email` is still its recipient. */
export async function upsertOneTimeCode(db, { codeId, userId, email, purpose, codeHash }) {
  // FOR SHARE waits for a concurrent email change, so that the old address gets no valid code.
  const { rowCount } = await executeStatement(
    db,
    sql`INSERT INTO one_time_codes (id, user_id, purpose, code_hash, expires_at)
        SELECT ${codeId}, u.id, ${purpose}, ${codeHash}, ${EXPIRY_TIME}
        FROM users u WHERE u.id = ${userId} AND ${buildRecipientSql(purpose)} = ${email} FOR SHARE
        ON CONFLICT (user_id, purpose) DO UPDATE
        SET id = excluded.id, code_hash = excluded.code_hash, attempt_count = 0,
          expires_at = excluded.expires_at`,
  );
  return rowCount === 1;
}

/** Restarts the lifetime. Returns `{ userId, email, purpose }`, or undefined for an inactive row. */
export function updateCodeHash(db, { codeId, codeHash }) {
  return selectRow(
    db,
    sql`UPDATE one_time_codes c SET code_hash = ${codeHash}, expires_at = ${EXPIRY_TIME}
        FROM users u WHERE c.id = ${codeId} AND u.id = c.user_id AND ${IS_ACTIVE}
        RETURNING u.id AS "userId", ${buildRecipientSql(sql`c.purpose`)} AS email, c.purpose`,
  );
}

export function hasActiveCode(db, { userId, purpose }) {
  return selectValue(
    db,
    sql`SELECT EXISTS (
          SELECT FROM one_time_codes
          WHERE user_id = ${userId} AND purpose = ${purpose} AND ${IS_ACTIVE}
        )`,
  );
}

/** Counts one attempt and returns code_hash, or undefined when there is no active row. */
export function claimCodeAttempt(db, { userId, purpose }) {
  return selectValue(
    db,
    sql`UPDATE one_time_codes SET attempt_count = attempt_count + 1
        WHERE user_id = ${userId} AND purpose = ${purpose} AND ${IS_ACTIVE}
        RETURNING code_hash`,
  );
}

/** Returns false when the code was used, replaced or invalidated since `codeHash` was read. */
export async function deleteOneTimeCode(db, { userId, codeHash }) {
  const { rowCount } = await executeStatement(
    db,
    sql`DELETE FROM one_time_codes WHERE user_id = ${userId} AND code_hash = ${codeHash}`,
  );
  return rowCount === 1;
}

export function deleteUserOneTimeCodes(db, userId) {
  return executeStatement(db, sql`DELETE FROM one_time_codes WHERE user_id = ${userId}`);
}

export function deleteExpiredOneTimeCodes(db) {
  return executeStatement(db, sql`DELETE FROM one_time_codes WHERE expires_at <= now()`);
}
