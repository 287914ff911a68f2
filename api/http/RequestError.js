/** Replaces an axios error, whose `config` holds the token and the request body. */
export class RequestError extends Error {
  name = 'RequestError';

  /** @param {import('axios').AxiosResponse} [response] Absent for a network failure or timeout. */
  constructor(response) {
    const code = response ? (response.data?.code ?? 'internal_error') : 'network_error';
    super(`request failed with code ${code}`);
    this.code = code;
    /** @type {import('./generated/schema').components['schemas']['FieldError'][]} */
    this.fields = response?.data?.fields ?? [];
    this.isRetryable = !response || (response.status >= 500 && code !== 'mail_not_configured');
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || undefined;
  }
}

/** A `catch` handler for a background request that a later one repeats. */
export function ignoreRequestError(error) {
  if (!(error instanceof RequestError)) {
    throw error;
  }
}

/** Returns a `catch` handler that returns null for an error with `code`, and rethrows any other. */
export function ignoreErrorCode(code) {
  return (error) => {
    if (error.code !== code) {
      throw error;
    }
    return null;
  };
}

export const ignoreNotFound = ignoreErrorCode('not_found');

export function hasFieldRule({ fields = [] }, rule) {
  return fields.some((field) => field.rule === rule);
}
