import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '../../common/errors.js';
import {
  findActiveSession,
  insertSession,
  isDeletedAccountToken,
  updateSessionLastUse,
} from './sessions.repository.js';

const TOKEN_BYTES = 32;
const ACCOUNT_DELETED_FIELD_ERROR = {
  name: 'token',
  rule: 'accountDeleted',
  message: 'belongs to a deleted account',
};

function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(db, userId) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await insertSession(db, { userId, tokenHash: hashToken(token) });
  return token;
}

export async function authenticateToken(db, token) {
  const session = token && (await findActiveSession(db, hashToken(token)));
  if (!session) {
    const isAccountDeleted = token && (await isDeletedAccountToken(db, hashToken(token)));
    throw new ApiError('invalid_token', 'bearer token is missing, unknown or expired', {
      fields: isAccountDeleted ? [ACCOUNT_DELETED_FIELD_ERROR] : undefined,
    });
  }
  if (session.isLastUseStale) {
    await updateSessionLastUse(db, session.id);
  }
  return {
    sessionId: session.id,
    user: { id: session.userId, status: session.status, role: session.role },
  };
}
