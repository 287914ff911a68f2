import { PAGE_SIZE } from '../../db/pagination.js';
import { createPrefixHighlighter } from '../../text/search/highlighting.js';
import { parseSearchWords } from '../../text/search/keywords.js';
import { buildPrefixTsquery, buildStrictTsquery } from '../../text/search/tsquery.js';
import { buildSearchResult } from './search-results.js';
import { listResultRows } from './search-results.repository.js';
import { listMatches } from './search.repository.js';
import { suggestSpellings } from './suggestions.service.js';

// A shorter prefix matches so many entries that reading by date is faster than the GIN index.
const MIN_SELECTIVE_WORD_LENGTH = 3;

async function buildResults(db, { matches, searchWords }) {
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const rows = await listResultRows(db, [...matchesById.keys()]);
  const findRanges = createPrefixHighlighter(searchWords);
  return rows.map((row) =>
    Object.assign(buildSearchResult(row, findRanges), matchesById.get(row.id)),
  );
}

export async function searchEntries(db, { searchText = '', categoryId, page = 1 }) {
  const searchWords = parseSearchWords(searchText);
  if (searchWords.length === 0 && searchText.trim() !== '') {
    return { items: [], nextPage: null, suggestions: [] };
  }

  const matches = await listMatches(db, {
    strictTsquery: buildStrictTsquery(searchWords),
    prefixTsquery: buildPrefixTsquery(searchWords),
    isSelective: searchWords.some(({ text }) => text.length >= MIN_SELECTIVE_WORD_LENGTH),
    categoryId,
    offset: (page - 1) * PAGE_SIZE,
    limit: PAGE_SIZE + 1,
  });
  const pageMatches = matches.slice(0, PAGE_SIZE);
  const hasNoResults = page === 1 && matches.length === 0;
  return {
    items: await buildResults(db, { matches: pageMatches, searchWords }),
    nextPage: matches.length > PAGE_SIZE ? page + 1 : null,
    suggestions: hasNoResults ? await suggestSpellings(db, { searchText, categoryId }) : [],
  };
}
