import { LIMITS } from '../api/generated/constraints';
import { normalizeCode, validateText } from './validation';

describe.each([
  ['QueryTitle', 10, 150],
  ['QueryBody', 30, 5000],
  ['ReplyBody', 10, 3000],
  ['HubItemSummary', 1, 2000],
])('%s takes %i to %i characters', (limitName, minLength, maxLength) => {
  const isValidLength = (length) =>
    validateText(` ${'💊'.repeat(length)}\n`, { limits: LIMITS[limitName] }) === undefined;

  test('both limits are inclusive, in code points after trimming', () => {
    const lengths = [minLength - 1, minLength, maxLength, maxLength + 1];

    expect(lengths.filter(isValidLength)).toEqual([minLength, maxLength]);
  });
});

test('a blank optional field skips its pattern', () => {
  const rules = { limits: LIMITS.HubItemUrl, isOptional: true, patternMessage: 'Use https' };

  expect(validateText('  ', rules)).toBeUndefined();
});

test.each([
  ['01-12345', '0112345'],
  ['12a 3456e', '12A3456E'],
  ['\u202APH\u2013123\u00A0456\u200B', 'PH123456'],
])('the registration number %j is normalized to %s', (inputText, expectedNumber) => {
  expect(normalizeCode(inputText)).toBe(expectedNumber);
});
