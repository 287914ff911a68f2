import { ApiError } from '../../common/errors.js';
import { assertMailConfigured, sendCodeMail } from '../auth/code-mail.js';
import { createDuplicateEmailError, withCurrentPassword } from '../auth/credentials.service.js';
import { deleteUserOneTimeCodes } from '../auth/one-time-codes.repository.js';
import {
  issueOneTimeCode,
  limitCodeRequests,
  redeemOneTimeCode,
} from '../auth/one-time-codes.service.js';
import { isDuplicateEmail, markEmailConfirmed, updateEmail } from '../users/users.repository.js';
import { getUser } from '../users/users.service.js';

const PURPOSE = 'email_confirmation';

export async function requestEmailConfirmation({ pool, mailer, logger }, userId) {
  assertMailConfigured(mailer);
  const { email } = await getUser(pool, userId);
  // Both are limited, because an account can change its email and an email can register again.
  await limitCodeRequests(pool, { purpose: PURPOSE, subject: userId });
  await limitCodeRequests(pool, { purpose: PURPOSE, subject: email });

  const oneTimeCode = await issueOneTimeCode(pool, { userId, email, purpose: PURPOSE });
  if (!oneTimeCode) {
    throw new ApiError('version_conflict', `email of userId ${userId} changed during the request`);
  }
  const isSent = await sendCodeMail({ mailer, logger }, { email, purpose: PURPOSE, oneTimeCode });
  if (!isSent) {
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message');
  }
}

export function confirmEmail(pool, { userId, oneTimeCode }) {
  return redeemOneTimeCode(pool, { userId, purpose: PURPOSE, oneTimeCode }, (client) =>
    markEmailConfirmed(client, userId),
  );
}

export function changeEmail(pool, { userId, ipAddress, input }) {
  const { email, currentPassword } = input;
  return withCurrentPassword(pool, { userId, currentPassword, ipAddress }, async (client) => {
    await deleteUserOneTimeCodes(client, userId);
    try {
      return await updateEmail(client, { userId, email });
    } catch (error) {
      throw isDuplicateEmail(error) ? createDuplicateEmailError() : error;
    }
  });
}
