import { PAGE_SIZE } from '../../db/pagination.js';
import { createPrefixHighlighter } from '../../text/search/highlighting.js';
import { parseSearchWords } from '../../text/search/keywords.js';
import { buildPrefixTsquery, buildStrictTsquery } from '../../text/search/tsquery.js';
import { buildSearchResult } from './search-results.js';
import { listMatchingEntries } from './search.repository.js';
import { suggestSpellings } from './suggestions.service.js';

export async function searchEntries(db, { searchText = '', categoryId, page = 1 }) {
  const searchWords = parseSearchWords(searchText);
  if (searchWords.length === 0 && searchText.trim() !== '') {
    return { items: [], nextPage: null, suggestions: [] };
  }

  const entries = await listMatchingEntries(db, {
    strictTsquery: buildStrictTsquery(searchWords),
    prefixTsquery: buildPrefixTsquery(searchWords),
    categoryId,
    offset: (page - 1) * PAGE_SIZE,
    limit: PAGE_SIZE + 1,
  });
  const hasNoResults = page === 1 && entries.length === 0;
  const findRanges = createPrefixHighlighter(searchWords);
  return {
    items: entries.slice(0, PAGE_SIZE).map((entry) => buildSearchResult(entry, findRanges)),
    nextPage: entries.length > PAGE_SIZE ? page + 1 : null,
    suggestions: hasNoResults ? await suggestSpellings(db, { searchText, categoryId }) : [],
  };
}
