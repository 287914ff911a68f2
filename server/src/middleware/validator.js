import OpenApiValidator from 'express-openapi-validator';
import { apiSpec } from '../common/openapi.js';

export function createValidator({ validateResponses = false } = {}) {
  return OpenApiValidator.middleware({
    // The validator mutates the document that it receives.
    apiSpec: structuredClone(apiSpec),
    validateRequests: { allErrors: true },
    validateResponses,
    validateSecurity: false,
    fileUploader: false,
  });
}
