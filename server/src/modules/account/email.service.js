import { withTransaction } from '../../db/transaction.js';
import { createDuplicateEmailError, withCurrentPassword } from '../auth/credentials.service.js';
import { insertEmailChangeMailJob } from '../auth/mail-jobs.repository.js';
import { deleteUserOneTimeCodes, hasActiveCode } from '../auth/one-time-codes.repository.js';
import {
  assertMailConfigured,
  queueCodeMail,
  queueInitialConfirmationMail,
  redeemOneTimeCode,
} from '../auth/one-time-codes.service.js';
import { foldApostrophes } from '../users/emails.js';
import {
  findUserByEmail,
  isDuplicateEmail,
  updateEmail,
  updatePendingEmail,
} from '../users/users.repository.js';
import { getUser, lockUser } from '../users/users.service.js';

const PURPOSE = 'email_confirmation';

function getEmailToConfirm({ email, pendingEmail }) {
  return pendingEmail ?? email;
}

async function buildCodeRequest(pool, userId) {
  return { userId, email: getEmailToConfirm(await getUser(pool, userId)), purpose: PURPOSE };
}

async function replaceEmail(client, { userId, email, emailConfirmed }) {
  await deleteUserOneTimeCodes(client, userId);
  try {
    return await updateEmail(client, { userId, email, emailConfirmed });
  } catch (error) {
    throw isDuplicateEmail(error) ? createDuplicateEmailError() : error;
  }
}

// A code that was mailed to the previous pendingEmail must not confirm another address.
async function replacePendingEmail(client, { userId, pendingEmail }) {
  const user = await lockUser(client, userId);
  if (user.pendingEmail === pendingEmail) {
    return user;
  }
  await deleteUserOneTimeCodes(client, userId);
  return updatePendingEmail(client, { userId, pendingEmail });
}

export async function getEmailConfirmation({ pool, mailer }, userId) {
  return {
    isMailConfigured: Boolean(mailer),
    hasActiveCode: await hasActiveCode(pool, { userId, purpose: PURPOSE }),
  };
}

export async function requestEmailConfirmation({ pool, mailer }, userId) {
  assertMailConfigured(mailer);
  await queueCodeMail(pool, await buildCodeRequest(pool, userId));
}

export async function confirmEmail(pool, { userId, oneTimeCode }) {
  const request = await buildCodeRequest(pool, userId);
  return redeemOneTimeCode(pool, { ...request, oneTimeCode }, async (client, user) => {
    // An unconfirmed previous email can be mistyped, and so belong to another person.
    if (user.pendingEmail && user.emailConfirmed) {
      await insertEmailChangeMailJob(client, user.email);
    }
    return replaceEmail(client, { userId, email: getEmailToConfirm(user), emailConfirmed: true });
  });
}

/** With a `mailer`, sets pendingEmail. Without one, no code can be sent, so it replaces email. */
export async function changeEmail({ pool, mailer }, { userId, ipAddress, input }) {
  const { currentPassword } = input;
  const email = foldApostrophes(input.email);

  const user = await withCurrentPassword(
    pool,
    { userId, currentPassword, ipAddress },
    async (client) => {
      const emailOwner = await findUserByEmail(client, input.email);
      if (emailOwner?.id === userId) {
        return replacePendingEmail(client, { userId, pendingEmail: null });
      }
      if (emailOwner) {
        throw createDuplicateEmailError();
      }
      return mailer
        ? replacePendingEmail(client, { userId, pendingEmail: email })
        : replaceEmail(client, { userId, email, emailConfirmed: false });
    },
  );

  if (user.pendingEmail) {
    await queueInitialConfirmationMail(pool, { userId, email });
  }
  return user;
}

export function cancelEmailChange(pool, userId) {
  return withTransaction(pool, (client) =>
    replacePendingEmail(client, { userId, pendingEmail: null }),
  );
}
