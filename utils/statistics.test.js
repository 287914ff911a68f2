import { formatPercentage, formatWait } from './statistics';

test.each([
  [5, '1 min'],
  [48 * 60, '48 min'],
  [5 * 3600, '5 h'],
  [72 * 3600, '3 days'],
])('formatWait formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatWait(seconds)).toBe(expectedText);
});

test.each([
  [59, 64, '92%'],
  [999, 1000, '99%'],
  [3, 3, '100%'],
])('formatPercentage formats %i of %i as %s', (count, totalCount, expectedText) => {
  expect(formatPercentage(count, totalCount)).toBe(expectedText);
});
