import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { searchConditions } from '../../src/modules/conditions/conditions.service.js';
import { listConditions } from '../../src/text/search/condition-list.js';

// The expected first code for each searchText. Model-labelled.
const EXPECTED_CODES_BY_KIND = {
  'a title': { anaemia: 'D64', gout: 'M10', 'type 2 diabetes': 'E11', 'hepatitis A': 'B15' },
  'an everyday name': { coeliac: 'K90', shingles: 'B02', 'heart attack': 'I21' },
  'an abbreviation': {
    COPD: 'J44',
    UTI: 'N39',
    CKD: 'N18',
    GORD: 'K21',
    af: 'I48',
    ALL: 'C91.0',
    'D&V': 'A09',
  },
  'a code': { I48: 'I48', 'i48.0': 'I48.0', I480: 'I48.0', J1: 'J10' },
  'an unlisted subdivision of a code': { 'N39.0': 'N39', 'E11.9': 'E11' },
  'a prefix': { 'atrial fib': 'I48', anae: 'D64', diab: 'E14', pneumon: 'J18' },
  'any word order': { 'fib atrial': 'I48', 'diabetes type 1': 'E10', 'OA of the knee': 'M17' },
  'a US spelling': { anemia: 'D64', hyponatremia: 'E87.1', esophagitis: 'K20' },
  'a plural': { UTIs: 'N39', cataracts: 'H26' },
  'other punctuation or spacing': {
    ' SJOGRENS? ': 'M35.0',
    hayfever: 'J30',
    'pre eclampsia': 'O14',
    'post menopausal bleed': 'N95.0',
  },
  'an interchangeable word': { 'prostate ca': 'C61', 'broken hip': 'S72' },
  'a name with a qualifier': { 'suspected PE': 'I26', 'acute gout flare': 'M10', CKD3b: 'N18' },
  'a derived word': { dehydrated: 'E86', microprolactinoma: 'D35.2' },
  'a misspelling': { pnuemonia: 'J18', labrynthitis: 'H83.0' },
};

function searchCodes(searchText) {
  return searchConditions(searchText).map(({ code }) => code);
}

describe.each(Object.entries(EXPECTED_CODES_BY_KIND))(
  'searchConditions by %s',
  (_kind, expectedCodes) => {
    it.each(Object.entries(expectedCodes))('for %j ranks %s first', (searchText, expectedCode) => {
      expect(searchCodes(searchText)[0]).toBe(expectedCode);
    });
  },
);

describe('searchConditions', () => {
  it('ranks every condition first for its own title', () => {
    const outranked = listConditions().filter(({ code, title }) => searchCodes(title)[0] !== code);

    expect(outranked).toEqual([]);
  });

  it('ranks every condition in the top two for each of its aliases', () => {
    const outrankedAliases = listConditions().flatMap(({ code, aliases }) =>
      aliases.filter((alias) => !searchCodes(alias).slice(0, 2).includes(code)),
    );

    expect(outrankedAliases).toEqual([]);
  });

  it('ranks the general condition before its variants', () => {
    expect(searchCodes('glauc')).toEqual(['H40', 'H40.2']);
  });

  it('ranks a matching title before part of an alias', () => {
    expect(searchCodes('diab').slice(0, 4)).toEqual(expect.arrayContaining(['E10', 'E11']));
  });

  it('finds an abbreviation that is also a prefix of another word', () => {
    expect(searchCodes('surgery AF')).toContain('I48');
  });

  it('does not correct a word that is in the list', () => {
    expect(searchCodes('refractory hypokalaemia')).not.toContain('E87.5');
  });

  it('returns at most 20 conditions', () => {
    expect(searchCodes('c')).toHaveLength(20);
  });

  it.each(['', '  ', '%', 'zzzz', 'zzzz disease'])('returns nothing for %j', (searchText) => {
    expect(searchCodes(searchText)).toEqual([]);
  });

  it('returns distinct conditions for any searchText', () => {
    const searchTexts = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

    const property = fc.property(searchTexts, (searchText) => {
      const codes = searchCodes(searchText);
      expect(codes).toEqual([...new Set(codes)]);
    });

    fc.assert(property, { seed: 1 });
  });
});
