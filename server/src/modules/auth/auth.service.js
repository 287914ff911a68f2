import { withTransaction } from '../../db/transaction.js';
import { validateApplication } from '../users/application.service.js';
import { foldApostrophes } from '../users/emails.js';
import { findUserById, insertUser } from '../users/users.repository.js';
import { createDuplicateEmailError, withVerifiedPassword } from './credentials.service.js';
import { queueInitialConfirmationMail } from './one-time-codes.service.js';
import { hashNewPassword } from './passwords.js';
import { createSession } from './sessions.service.js';

export async function registerUser({ pool, mailer }, { password, ...fields }) {
  const email = foldApostrophes(fields.email);
  const application = validateApplication(fields);
  const passwordHash = await hashNewPassword(password);

  const session = await withTransaction(pool, async (client) => {
    const user = await insertUser(client, { ...application, email, passwordHash });
    if (!user) {
      throw createDuplicateEmailError();
    }
    return { token: await createSession(client, user.id), user };
  });

  if (mailer) {
    await queueInitialConfirmationMail(pool, { userId: session.user.id, email });
  }
  return session;
}

export function signIn(pool, { email, password, ipAddress }) {
  return withVerifiedPassword(pool, { email, password, ipAddress }, async (client, userId) => ({
    token: await createSession(client, userId),
    user: await findUserById(client, userId),
  }));
}
