import { selectScoredTerms } from '../../text/search/bm25.js';
import { mergeRanges } from '../../text/search/highlighting.js';
import { buildSearchTerms, findTermOccurrences } from '../../text/search/terms.js';
import { listTermCounts, listTopScoringEntries } from './postings.repository.js';
import { buildSearchResult } from './search-results.js';

const MAX_RELATED_COUNT = 5;

export async function findRelatedEntries(db, { searchText, categoryId }) {
  const searchTerms = buildSearchTerms(searchText);
  const termCounts = await listTermCounts(
    db,
    searchTerms.map(({ term }) => term),
  );
  const terms = selectScoredTerms(searchTerms, termCounts);
  const distinctiveTerms = new Set(
    terms.filter(({ isDistinctive }) => isDistinctive).map(({ term }) => term),
  );
  if (distinctiveTerms.size === 0) {
    return [];
  }

  function findRanges(text) {
    return mergeRanges(findTermOccurrences(text).filter(({ term }) => distinctiveTerms.has(term)));
  }

  const entries = await listTopScoringEntries(db, { terms, categoryId, limit: MAX_RELATED_COUNT });
  return entries.map((entry) => buildSearchResult(entry, findRanges));
}
