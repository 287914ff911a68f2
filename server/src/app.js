import express from 'express';
import helmet from 'helmet';
import { operations } from './common/openapi.js';
import { createAccessControl, createAccessRecheck } from './middleware/access-control.js';
import { createErrorHandler, handleUnknownRoute } from './middleware/error-handler.js';
import { normalizeInput, parseQueryString } from './middleware/input-normalization.js';
import { createRateLimit } from './middleware/rate-limit.js';
import { createRequestLogger } from './middleware/request-logger.js';
import { createValidator } from './middleware/validator.js';
import { createRoutes } from './routes.js';

const MAX_BODY_BYTES = 64 * 1024;

// Keeps clinical text out of proxies and out of the phone's HTTP cache, which sign-out cannot erase.
function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function createApiRouter(dependencies) {
  const router = express.Router({ caseSensitive: true });
  const handlers = createRoutes(dependencies);
  const parseJson = express.json({ limit: MAX_BODY_BYTES });
  const validator = createValidator(dependencies);

  for (const { method, path, access, operationId } of operations) {
    router[method](
      path.replaceAll(/{(\w+)}/g, ':$1'),
      createAccessControl(dependencies.pool, access),
      createRateLimit(dependencies, { method, access, operationId }),
      parseJson,
      createAccessRecheck(dependencies.pool, access),
      normalizeInput,
      validator,
      handlers[operationId],
    );
  }
  return router;
}

export function createApp({ middleware = [], ...dependencies }) {
  const app = express();
  app.set('trust proxy', dependencies.config.trustProxy);
  app.set('etag', false);
  app.set('query parser', parseQueryString);
  app.use(createRequestLogger(dependencies.logger), helmet(), disableCaching, ...middleware);
  app.use(createApiRouter(dependencies));
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
