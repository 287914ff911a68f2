import { ApiError } from '../common/errors.js';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../db/errors.js';
import { createBodySizeError } from './body-parser.js';

const MAX_FIELD_ERROR_COUNT = 20;

// `path` is a JSON pointer such as /body/pushEnabled/replies.
function convertFieldError({ path, message, errorCode }) {
  const [, location, ...segments] = path.split('/');
  return { name: segments.join('.') || location, rule: errorCode?.split('.')[0], message };
}

/** Converts a 4xx error from Express, the JSON parser or the OpenAPI validator. */
function convertRequestError(error) {
  if (error.type === 'entity.too.large') {
    return createBodySizeError();
  }
  // The parser's own message quotes the body.
  if (error.type === 'entity.parse.failed') {
    return new ApiError('validation_failed', 'request body is not a valid JSON object');
  }
  if (error.status === 415) {
    return new ApiError('validation_failed', 'request body must be application/json in UTF-8');
  }
  if (!error.errors) {
    return new ApiError('validation_failed', 'request URL or body has an invalid encoding');
  }

  const fields = error.errors.slice(0, MAX_FIELD_ERROR_COUNT).map(convertFieldError);
  const message = fields.map((field) => `${field.name} ${field.message}`).join('; ');
  return new ApiError('validation_failed', message, { fields });
}

export function convertError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status >= 400 && error.status < 500) {
    return convertRequestError(error);
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', 'a referenced row was deleted by a concurrent request');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'the database is unavailable');
  }
  return new ApiError('internal_error', 'internal server error');
}

export function handleUnknownRoute(request) {
  throw new ApiError('not_found', `no ${request.method} route matches the request path`);
}

export function createErrorHandler(logger) {
  return function handleError(error, request, response, _next) {
    const { status, code, message, fields, retryAfterSeconds } = convertError(error);
    const isClientDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (status >= 500 && !isClientDisconnect) {
      logger.error({ error, route: request.route?.path }, message);
    }
    // Closing the connection tells the client that a streamed response is incomplete.
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds) {
      response.setHeader('Retry-After', retryAfterSeconds);
    }
    response.status(status).json({ code, message, fields });
  };
}
