import { listAuditEvents } from './audit.repository.js';

export function createAuditRoutes({ pool }) {
  return {
    async listAuditEvents({ query: params }, response) {
      response.json(await listAuditEvents(pool, params));
    },
  };
}
