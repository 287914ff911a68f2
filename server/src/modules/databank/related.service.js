import { parseSearchWords } from '../../text/search/keywords.js';
import { buildStrictTsquery } from '../../text/search/tsquery.js';
import { rankRelatedPosts } from '../search/related.service.js';
import { getEntry } from './entries.service.js';
import { buildSearchResult } from './search-results.js';
import { listResultRows } from './search-results.repository.js';
import { buildCategoryEntryIdsSql, buildRelatableEntriesSql } from './search.repository.js';

const MAX_RELATED_COUNT = 5;

async function rankEntries(db, { searchText, bodyText, categoryId, ...filters }) {
  const { postIds, highlighter } = await rankRelatedPosts(db, {
    targetType: 'databank',
    eligiblePosts: buildRelatableEntriesSql(filters),
    scopeIds: categoryId && buildCategoryEntryIdsSql(categoryId),
    limit: MAX_RELATED_COUNT,
    searchText,
    bodyText,
  });
  const rows = await listResultRows(db, postIds);
  const items = rows.map((row) => buildSearchResult(row, highlighter.findRanges));
  return { items, otherNames: highlighter.listOtherNames(items) };
}

export function findRelatedEntries(db, { excludeKeywordMatches, ...search }) {
  const excludedTsquery =
    excludeKeywordMatches && buildStrictTsquery(parseSearchWords(search.searchText));
  return rankEntries(db, { ...search, excludedTsquery });
}

export async function listEntriesRelatedToEntry(db, { entryId, viewerId }) {
  const { title, conditionTags, queryBody } = await getEntry(db, { entryId, viewerId });
  return rankEntries(db, {
    searchText: [title, ...conditionTags.map((tag) => tag.title)].join('; '),
    bodyText: queryBody,
    excludedEntryId: entryId,
  });
}
