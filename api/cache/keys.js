/**
 * The prefix of every cache key. A key appends an id or the list's params. They are in one module
 * because a write to one resource changes the cached data of others.
 */
export const CACHE_KEYS = {
  currentUser: ['currentUser'],
  queryLists: ['queryLists'],
  queryDetails: ['queryDetails'],
  replies: ['replies'],
  ownReplies: ['ownReplies'],
  entryLists: ['entryLists'],
  relatedEntries: ['relatedEntries'],
  entryDetails: ['entryDetails'],
  hubLists: ['hubLists'],
  hubDetails: ['hubDetails'],
  bookmarks: ['bookmarks'],
  notifications: ['notifications'],
  categories: ['categories'],
  conditions: ['conditions'],
  blockedUsers: ['blockedUsers'],
  moderation: ['moderation'],
  push: ['push'],
};

const DETAIL_KEY_BY_TARGET_TYPE = {
  query: CACHE_KEYS.queryDetails,
  databank: CACHE_KEYS.entryDetails,
  hub: CACHE_KEYS.hubDetails,
};

export function getDetailKey({ targetType, targetId }) {
  return [...DETAIL_KEY_BY_TARGET_TYPE[targetType], targetId];
}

export function hasKeyPrefix(cacheKey, [prefix]) {
  return cacheKey[0] === prefix;
}
