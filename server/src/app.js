import express from 'express';
import helmet from 'helmet';
import { operations } from './common/openapi.js';
import { createAccessControl, createAccessRecheck } from './middleware/access-control.js';
import { createBodyParser } from './middleware/body-parser.js';
import { createConcurrencyLimit } from './middleware/concurrency-limit.js';
import { createErrorHandler, handleUnknownRoute } from './middleware/error-handler.js';
import { normalizeInput, parseQueryString } from './middleware/input-normalization.js';
import { createRateLimit, createRejectionDelay } from './middleware/rate-limit.js';
import { createCostClassifier } from './middleware/request-cost.js';
import { createRequestLogger } from './middleware/request-logger.js';
import { limitSignIns } from './middleware/sign-in-limit.js';
import { createValidator } from './middleware/validator.js';
import { createRoutes } from './routes.js';

// Keeps clinical text out of proxies and out of the phone's HTTP cache, which sign-out cannot erase.
function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function createApiRouter({ validator = createValidator(), ...dependencies }) {
  const router = express.Router({ caseSensitive: true });
  const handlers = createRoutes(dependencies);
  const rateLimit = createRateLimit(dependencies);
  const bodyParser = createBodyParser();
  const limitConcurrency = createConcurrencyLimit(dependencies);

  for (const operation of operations) {
    const { method, path, access, operationId } = operation;
    const handler = handlers[operationId];
    router[method](
      path.replaceAll(/{(\w+)}/g, ':$1'),
      createAccessControl(dependencies.pool, access),
      createCostClassifier(operation),
      rateLimit,
      bodyParser,
      createAccessRecheck(dependencies.pool, access),
      normalizeInput,
      validator,
      operation['x-cost'] === 'sign_in'
        ? limitSignIns(handler, dependencies)
        : limitConcurrency(handler),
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
  app.use(createRejectionDelay(dependencies), createErrorHandler(dependencies.logger));
  return app;
}
