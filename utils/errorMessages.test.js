import { getErrorMessage } from './errorMessages';

test.each([
  [undefined, 'a minute'],
  [1, 'a minute'],
  [61, '2 minutes'],
  [900, '15 minutes'],
  [80_000, '23 hours'],
])('a 429 with Retry-After %s says to wait %s', (retryAfterSeconds, expectedWait) => {
  expect(getErrorMessage({ code: 'rate_limited', retryAfterSeconds })).toContain(
    `Try again in ${expectedWait}.`,
  );
});

test('a code from a newer server gets the general message', () => {
  expect(getErrorMessage({ code: 'unknown_code' })).toMatch(/^Something went wrong at our end/);
});
