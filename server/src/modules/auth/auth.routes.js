import { registerUser, signIn } from './auth.service.js';
import { confirmPasswordReset, requestPasswordReset } from './password-changes.service.js';
import { deleteSession } from './sessions.repository.js';

export function createAuthRoutes({ pool, mailer, logger }) {
  return {
    async registerUser({ body }, response) {
      response.status(201).json(await registerUser(pool, body));
    },

    async signIn({ body, ip }, response) {
      response.json(await signIn(pool, { ...body, ipAddress: ip }));
    },

    async signOut({ sessionId }, response) {
      await deleteSession(pool, sessionId);
      response.status(204).end();
    },

    async requestPasswordReset({ body }, response) {
      await requestPasswordReset({ pool, mailer, logger }, body.email);
      response.status(202).end();
    },

    async confirmPasswordReset({ body }, response) {
      await confirmPasswordReset(pool, body);
      response.status(204).end();
    },
  };
}
