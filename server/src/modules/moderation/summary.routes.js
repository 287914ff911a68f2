import { getModerationSummary } from './summary.repository.js';

export function createSummaryRoutes({ pool }) {
  return {
    async getModerationSummary(_request, response) {
      response.json(await getModerationSummary(pool));
    },
  };
}
