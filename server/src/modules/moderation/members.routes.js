import { getUser } from '../users/users.service.js';
import { listUserPosts, searchUsers } from './members.repository.js';
import { confirmRegistration, listRegistrationChecks } from './registration-checks.service.js';
import { reinstateUser, suspendUser } from './suspensions.service.js';

export function createMemberRoutes({ pool }) {
  return {
    async searchUsers({ query: params }, response) {
      response.json(await searchUsers(pool, { searchText: params.q, cursor: params.cursor }));
    },

    async getUser({ params }, response) {
      response.json(await getUser(pool, params.id));
    },

    async listUserPosts({ params, query: { cursor } }, response) {
      response.json(await listUserPosts(pool, { userId: params.id, cursor }));
    },

    async listRegistrationChecks({ query: { cursor }, user }, response) {
      response.json(await listRegistrationChecks(pool, { moderatorId: user.id, cursor }));
    },

    async confirmRegistration({ params, body, user }, response) {
      const confirmation = { userId: params.id, moderatorId: user.id, name: body.name };
      response.json(await confirmRegistration(pool, confirmation));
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
