import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { findIdentifiers } from '../../src/text/identifiers/matcher.js';
import { IDENTIFIER_RULES } from '../../src/text/identifiers/rules.js';
import { ALLOWED_TEXTS } from './allowed-cases.js';
import { BLOCKED_TEXTS, WARNED_TEXTS } from './identifier-cases.js';

describe.each([
  ['blocked', BLOCKED_TEXTS],
  ['warned', WARNED_TEXTS],
])('findIdentifiers at level %s', (level, textsByKind) => {
  describe.each(Object.entries(textsByKind))('%s', (kind, texts) => {
    it.each(texts)('matches %j', (text) => {
      expect(findIdentifiers(text)).toMatchObject([{ kind, level }]);
    });

    it.each(texts)('quotes part of %j inside a sentence', (text) => {
      const [{ matchedText }] = findIdentifiers(`For context, ${text}`);

      expect(matchedText).toMatch(/\S/);
      expect(text).toContain(matchedText);
    });
  });
});

describe.each(Object.entries(ALLOWED_TEXTS))('findIdentifiers on %s', (_group, texts) => {
  it.each(texts)('returns no match for %j', (text) => {
    expect(findIdentifiers(text)).toEqual([]);
  });
});

describe('findIdentifiers', () => {
  it.each([
    ['Two patients: 1.4857773456 2.9434765919', ['4857773456', '9434765919']],
    [
      'Discussed with Mr Patel, our consultant. Mrs Hargreaves is on warfarin',
      ['Mr Patel', 'Mrs Hargreaves'],
    ],
    ['saw mrs hargreaves with Mr Patel', ['mrs hargreaves', 'Mr Patel']],
    ['cc Mr Patel Mrs Hargreaves', ['Mr Patel', 'Mrs Hargreaves']],
    ['Mr Patel agreed, and Mr Patel will call', ['Mr Patel']],
    [
      'Mrs Edith Hargreaves (485 777 3456) of ls1 4ap',
      ['485 777 3456', 'Mrs Edith Hargreaves', 'ls1 4ap'],
    ],
    [
      'https://example.com/?data=05%7Cjo.bloggs%40example.org%7C0 from Mr Patel',
      ['Mr Patel', 'jo.bloggs%40example.org'],
    ],
  ])('returns each distinct match in %j, blocked kinds first', (text, expectedTexts) => {
    expect(findIdentifiers(text).map(({ matchedText }) => matchedText)).toEqual(expectedTexts);
  });

  it.each([
    ['serial hCG 120 450 1200', 'separate_with_commas'],
    ['CK 250-900-4100', 'separate_with_commas'],
    ['NHS number 485 777 3456', undefined],
    ['4857773456', undefined],
  ])('gives %j the hint %s', (text, expectedHint) => {
    expect(findIdentifiers(text)[0].hint).toBe(expectedHint);
  });

  it('blocks any ten digits in the 3-3-4 shape, whatever the separators', () => {
    const nhsNumbers = fc.stringMatching(/^(\d{3}[ \u00a0\u2009\u200b\u2013-]?){2}\d{4}$/);

    const property = fc.property(nhsNumbers, (nhsNumber) => {
      expect(findIdentifiers(`Seen today, ${nhsNumber}, with a cough`)[0].kind).toBe('nhs_number');
    });

    fc.assert(property, { seed: 1 });
  });
});

describe.each(IDENTIFIER_RULES)('the $kind rule', ({ patterns }) => {
  it.each(Object.entries(patterns))('has no unbounded quantifier in %s', (_name, pattern) => {
    const operators = pattern.source.replaceAll(/\\./g, '').replaceAll(/\[[^\]]*\]/g, '');

    expect(operators).not.toMatch(/[*+]|,\}/);
  });

  it.each(Object.entries(patterns))(
    'runs %s itself, not a copy that V8 would compile again',
    (_name, pattern) => {
      const execSpy = vi.spyOn(pattern, 'exec');
      onTestFinished(() => execSpy.mockRestore());

      findIdentifiers('Seen today with a cough');

      expect(execSpy.mock.contexts).toContain(pattern);
    },
  );
});
