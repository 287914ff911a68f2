import { getUser } from '../users/users.service.js';
import { deleteAccount, resubmitApplication, updateProfile } from './account.service.js';

export function createAccountRoutes({ pool }) {
  return {
    async getCurrentUser({ user }, response) {
      response.json(await getUser(pool, user.id));
    },

    async updateProfile({ body, user }, response) {
      response.json(await updateProfile(pool, { userId: user.id, input: body }));
    },

    async resubmitApplication({ body, user }, response) {
      response.json(await resubmitApplication(pool, { userId: user.id, input: body }));
    },

    async deleteAccount({ user }, response) {
      await deleteAccount(pool, user.id);
      response.status(204).end();
    },
  };
}
