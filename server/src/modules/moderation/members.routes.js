import { getUser } from '../users/users.service.js';
import { searchUsers } from './members.repository.js';
import { reinstateUser, suspendUser } from './suspensions.service.js';

export function createMemberRoutes({ pool }) {
  return {
    async searchUsers({ query: params }, response) {
      response.json(await searchUsers(pool, { searchText: params.q, cursor: params.cursor }));
    },

    async getUser({ params }, response) {
      response.json(await getUser(pool, params.id));
    },

    async suspendUser({ params, body, user }, response) {
      const decision = { userId: params.id, moderatorId: user.id, input: body };
      response.json(await suspendUser(pool, decision));
    },

    async reinstateUser({ params, body, user }, response) {
      const decision = { userId: params.id, moderatorId: user.id, input: body };
      response.json(await reinstateUser(pool, decision));
    },
  };
}
