import { isWithdrawn } from './advice';
import {
  buildExcerpt,
  findMatchRanges,
  hasPrefixMatch,
  hasWholeMatch,
  listSearchWords,
  listWords,
} from './wordMatching';

const NO_MATCH = -1;

// Stored posts are immutable, so each is split into words once.
const wordsByPost = new WeakMap();

function buildPostWords(post) {
  const { title, keywords = [], conditionTags = [], notices = [] } = post;
  const textWords = listWords(
    title,
    post.adviceBody ?? post.body ?? post.summary,
    ...conditionTags.map((condition) => condition.title),
    ...notices.map((notice) => notice.body),
  );
  return { titleWords: listWords(title), keywords, allWords: [...keywords, ...textWords] };
}

/** Returns 0 for the best kind of match, or NO_MATCH. */
function getMatchTier(post, searchWords) {
  if (!wordsByPost.has(post)) {
    wordsByPost.set(post, buildPostWords(post));
  }
  const { titleWords, keywords, allWords } = wordsByPost.get(post);
  if (!hasPrefixMatch(allWords, searchWords)) {
    return NO_MATCH;
  }
  const wordLists = [titleWords, keywords, allWords];
  const listIndex = wordLists.findIndex((words) => hasWholeMatch(words, searchWords));
  return listIndex === -1 ? wordLists.length : listIndex;
}

/** `post` is a query, an entry or a hub item, with its full text. */
export function matchesSearchText(post, searchText) {
  return getMatchTier(post, listSearchWords(searchText)) !== NO_MATCH;
}

/**
 * Returns the matching `entries`, best first and withdrawn last. Ties keep their order.
 *
 * @param {string[]} [serverResultIds] Entries that match regardless, as by a brand name.
 */
export function searchSavedEntries(entries, searchText, serverResultIds = []) {
  const searchWords = listSearchWords(searchText);
  const rankedEntries = entries
    .map((entry) => ({ entry, tier: getMatchTier(entry, searchWords) }))
    .filter(({ tier }) => tier !== NO_MATCH)
    .sort((first, second) => first.tier - second.tier)
    .map(({ entry }) => entry);
  const serverResults = entries.filter(({ id }) => serverResultIds.includes(id));
  const results = [...new Set([...rankedEntries, ...serverResults])];
  return [...results.filter((entry) => !isWithdrawn(entry)), ...results.filter(isWithdrawn)];
}

/** Adds the `excerpt` and `highlightRanges` of a DataBankResult to a saved `entry`. */
export function buildSavedResult(entry, searchText) {
  const searchWords = listSearchWords(searchText);
  const hasMatch = (text) => findMatchRanges(text, searchWords).length > 0;
  const isQueryOnlyMatch =
    !hasMatch(entry.title) && !hasMatch(entry.adviceBody) && hasMatch(entry.queryBody);
  const excerpt = buildExcerpt(isQueryOnlyMatch ? entry.queryBody : entry.adviceBody, searchWords);
  const highlightRanges = {
    title: findMatchRanges(entry.title, searchWords),
    excerpt: findMatchRanges(excerpt, searchWords),
  };
  return { ...entry, excerpt, highlightRanges };
}
