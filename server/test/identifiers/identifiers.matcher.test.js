import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findIdentifiers } from '../../src/text/identifiers/matcher.js';
import { IDENTIFIER_RULES } from '../../src/text/identifiers/rules.js';
import { ALLOWED_TEXTS, BLOCKED_TEXTS, WARNED_TEXTS } from './identifier-cases.js';

describe.each([
  ['blocked', BLOCKED_TEXTS],
  ['warned', WARNED_TEXTS],
])('findIdentifiers at level %s', (level, textsByKind) => {
  describe.each(Object.entries(textsByKind))('%s', (kind, texts) => {
    it.each(texts)('matches %j', (text) => {
      expect(findIdentifiers(text)).toMatchObject([{ kind, level }]);
    });
  });
});

describe.each(Object.entries(ALLOWED_TEXTS))('findIdentifiers on %s', (_group, texts) => {
  it.each(texts)('returns no match for %j', (text) => {
    expect(findIdentifiers(text)).toEqual([]);
  });
});

describe('findIdentifiers', () => {
  it('returns one match for each rule, blocked kinds first', () => {
    const text = 'Mrs Edith Hargreaves (485 777 3456) and Mr Jones (485 777 3457) of ls1 4ap';

    expect(findIdentifiers(text)).toEqual([
      { kind: 'nhs_number', level: 'blocked', matchedText: '485 777 3456' },
      { kind: 'person_name', level: 'warned', matchedText: 'Mrs Edith Hargreaves' },
      { kind: 'postcode', level: 'warned', matchedText: 'ls1 4ap' },
    ]);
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
});
