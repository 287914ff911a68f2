/** Sample values of the variables that app.config.js requires in a production build. */
export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'production',
  API_URL: 'https://api.example.org',
  OPERATOR_CONTACT_EMAIL: 'support@example.org',
  PRIVACY_NOTICE_URL: 'https://example.org/privacy',
};

export function reportResult(isPassing, message) {
  console.log(`${isPassing ? 'ok  ' : 'FAIL'} ${message}`);
  if (!isPassing) {
    process.exitCode = 1;
  }
}
