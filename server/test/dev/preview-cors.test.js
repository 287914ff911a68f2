import { expect, it } from 'vitest';
import { allowPreviewOrigin } from '../../dev/preview-cors.js';
import { requestAnonymously, setUpTestServer } from '../support/server.js';

setUpTestServer({ middleware: [allowPreviewOrigin] });

function requestPreflight(origin) {
  return requestAnonymously().options('/me').set({
    Origin: origin,
    'Access-Control-Request-Method': 'PATCH',
    'Access-Control-Request-Headers': 'authorization',
  });
}

it.each(['http://localhost:8081', 'http://127.0.0.1:19006', 'http://localhost'])(
  'returns a cacheable preflight response to %s',
  async (origin) => {
    const response = await requestPreflight(origin);

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-allow-headers': 'authorization',
      'access-control-max-age': '7200',
    });
  },
);

it.each(['https://example.org', 'http://localhost.example.org', 'null'])(
  'does not allow the origin %s',
  async (origin) => {
    const response = await requestPreflight(origin);

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  },
);

it('exposes Retry-After', async () => {
  const response = await requestAnonymously().get('/me').set('Origin', 'http://localhost:8081');

  expect(response.headers['access-control-expose-headers']).toBe('Retry-After');
});
