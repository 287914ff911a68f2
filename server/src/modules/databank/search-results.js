import { buildExcerpt } from '../../text/search/excerpt.js';

function selectExcerpt({ queryBody, adviceBody, notices, hasTitleMatch }, findRanges) {
  if (notices.length > 0) {
    // The excerpt starts at the start of the notice, wherever the match is.
    const { text } = buildExcerpt(notices[0].body, []);
    return { text, ranges: findRanges(text) };
  }
  const adviceRanges = findRanges(adviceBody);
  const queryRanges = hasTitleMatch || adviceRanges.length > 0 ? [] : findRanges(queryBody);
  return queryRanges.length > 0
    ? buildExcerpt(queryBody, queryRanges)
    : buildExcerpt(adviceBody, adviceRanges);
}

/** Returns the API's DataBankResult. `findRanges(text)` returns the ranges to highlight. */
export function buildSearchResult({ queryBody, adviceBody, ...entry }, findRanges) {
  const titleRanges = findRanges(entry.title);
  const excerpt = selectExcerpt(
    { queryBody, adviceBody, notices: entry.notices, hasTitleMatch: titleRanges.length > 0 },
    findRanges,
  );
  return {
    ...entry,
    excerpt: excerpt.text,
    highlightRanges: { title: titleRanges, excerpt: excerpt.ranges },
  };
}
