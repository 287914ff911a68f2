import createAppConfig from './app.config';
import appJson from './app.json';

function buildExtra(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig({ config: appJson.expo }).extra;
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'api.example.org', 'http://api.example.org'])(
  'a production build refuses API_URL=%s',
  (apiUrl) => {
    expect(() => buildExtra({ API_URL: apiUrl })).toThrow('API_URL must be an https URL');
  },
);

test('API_URL loses its surrounding spaces and trailing slash', () => {
  expect(buildExtra({ API_URL: ' https://example.org/api/ ' })).toMatchObject({
    apiUrl: 'https://example.org/api',
  });
});

test('a development build needs no API_URL', () => {
  expect(buildExtra({ APP_VARIANT: 'development' }).apiUrl).toBeUndefined();
});

test.each(['SENTRY_DSN', 'PRIVACY_NOTICE_URL'])('%s must be https when it is set', (name) => {
  const environment = { API_URL: 'https://example.org', [name]: 'http://example.org' };

  expect(() => buildExtra(environment)).toThrow(`${name} must be an https URL`);
});
