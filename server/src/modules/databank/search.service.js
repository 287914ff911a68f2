import { PAGE_SIZE } from '../../db/pagination.js';
import { createPrefixHighlighter } from '../../search/highlighting.js';
import { parseSearchWords } from '../../search/keywords.js';
import { buildPrefixTsquery, buildStrictTsquery } from '../../search/tsquery.js';
import { buildSearchResult } from './search-results.js';
import { buildTierConditions, countTierEntries, listTierEntries } from './search.repository.js';
import { suggestSpellings } from './suggestions.service.js';

/** Reads the tiers as one list, and stops at the tier that completes `limit` rows. */
async function listMatchingEntries(db, { searchWords, categoryId, offset, limit }) {
  const tierConditions = buildTierConditions({
    strictTsquery: buildStrictTsquery(searchWords),
    prefixTsquery: buildPrefixTsquery(searchWords),
  });

  const entries = [];
  let tierOffset = offset;
  for (const tierCondition of tierConditions) {
    const tier = { tierCondition, categoryId, offset: tierOffset, limit: limit - entries.length };
    entries.push(...(await listTierEntries(db, tier)));
    if (entries.length === limit) {
      break;
    }
    const isPastTier = entries.length === 0 && tierOffset > 0;
    tierOffset = isPastTier ? Math.max(0, tierOffset - (await countTierEntries(db, tier))) : 0;
  }
  return entries;
}

export async function searchEntries(db, { searchText = '', categoryId, page = 1 }) {
  const searchWords = parseSearchWords(searchText);
  if (searchWords.length === 0 && searchText.trim() !== '') {
    return { items: [], nextPage: null, suggestions: [] };
  }

  const entries = await listMatchingEntries(db, {
    searchWords,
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
