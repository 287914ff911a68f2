import { acceptReply } from './acceptance.service.js';
import { listQueries } from './queries.repository.js';
import { createQuery, deleteQuery, getQuery, updateQuery } from './queries.service.js';

export function createQueryRoutes({ pool }) {
  return {
    async listQueries({ query: params, user }, response) {
      response.json(await listQueries(pool, { ...params, viewerId: user.id }));
    },

    async createQuery({ body, user }, response) {
      const { query, isCreated } = await createQuery(pool, { authorId: user.id, input: body });
      response.status(isCreated ? 201 : 200).json(query);
    },

    async getQuery({ params, user }, response) {
      response.json(await getQuery(pool, { queryId: params.id, viewerId: user.id }));
    },

    async updateQuery({ params, body, user }, response) {
      response.json(await updateQuery(pool, { queryId: params.id, userId: user.id, input: body }));
    },

    async deleteQuery({ params, user }, response) {
      await deleteQuery(pool, { queryId: params.id, userId: user.id });
      response.status(204).end();
    },

    async acceptReply({ params, body, user }, response) {
      response.json(await acceptReply(pool, { ...body, queryId: params.id, userId: user.id }));
    },
  };
}
