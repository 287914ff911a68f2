import pino from 'pino';

// An error's message and properties can quote row values or request text, so only these are logged.
function serializeError(error) {
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code: error.code ?? error.cause?.code,
    constraint: error.constraint,
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

/** Log an error under the key `error`, so that it is serialized without its message. */
export function createLogger({ logLevel }, destination) {
  return pino({ level: logLevel, serializers: { error: serializeError } }, destination);
}
