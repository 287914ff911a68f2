import { getModerationSummary } from './moderation.repository.js';

export function createModerationRoutes({ pool }) {
  return {
    async getModerationSummary(_request, response) {
      response.json(await getModerationSummary(pool));
    },
  };
}
