import { deleteSubscription } from './subscriptions.repository.js';
import { createSubscription } from './subscriptions.service.js';

export function createSubscriptionRoutes({ pool }) {
  return {
    async createSubscription({ params, user }, response) {
      await createSubscription(pool, { queryId: params.id, userId: user.id });
      response.status(204).end();
    },

    async deleteSubscription({ params, user }, response) {
      await deleteSubscription(pool, { queryId: params.id, userId: user.id });
      response.status(204).end();
    },
  };
}
