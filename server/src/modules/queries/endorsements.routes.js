import { createEndorsement, removeEndorsement } from './endorsements.service.js';

export function createEndorsementRoutes({ pool }) {
  return {
    async createEndorsement({ params, body, user }, response) {
      await createEndorsement(pool, { ...body, replyId: params.id, userId: user.id });
      response.status(204).end();
    },

    async deleteEndorsement({ params, user }, response) {
      await removeEndorsement(pool, { replyId: params.id, userId: user.id });
      response.status(204).end();
    },
  };
}
