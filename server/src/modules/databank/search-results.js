import { buildExcerpt } from '../../text/search/excerpt.js';

function selectExcerpt({ queryBody, adviceBody, hasTitleMatch }, findRanges) {
  const adviceRanges = findRanges(adviceBody);
  const queryRanges = hasTitleMatch || adviceRanges.length > 0 ? [] : findRanges(queryBody);
  return queryRanges.length > 0
    ? buildExcerpt(queryBody, queryRanges)
    : buildExcerpt(adviceBody, adviceRanges);
}

/** Returns the API's DataBankResult. `findRanges(text)` returns the ranges to highlight. */
export function buildSearchResult({ queryBody, adviceBody, ...entry }, findRanges) {
  const titleRanges = findRanges(entry.title);
  const hasTitleMatch = titleRanges.length > 0;
  const excerpt = selectExcerpt({ queryBody, adviceBody, hasTitleMatch }, findRanges);
  return {
    ...entry,
    queryId: entry.id,
    excerpt: excerpt.text,
    highlightRanges: { title: titleRanges, excerpt: excerpt.ranges },
  };
}
