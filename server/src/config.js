import { cleanEnv, EnvError, EnvMissingError, makeValidator, port, str } from 'envalid';
import { OperatorError } from './errors.js';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'];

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

const trustProxySetting = makeValidator((value) => {
  const isBooleanOrHopCount = /^(true|false|\d)$/.test(value);
  return isBooleanOrHopCount ? JSON.parse(value) : value;
});

function reportErrors({ errors }) {
  const messages = Object.entries(errors).map(([name, error]) =>
    error instanceof EnvMissingError ? `${name} is required` : `${name}: ${error.message}`,
  );
  if (messages.length > 0) {
    throw new OperatorError(`Invalid configuration. ${messages.join('; ')}`);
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
      WRITE_RATE_LIMIT_PER_MINUTE: positiveInteger({ default: 60 }),
      AUTH_RATE_LIMIT_PER_MINUTE: positiveInteger({ default: 120 }),
      PUSH_GATEWAY_URL: httpUrl({ default: undefined }),
      SMTP_URL: smtpUrl({ default: undefined }),
      MAIL_FROM: str({ default: undefined, requiredWhen: ({ SMTP_URL }) => Boolean(SMTP_URL) }),
    },
    { reporter: reportErrors },
  );

  return {
    isProduction: variables.NODE_ENV === 'production',
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    logLevel: variables.LOG_LEVEL,
    trustProxy: variables.TRUST_PROXY,
    writeRateLimitPerMinute: variables.WRITE_RATE_LIMIT_PER_MINUTE,
    authRateLimitPerMinute: variables.AUTH_RATE_LIMIT_PER_MINUTE,
    pushGatewayUrl: variables.PUSH_GATEWAY_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
  };
}
