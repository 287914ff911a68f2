import { describe, expect, it } from 'vitest';
import { computeTermWeights, selectScoredTerms } from '../../src/text/search/bm25.js';

function computeGoutWeight(textsByField) {
  const emptyFields = { title: '', tagText: '', queryBody: '', adviceBody: '' };
  const termWeights = computeTermWeights({ ...emptyFields, ...textsByField });
  return termWeights.find(({ term }) => term === 'gout').weight;
}

function selectTerms(entryCountsByTerm, totalEntryCount) {
  const counts = Object.entries(entryCountsByTerm);
  return selectScoredTerms(
    counts.map(([term]) => ({ term, weight: 1, isDistinctive: true })),
    counts.map(([term, entryCount]) => ({ term, entryCount, totalEntryCount })),
  );
}

describe('computeTermWeights', () => {
  it('weighs a word in a typical title above one in a typical body', () => {
    expect(computeGoutWeight({ title: `gout${' toe'.repeat(9)}` })).toBeGreaterThan(
      computeGoutWeight({ queryBody: `gout${' toe'.repeat(59)}` }),
    );
  });

  it('weighs a word in a short body above one in a long body', () => {
    expect(computeGoutWeight({ queryBody: 'gout toe' })).toBeGreaterThan(
      computeGoutWeight({ queryBody: `gout${' toe'.repeat(200)}` }),
    );
  });
});

describe('selectScoredTerms', () => {
  it('treats a term that most entries of a large Data Bank hold as common', () => {
    expect(selectTerms({ tablet: 600 }, 1000)).toMatchObject([{ isDistinctive: false }]);
  });

  it('keeps a term distinctive when every entry of a small Data Bank holds it', () => {
    expect(selectTerms({ warfarin: 3 }, 3)).toMatchObject([{ isDistinctive: true }]);
  });

  it('omits the commonest terms when their postings exceed the budget', () => {
    expect(selectTerms({ pain: 200_000, gout: 500 }, 1_000_000)).toMatchObject([{ term: 'gout' }]);
  });
});
