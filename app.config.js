const EMAIL_PATTERN = /^[^\s@:]+@[^\s@]+\.[^\s@]+$/;
const MAX_ANDROID_VERSION_CODE = 2_100_000_000;

const HTTPS_URL_FORMAT = {
  description: 'an https URL, such as https://conferwell.example.org',
  parseValue: (value) =>
    URL.canParse(value) && new URL(value).protocol === 'https:' && new URL(value).href,
};
const EMAIL_FORMAT = {
  description: 'an email address, such as support@example.org',
  parseValue: (value) => EMAIL_PATTERN.test(value) && value,
};
const BUILD_NUMBER_FORMAT = {
  description: `an integer from 1 to ${MAX_ANDROID_VERSION_CODE}`,
  parseValue: (value) =>
    /^\d+$/.test(value) && Number(value) <= MAX_ANDROID_VERSION_CODE && Number(value),
};

/** `format.parseValue` returns a falsy value for invalid input. An empty variable is unset. */
function readVariable(variableName, format, { isRequired = false } = {}) {
  const value = process.env[variableName]?.trim() ?? '';
  if (!value && !isRequired) {
    return undefined;
  }
  const parsedValue = format.parseValue(value);
  if (!parsedValue) {
    throw new Error(`${variableName} must be ${format.description}`);
  }
  return parsedValue;
}

/** Sentry's plugin makes a release build upload its source maps, with SENTRY_AUTH_TOKEN. */
function listSentryPlugins() {
  const options = {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
    url: process.env.SENTRY_URL || undefined,
  };
  return options.project ? [['@sentry/react-native/expo', options]] : [];
}

module.exports = function createAppConfig({ config }) {
  // A development build loads dev/index.js, which supplies its own apiUrl and operator.
  const isRequired = process.env.APP_VARIANT !== 'development';
  const buildNumber = readVariable('BUILD_NUMBER', BUILD_NUMBER_FORMAT) ?? 1;

  return {
    ...config,
    ios: { ...config.ios, buildNumber: String(buildNumber) },
    android: {
      ...config.android,
      versionCode: buildNumber,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    },
    plugins: [...config.plugins, ...listSentryPlugins()],
    extra: {
      apiUrl: readVariable('API_URL', HTTPS_URL_FORMAT, { isRequired })?.replace(/\/$/, ''),
      sentryDsn: readVariable('SENTRY_DSN', HTTPS_URL_FORMAT),
      operator: {
        name: process.env.OPERATOR_NAME?.trim() || undefined,
        contactEmail: readVariable('OPERATOR_CONTACT_EMAIL', EMAIL_FORMAT, { isRequired }),
        privacyNoticeUrl: readVariable('PRIVACY_NOTICE_URL', HTTPS_URL_FORMAT, { isRequired }),
      },
    },
  };
};
