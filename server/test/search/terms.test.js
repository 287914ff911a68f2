import { describe, expect, it } from 'vitest';
import { listMedicines } from '../../src/text/search/medicine-list.js';
import { isMisspelling } from '../../src/text/search/spelling.js';
import { stemToken } from '../../src/text/search/stemming.js';
import { buildDocument } from '../../src/text/search/terms.js';

describe('stemToken', () => {
  it.each([
    ['asthma', 'asthmatic'],
    ['allergy', 'allergic'],
    ['pregnant', 'pregnancy'],
    ['psychosis', 'psychotic'],
    ['epilepsy', 'epileptic'],
    ['anaemia', 'anemic'],
  ])('gives %s and %s one stem', (word, derivedWord) => {
    expect(stemToken(derivedWord)).toBe(stemToken(word));
  });

  it('gives no two medicines one stem', () => {
    const stems = listMedicines().flatMap(({ name, otherNames, brands }) => {
      const words = [name, ...otherNames, ...brands].filter((text) => /^[a-z]+$/i.test(text));
      return [...new Set(words.map((word) => stemToken(word.toLowerCase())))];
    });

    expect(stems.sort().filter((stem, index) => stem === stems[index - 1])).toEqual([]);
  });
});

describe('isMisspelling', () => {
  it.each([
    ['doxycyline', 'doxycycline', true],
    ['clarythromicin', 'clarithromycin', true],
    ['pnuemonia', 'pneumonia', true],
    ['hypokalaemia', 'hyperkalaemia', false],
    ['nisoldipine', 'nimodipine', false],
    ['guot', 'gout', false],
  ])('for %s and %s returns %s', (token, word, expected) => {
    expect(isMisspelling(token, word)).toBe(expected);
  });
});

describe('buildDocument', () => {
  it('gives a title occurrence weight A and a body occurrence weight D', () => {
    expect(buildDocument({ title: 'The toe', bodies: ['Toe or heel'] })).toBe(
      "'toe':1A,2D 'heel':1D",
    );
  });
});
