import { RequestError } from './RequestError';

test('a request without a response is retryable', () => {
  expect(new RequestError().isRetryable).toBe(true);
});

test.each([
  [500, 'internal_error', true],
  [503, 'mail_not_configured', false],
  [404, 'not_found', false],
])('status %i with code %s has isRetryable %s', (status, code, expected) => {
  expect(new RequestError({ status, data: { code }, headers: {} }).isRetryable).toBe(expected);
});
