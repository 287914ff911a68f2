import { listSubscribedCategoryIds } from '../help-requests/category-subscriptions.repository.js';
import { acceptReply } from './acceptance.service.js';
import {
  createQuery,
  deleteQuery,
  getQuery,
  markQueryRead,
  updateQuery,
} from './queries.service.js';
import { findRelatedQueries, searchQueries } from './query-search.service.js';

export function createQueryRoutes({ pool, getCurrentTime = () => new Date() }) {
  return {
    async listQueries({ query: params, user }, response) {
      const categoryIds = params.subscribedCategories
        ? await listSubscribedCategoryIds(pool, user.id)
        : undefined;
      response.json(await searchQueries(pool, { ...params, categoryIds, viewerId: user.id }));
    },

    async findRelatedQueries({ body, user }, response) {
      response.json({ items: await findRelatedQueries(pool, { ...body, viewerId: user.id }) });
    },

    async createQuery({ body, user }, response) {
      const { query, isCreated } = await createQuery(pool, {
        authorId: user.id,
        input: body,
        now: getCurrentTime(),
      });
      response.status(isCreated ? 201 : 200).json(query);
    },

    async getQuery({ params, user }, response) {
      response.json(await getQuery(pool, { queryId: params.id, viewerId: user.id }));
    },

    async markQueryRead({ params, body, user }, response) {
      response.json(await markQueryRead(pool, { ...body, queryId: params.id, userId: user.id }));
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
