import { registerUser, signIn } from './auth.service.js';
import { deleteSession } from './sessions.repository.js';

export function createAuthRoutes({ pool }) {
  return {
    async registerUser({ body }, response) {
      response.status(201).json(await registerUser(pool, body));
    },

    async signIn({ body }, response) {
      response.json(await signIn(pool, body));
    },

    async signOut({ sessionId }, response) {
      await deleteSession(pool, sessionId);
      response.status(204).end();
    },
  };
}
