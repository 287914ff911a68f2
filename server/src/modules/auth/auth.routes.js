import { registerUser, signIn } from './auth.service.js';
import { limitDuplicateEmails } from './duplicate-email-limit.service.js';
import { confirmPasswordReset, requestPasswordReset } from './password-changes.service.js';
import { deleteSession, deleteUserSessions } from './sessions.repository.js';

export function createAuthRoutes({ pool, mailer, config }) {
  return {
    async registerUser({ body, ip }, response) {
      const session = await limitDuplicateEmails({ pool, config }, ip, () =>
        registerUser({ pool, mailer }, body),
      );
      response.status(201).json(session);
    },

    async signIn({ body, ip }, response) {
      response.json(await signIn(pool, { ...body, ipAddress: ip }));
    },

    async signOut({ sessionId }, response) {
      await deleteSession(pool, sessionId);
      response.status(204).end();
    },

    async signOutOtherSessions({ user, sessionId }, response) {
      await deleteUserSessions(pool, { userId: user.id, exceptSessionId: sessionId });
      response.status(204).end();
    },

    async requestPasswordReset({ body }, response) {
      await requestPasswordReset({ pool, mailer }, body.email);
      response.status(202).end();
    },

    async confirmPasswordReset({ body }, response) {
      await confirmPasswordReset(pool, body);
      response.status(204).end();
    },
  };
}
