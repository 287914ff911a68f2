import { formatAge, formatDateTime, formatLongAge, isOldAdvice } from './dates';

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-06-15T12:00') }));

test.each([
  ['2027-06-15T12:05', 'Just now'],
  ['2027-06-15T11:59:01', 'Just now'],
  ['2027-06-15T11:01', '59m'],
  ['2027-06-15T11:00', '1h'],
  ['2027-06-14T12:00', '1d'],
  ['2027-06-08T12:01', '6d'],
  ['2027-06-08T12:00', '8 Jun'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('the age of %s is "%s"', (timestamp, expectedAge) => {
  expect(formatAge(timestamp)).toBe(expectedAge);
});

test('a post is never in the future on a phone whose clock is slow', () => {
  expect(formatLongAge('2027-06-15T12:05')).toBe('Just now');
});

test.each([
  ['2027-06-15T09:05', '09:05'],
  ['2027-06-14T21:30', '14 Jun 2027, 21:30'],
])('the time %s is shown as "%s"', (timestamp, expectedText) => {
  expect(formatDateTime(timestamp)).toBe(expectedText);
});

test('advice is old from two years after it was accepted', () => {
  expect(isOldAdvice('2025-06-16T12:00')).toBe(false);
  expect(isOldAdvice('2025-06-14T12:00')).toBe(true);
});
