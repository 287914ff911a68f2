import { listRepliesByAuthor } from './replies.repository.js';
import { createReply, deleteReply, listReplies, updateReply } from './replies.service.js';

export function createReplyRoutes({ pool }) {
  return {
    async listReplies({ params, query: { cursor }, user }, response) {
      response.json(await listReplies(pool, { queryId: params.id, viewerId: user.id, cursor }));
    },

    async listOwnReplies({ query: { cursor }, user }, response) {
      response.json(await listRepliesByAuthor(pool, { authorId: user.id, cursor }));
    },

    async createReply({ params, body, user }, response) {
      const { reply, isCreated } = await createReply(pool, {
        queryId: params.id,
        authorId: user.id,
        input: body,
      });
      response.status(isCreated ? 201 : 200).json(reply);
    },

    async updateReply({ params, body, user }, response) {
      response.json(await updateReply(pool, { replyId: params.id, userId: user.id, input: body }));
    },

    async deleteReply({ params, user }, response) {
      await deleteReply(pool, { replyId: params.id, userId: user.id });
      response.status(204).end();
    },
  };
}
