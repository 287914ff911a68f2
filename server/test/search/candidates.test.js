import { describe, expect, it } from 'vitest';
import { buildCandidateTsqueries } from '../../src/modules/search/candidates.js';

const ENTRY_COUNTS = { gout: 60, tick: 50, rash: 5_000, leg: 6_000, pain: 7_000 };

function buildWords(terms) {
  return terms.map((term) => ({ scoredClauses: [{ kind: 'word', terms: [term] }] }));
}

function buildTsqueries(searchTerms, bodyTerms = []) {
  return buildCandidateTsqueries({
    searchWords: buildWords(searchTerms),
    bodyWords: buildWords(bodyTerms),
    statistics: { entryCounts: new Map(Object.entries(ENTRY_COUNTS)) },
    maxEntryCount: 100,
  });
}

describe('buildCandidateTsqueries', () => {
  it('selects by combinations of words when every word is frequent', () => {
    expect(buildTsqueries(['pain', 'leg', 'rash'])).toEqual({
      text: ["('rash') & ('leg') & ('pain')"],
      title: [
        "('rash') & ('leg') & ('pain')",
        "('rash') & ('leg') | ('rash') & ('pain') | ('leg') & ('pain')",
        "('rash')",
      ],
    });
  });

  it('selects by the frequent words as well as by a rare word', () => {
    expect(buildTsqueries(['leg', 'pain', 'tick']).text).toEqual([
      "('tick')",
      "('leg') & ('pain')",
    ]);
  });

  it('prefers a search word to a rarer body word when both exceed maxEntryCount', () => {
    expect(buildTsqueries(['gout'], ['tick']).text).toEqual(["('gout')"]);
  });
});
