import { findUserByEmail, updatePasswordHash } from '../users/users.repository.js';
import { assertMailConfigured, sendCodeMail } from './code-mail.js';
import { withCurrentPassword } from './credentials.service.js';
import { deleteUserOneTimeCodes } from './one-time-codes.repository.js';
import {
  issueOneTimeCode,
  limitCodeRequests,
  redeemOneTimeCode,
} from './one-time-codes.service.js';
import { hashNewPassword } from './passwords.js';
import { deleteUserSessions } from './sessions.repository.js';

const PURPOSE = 'password_reset';

async function replacePassword(client, { userId, passwordHash, exceptSessionId }) {
  await updatePasswordHash(client, { userId, passwordHash });
  await deleteUserOneTimeCodes(client, userId);
  await deleteUserSessions(client, { userId, exceptSessionId });
}

export async function changePassword(pool, { userId, sessionId, ipAddress, input }) {
  const { currentPassword, password } = input;
  const passwordHash = await hashNewPassword(password);
  await withCurrentPassword(pool, { userId, currentPassword, ipAddress }, (client) =>
    replacePassword(client, { userId, passwordHash, exceptSessionId: sessionId }),
  );
}

export function issueResetCode(pool, { userId, email }) {
  return issueOneTimeCode(pool, { userId, email, purpose: PURPOSE });
}

/** Runs the same statements and the same hash for every email, so that timing reveals no account. */
export async function requestPasswordReset({ pool, mailer, logger }, email) {
  assertMailConfigured(mailer);
  await limitCodeRequests(pool, { purpose: PURPOSE, subject: email });

  const user = await findUserByEmail(pool, email);
  const userId = user?.emailConfirmed ? user.id : null;
  const oneTimeCode = await issueResetCode(pool, { userId, email });
  if (oneTimeCode) {
    // Delivery starts after the response, which must not depend on its duration or its result.
    setImmediate(() => sendCodeMail({ mailer, logger }, { email, purpose: PURPOSE, oneTimeCode }));
  }
}

export async function confirmPasswordReset(pool, { email, oneTimeCode, password }) {
  const passwordHash = await hashNewPassword(password);
  const user = await findUserByEmail(pool, email);
  const userId = user?.id ?? null;
  await redeemOneTimeCode(pool, { userId, purpose: PURPOSE, oneTimeCode }, (client) =>
    replacePassword(client, { userId, passwordHash }),
  );
}
