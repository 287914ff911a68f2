import { executeStatement, selectValue, sql } from '../../db/statements.js';

export const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

/** Replaces the user's code for `purpose`. Returns false unless `userId` still has that `email`. */
export async function upsertOneTimeCode(db, { userId, email, purpose, codeHash }) {
  // FOR SHARE waits for a concurrent email change, so that the old address gets no valid code.
  const { rowCount } = await executeStatement(
    db,
    sql`INSERT INTO one_time_codes (user_id, purpose, code_hash, expires_at)
        SELECT id, ${purpose}, ${codeHash}, now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})
        FROM users WHERE id = ${userId} AND email = ${email} FOR SHARE
        ON CONFLICT (user_id, purpose) DO UPDATE
        SET code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at`,
  );
  return rowCount === 1;
}

/** Counts one attempt and returns the code's hash, or undefined when there is no usable code. */
export function claimCodeAttempt(db, { userId, purpose }) {
  return selectValue(
    db,
    sql`UPDATE one_time_codes SET attempt_count = attempt_count + 1
        WHERE user_id = ${userId} AND purpose = ${purpose}
          AND attempt_count < ${MAX_ATTEMPT_COUNT} AND expires_at > now()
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
