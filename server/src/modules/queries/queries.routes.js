import { acceptReply } from './acceptance.service.js';
import { createQuery, deleteQuery, getQuery, updateQuery } from './queries.service.js';
import { findRelatedQueries, searchQueries } from './query-search.service.js';

export function createQueryRoutes({ pool }) {
  return {
    async listQueries({ query: params, user }, response) {
      response.json(await searchQueries(pool, { ...params, viewerId: user.id }));
    },

    async findRelatedQueries({ body, user }, response) {
      response.json({ items: await findRelatedQueries(pool, { ...body, viewerId: user.id }) });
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
