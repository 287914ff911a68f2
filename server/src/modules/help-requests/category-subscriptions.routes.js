import { listSubscribedCategoryIds } from './category-subscriptions.repository.js';
import { replaceCategorySubscriptions } from './category-subscriptions.service.js';

export function createCategorySubscriptionRoutes({ pool }) {
  return {
    async getCategorySubscriptions({ user }, response) {
      response.json({ categoryIds: await listSubscribedCategoryIds(pool, user.id) });
    },

    async replaceCategorySubscriptions({ body, user }, response) {
      const categoryIds = await replaceCategorySubscriptions(pool, { ...body, userId: user.id });
      response.json({ categoryIds });
    },
  };
}
