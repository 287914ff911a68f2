import { getForumStatistics } from './statistics.repository.js';
import { getModerationSummary } from './summary.repository.js';

export function createSummaryRoutes({ pool }) {
  return {
    async getModerationSummary(_request, response) {
      response.json(await getModerationSummary(pool));
    },

    async getForumStatistics(_request, response) {
      response.json(await getForumStatistics(pool));
    },
  };
}
