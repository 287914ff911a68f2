import { describe, expect, it } from 'vitest';
import { findDisplayFaults } from '../../src/text/identifiers/display-faults.js';

describe('findDisplayFaults', () => {
  it.each([
    ['25 \uF06Dg', '25 □g'],
    ['\uF0B3 6.0', '□ 6.0'],
    ['2\uF0B75 mg', '2□5 mg'],
    ['25 \uFFFDg', '25 □g'],
    ['eGFR \u0002 30', 'eGFR □ 30'],
    [
      'She was started on levothyroxine at 25 \uF06Dg daily before breakfast',
      'at 25 □g daily before',
    ],
  ])('locates the lost symbol in %j', (text, excerpt) => {
    expect(findDisplayFaults(text)).toEqual([{ rule: 'lostSymbol', excerpt }]);
  });

  it.each([
    ['give \u202E52\u202C mg', 'give 52 mg'],
    ['\u202Egive 52 mg', 'give 52 mg'],
    ['give \u20675 - 10\u2069 mg', 'give 5 - 10 mg'],
  ])('locates the reversed digits in %j', (text, excerpt) => {
    expect(findDisplayFaults(text)).toEqual([{ rule: 'reversedDigits', excerpt }]);
  });

  it('returns every fault', () => {
    const text = 'Give 25 \uF06Dg each morning, and stop when potassium is \uF0B3 6.0';

    expect(findDisplayFaults(text)).toHaveLength(2);
  });

  it.each([
    '25 µg or 25 μg if K ≥ 6.0 ± 0.2 at 37 °C 👩‍⚕️',
    '\uF0B7\tStop ramipril\n  \uF0A7 Repeat in 2 weeks',
    'extension \u202D4321\u202C',
    'the label reads \u202Bجرعة 5 - 10\u202C',
    '\u202E\u202C52 mg',
  ])('returns no fault for %j', (text) => {
    expect(findDisplayFaults(text)).toEqual([]);
  });
});
