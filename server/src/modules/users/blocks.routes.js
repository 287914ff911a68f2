import { deleteBlock, listBlockedUsers } from './blocks.repository.js';
import { blockUser } from './blocks.service.js';

export function createBlockRoutes({ pool }) {
  return {
    async listBlockedUsers({ query: { cursor }, user }, response) {
      response.json(await listBlockedUsers(pool, { blockerId: user.id, cursor }));
    },

    async blockUser({ params, user }, response) {
      await blockUser(pool, { blockerId: user.id, blockedId: params.userId });
      response.status(204).end();
    },

    async unblockUser({ params, user }, response) {
      await deleteBlock(pool, { blockerId: user.id, blockedId: params.userId });
      response.status(204).end();
    },
  };
}
