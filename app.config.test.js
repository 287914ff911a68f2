import createAppConfig from './app.config';
import appJson from './app.json';

const REQUIRED_ENVIRONMENT = {
  API_URL: 'https://api.example.org',
  OPERATOR_CONTACT_EMAIL: 'support@example.org',
  PRIVACY_NOTICE_URL: 'https://example.org/privacy',
};

function buildConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig({ config: appJson.expo });
}

function buildProductionConfig(overrides) {
  return buildConfig({ ...REQUIRED_ENVIRONMENT, ...overrides });
}

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(REQUIRED_ENVIRONMENT))('a production build requires %s', (name) => {
  expect(() => buildProductionConfig({ [name]: undefined })).toThrow(`${name} must be`);
});

test.each([
  ['API_URL', ''],
  ['API_URL', 'api.example.org'],
  ['API_URL', 'http://api.example.org'],
  ['SENTRY_DSN', 'http://example.org'],
  ['PRIVACY_NOTICE_URL', 'http://example.org'],
  ['OPERATOR_CONTACT_EMAIL', 'support'],
  ['OPERATOR_CONTACT_EMAIL', 'mailto:support@example.org'],
  ['BUILD_NUMBER', '0'],
  ['BUILD_NUMBER', '1.2'],
  ['BUILD_NUMBER', '202701081200'],
])('a production build rejects %s=%s', (name, value) => {
  expect(() => buildProductionConfig({ [name]: value })).toThrow(`${name} must be`);
});

test('API_URL is trimmed of spaces and a trailing slash', () => {
  const { extra } = buildProductionConfig({ API_URL: ' https://example.org/api/ ' });

  expect(extra.apiUrl).toBe('https://example.org/api');
});

test('BUILD_NUMBER sets the build number of both platforms', () => {
  expect(buildProductionConfig({ BUILD_NUMBER: '42' })).toMatchObject({
    ios: { buildNumber: '42' },
    android: { versionCode: 42 },
  });
});

test('without SENTRY_PROJECT, the build has no source map upload', () => {
  expect(buildProductionConfig().plugins).toEqual(appJson.expo.plugins);
});

test('a development build requires no variable', () => {
  expect(buildConfig({ APP_VARIANT: 'development' }).extra).toEqual({ operator: {} });
});
