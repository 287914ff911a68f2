function readHttpsUrl(variableName, { isRequired }) {
  const value = process.env[variableName]?.trim();
  if (!value && !isRequired) {
    return undefined;
  }
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`${variableName} must be an https URL, such as https://conferwell.example.org`);
  }
  return new URL(value).href;
}

module.exports = function createAppConfig({ config }) {
  // A development build loads dev/ from Metro, which finds the API by itself.
  const isProduction = process.env.APP_VARIANT !== 'development';

  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    extra: {
      apiUrl: readHttpsUrl('API_URL', { isRequired: isProduction })?.replace(/\/$/, ''),
      sentryDsn: readHttpsUrl('SENTRY_DSN', { isRequired: false }),
      operator: {
        name: process.env.OPERATOR_NAME,
        contactEmail: process.env.OPERATOR_CONTACT_EMAIL,
        privacyNoticeUrl: readHttpsUrl('PRIVACY_NOTICE_URL', { isRequired: false }),
      },
    },
  };
};
