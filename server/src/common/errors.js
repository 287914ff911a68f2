const STATUS_BY_CODE = {
  validation_failed: 400,
  invalid_one_time_code: 400,
  range_too_large: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  not_verified: 403,
  forbidden: 403,
  self_acceptance_forbidden: 403,
  not_found: 404,
  duplicate_email: 409,
  duplicate_registration_number: 409,
  duplicate_category_name: 409,
  category_in_use: 409,
  query_not_open: 409,
  query_not_deletable: 409,
  user_status_conflict: 409,
  version_conflict: 409,
  id_conflict: 409,
  payload_too_large: 413,
  patient_identifier: 422,
  possible_patient_identifier: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_not_configured: 503,
};

/** An error that is sent to the client. `message` must not quote members' text or secrets. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, message, { fields, retryAfterSeconds } = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Removed and hidden content gets the same error as content that never existed. */
export function assertFound(row, idName, id) {
  if (!row) {
    throw new ApiError('not_found', `${idName} ${id} does not exist`);
  }
}

export function createFieldError({ name, rule, message }) {
  return new ApiError('validation_failed', `${name} ${message}`, {
    fields: [{ name, rule, message }],
  });
}

/** A failure that the operator can correct. It is printed as one message, without a stack. */
export class OperatorError extends Error {
  name = 'OperatorError';
}
