import { createAuthRoutes } from './modules/auth/auth.routes.js';
import { createHealthRoutes } from './modules/health/health.routes.js';
import { createQueryRoutes } from './modules/queries/queries.routes.js';
import { createReplyRoutes } from './modules/replies/replies.routes.js';

/** Returns the request handlers, keyed by the operationId in openapi.yaml. */
export function createRoutes(dependencies) {
  return {
    ...createAuthRoutes(dependencies),
    ...createHealthRoutes(dependencies),
    ...createQueryRoutes(dependencies),
    ...createReplyRoutes(dependencies),
  };
}
