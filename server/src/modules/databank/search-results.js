import { apiSpec } from '../../common/openapi.js';
import { buildExcerpt } from '../../text/search/excerpt.js';

const NOTICE_KINDS_BY_SEVERITY = apiSpec.components.schemas.NoticeKind.enum;

/** `notices` is newest first, and the stable sort keeps that order within a kind. */
function getMostSevereNotice(notices) {
  const getSeverity = ({ kind }) => NOTICE_KINDS_BY_SEVERITY.indexOf(kind);
  return notices.toSorted((left, right) => getSeverity(right) - getSeverity(left))[0];
}

function selectExcerpt({ queryBody, adviceBody, notices, hasTitleMatch }, findRanges) {
  if (notices.length > 0) {
    // The excerpt starts at the start of the notice, wherever the match is.
    const { text } = buildExcerpt(getMostSevereNotice(notices).body, []);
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
