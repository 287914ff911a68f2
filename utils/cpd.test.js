import { convertToHours, formatDuration, formatRange, isThreeYearRange, resolveRange } from './cpd';

test.each([
  ['oneYear', { from: '2026-01-09', to: '2027-01-08' }],
  ['threeYears', { from: '2024-01-09', to: '2027-01-08' }],
  ['all', {}],
])('resolveRange ends the period %s on the local date', (period, expected) => {
  expect(resolveRange({ period }, new Date(2027, 0, 8, 23, 59))).toEqual(expected);
});

test.each([
  ['2027-03-30', false],
  ['2027-03-31', true],
  ['2027-04-01', true],
  ['2027-04-02', false],
])('isThreeYearRange from 2024-04-01 to %s is %s', (to, expected) => {
  expect(isThreeYearRange({ from: '2024-04-01', to })).toBe(expected);
});

test.each([28, 29])('the period threeYears is a three-year range on %i February 2028', (day) => {
  expect(isThreeYearRange(resolveRange({ period: 'threeYears' }, new Date(2028, 1, day)))).toBe(
    true,
  );
});

test('formatRange shows both calendar dates', () => {
  expect(formatRange({ from: '2024-04-01', to: '2027-03-31' })).toBe('1 Apr 2024 to 31 Mar 2027');
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [1265, '21 h 05'],
])('formatDuration(%i) is %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test('convertToHours rounds one minute under 35 hours down', () => {
  expect(convertToHours(35 * 60 - 1)).toBe(34.9);
});
