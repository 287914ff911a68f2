import { buildSearchMatch, searchList } from '../search/list-search.service.js';
import { rankRelatedPosts } from '../search/related.service.js';
import {
  buildOpenQueriesSql,
  listQueries,
  listQueriesByIds,
  OPEN_QUERY_IDS_SELECT,
} from './queries.repository.js';

const MAX_RELATED_COUNT = 3;

export function searchQueries(db, { q: searchText, ...filters }) {
  return searchList({
    searchText,
    bodyField: 'body',
    filters,
    listPage: (pageFilters) => listQueries(db, pageFilters),
  });
}

export async function findRelatedQueries(db, { searchText, bodyText, viewerId }) {
  const { postIds: queryIds, highlighter } = await rankRelatedPosts(db, {
    targetType: 'query',
    eligiblePosts: buildOpenQueriesSql(viewerId),
    scopeIds: OPEN_QUERY_IDS_SELECT,
    limit: MAX_RELATED_COUNT,
    searchText,
    bodyText,
  });
  const queries = await listQueriesByIds(db, { queryIds, viewerId });
  return queries
    .sort((left, right) => queryIds.indexOf(left.id) - queryIds.indexOf(right.id))
    .map((query) => ({ ...query, searchMatch: buildSearchMatch(query, highlighter.findRanges) }));
}
