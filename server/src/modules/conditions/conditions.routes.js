import { searchConditions } from './conditions.service.js';

export function createConditionRoutes() {
  return {
    searchConditions(request, response) {
      response.json({ items: searchConditions(request.query.q ?? '') });
    },
  };
}
