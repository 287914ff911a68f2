import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseSearchText } from '../../src/modules/search/search-words.js';

describe('parseSearchText', () => {
  it.each([
    ['a rash on the arm', ['rash', 'arm']],
    ['hepatitis A', ['hepatitis', 'a']],
    ['all of them', []],
    ['low B12', ['low', 'b12']],
  ])('splits %j into %j', (searchText, expected) => {
    expect(parseSearchText(searchText).map(({ text }) => text)).toEqual(expected);
  });

  it('gives every word a clause, since an empty one is not a valid tsquery', () => {
    const unit = fc.constantFrom(
      ...'a A of ALL ME co B 12 2.5 mg s β vitamin Crohn'.split(' '),
      ..." -'&/.\n",
    );

    const property = fc.property(fc.string({ unit }), (searchText) => {
      expect(parseSearchText(searchText).filter(({ clauses }) => clauses.length === 0)).toEqual([]);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
