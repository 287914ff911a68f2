import { isWithdrawn } from './advice';

const MAX_TOP_MATCH_COUNT = 5;

function excludeEntries(entries, excludedEntries) {
  const excludedIds = new Set(excludedEntries.map(({ id }) => id));
  return entries.filter(({ id }) => !excludedIds.has(id));
}

/**
 * Splits a search's keyword `matches` and `relatedEntries` into three sections, in display order.
 * Each entry is in one section, and withdrawn entries come last.
 */
export function buildSearchSections(matches, relatedEntries = []) {
  const wholeMatches = matches.filter((entry) => !entry.isPrefixOnly && !isWithdrawn(entry));
  const topMatches = wholeMatches.slice(0, MAX_TOP_MATCH_COUNT);
  const related = excludeEntries(relatedEntries, wholeMatches);
  const otherMatches = excludeEntries(matches, [...topMatches, ...related]);

  if (otherMatches.every(isWithdrawn)) {
    return { topMatches, related, otherMatches };
  }
  const withdrawnRelated = related.filter(isWithdrawn);
  return {
    topMatches,
    related: excludeEntries(related, withdrawnRelated),
    otherMatches: [...otherMatches, ...withdrawnRelated],
  };
}
