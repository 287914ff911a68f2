const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';

// SQLSTATE: connection exception, insufficient resources, operator intervention (which includes
// statement timeout), idle transaction timeout, read-only transaction, and a database that is not
// accepting connections.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08...|53...|57...|25P03|25006|55000)$/;
// pg reports its own connection failures and timeouts with a message and no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* not queryable)/;
// A standby reports this for rate_limits, with the general SQLSTATE feature_not_supported.
const STANDBY_MESSAGE = 'cannot access temporary or unlogged relations during recovery';
const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

export function isDeadlock(error) {
  return error.code === DEADLOCK_DETECTED;
}

export function isForeignKeyViolation(error) {
  return error.code === FOREIGN_KEY_VIOLATION;
}

export function isDatabaseUnavailable(error) {
  return (
    NETWORK_ERROR_CODES.has(error.code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(error.code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message) ||
    error.message === STANDBY_MESSAGE
  );
}
