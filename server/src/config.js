import { cleanEnv, EnvError, EnvMissingError, makeValidator, str } from 'envalid';
import express from 'express';
import { OperatorError } from './common/errors.js';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'];
const MAX_PORT = 65_535;
// Loopback, a Unix socket directory, or no host, for which pg uses localhost.
const LOCAL_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[?::1]?|(\/|%2F).*|)$/i;

const positiveInteger = makeValidator((value) => {
  if (!/^[1-9]\d*$/.test(value)) {
    throw new EnvError('must be a positive integer');
  }
  return Number(value);
});

// The message omits the value, because a URL can hold a password.
function createUrlValidator(protocols) {
  return makeValidator((value) => {
    if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol)) {
      throw new EnvError(`must be a URL that starts with ${protocols.join('// or ')}//`);
    }
    return value;
  });
}

const postgresUrl = createUrlValidator(['postgres:', 'postgresql:']);
const httpUrl = createUrlValidator(['http:', 'https:']);
const smtpUrl = createUrlValidator(['smtp:', 'smtps:']);

// Unlike envalid's own validator, this accepts 0, for which the system chooses a free port.
const port = makeValidator((value) => {
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT) {
    throw new EnvError(`must be an integer from 0 to ${MAX_PORT}`);
  }
  return Number(value);
});

const trustProxySetting = makeValidator((value) => {
  const isBooleanOrHopCount = /^\s*(true|false|0|[1-9]\d*)\s*$/i.test(value);
  if (isBooleanOrHopCount) {
    return JSON.parse(value.toLowerCase());
  }
  try {
    express().set('trust proxy', value);
  } catch {
    throw new EnvError(
      `must be true, false, a hop count, or comma-separated IP addresses and subnets, not "${value}"`,
    );
  }
  return value;
});

function reportErrors({ errors }) {
  const messages = Object.entries(errors).map(([name, error]) =>
    error instanceof EnvMissingError ? `${name} is required` : `${name}: ${error.message}`,
  );
  if (messages.length > 0) {
    throw new OperatorError(`Invalid configuration. ${messages.join('; ')}`);
  }
}

// Without sslmode, pg sends the password and every row in plain text.
function assertSslModeStated(databaseUrl) {
  const { hostname, searchParams } = new URL(databaseUrl);
  const isLocal = LOCAL_HOST_PATTERN.test(searchParams.get('host') || hostname);
  if (!isLocal && !searchParams.get('sslmode')) {
    throw new OperatorError(
      'Invalid configuration. DATABASE_URL: with NODE_ENV=production, a remote host needs ' +
        'sslmode=verify-full, or sslmode=disable to connect without TLS',
    );
  }
}

export function loadConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const variables = cleanEnv(
    Object.fromEntries(nonEmptyEntries),
    {
      NODE_ENV: str({ default: undefined }),
      DATABASE_URL: postgresUrl(),
      PORT: port({ default: 3000 }),
      HOST: str({ default: undefined }),
      LOG_LEVEL: str({ choices: LOG_LEVELS, default: 'info' }),
      TRUST_PROXY: trustProxySetting({ default: false }),
      READ_RATE_LIMIT_PER_MINUTE: positiveInteger({ default: 6_000 }),
      MAX_CONCURRENT_REQUESTS_PER_USER: positiveInteger({ default: 64 }),
      WRITE_RATE_LIMIT_PER_MINUTE: positiveInteger({ default: 60 }),
      AUTH_RATE_LIMIT_PER_MINUTE: positiveInteger({ default: 120 }),
      PUSH_GATEWAY_URL: httpUrl({ default: undefined }),
      PUSH_IOS_TOPIC: str({ default: 'uk.conferwell.app' }),
      SMTP_URL: smtpUrl({ default: undefined }),
      MAIL_FROM: str({ default: undefined, requiredWhen: ({ SMTP_URL }) => Boolean(SMTP_URL) }),
    },
    { reporter: reportErrors },
  );

  const isProduction = variables.NODE_ENV === 'production';
  if (isProduction) {
    assertSslModeStated(variables.DATABASE_URL);
  }

  return {
    isProduction,
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    logLevel: variables.LOG_LEVEL,
    trustProxy: variables.TRUST_PROXY,
    readRateLimitPerMinute: variables.READ_RATE_LIMIT_PER_MINUTE,
    maxConcurrentRequestsPerUser: variables.MAX_CONCURRENT_REQUESTS_PER_USER,
    writeRateLimitPerMinute: variables.WRITE_RATE_LIMIT_PER_MINUTE,
    authRateLimitPerMinute: variables.AUTH_RATE_LIMIT_PER_MINUTE,
    pushGatewayUrl: variables.PUSH_GATEWAY_URL,
    pushIosTopic: variables.PUSH_IOS_TOPIC,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
  };
}
