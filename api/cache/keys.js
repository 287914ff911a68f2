import { POST_TYPES } from '../../constants/postTypes';

/**
 * The prefix of every cache key. A key appends an id or the list's params. They are in one module
 * because a write to one resource changes the cached data of others.
 */
export const CACHE_KEYS = {
  currentUser: ['currentUser'],
  emailConfirmation: ['emailConfirmation'],
  sessionRevocation: ['sessionRevocation'],
  postChanges: ['postChanges'],
  queryLists: POST_TYPES.query.listKey,
  relatedQueries: [...POST_TYPES.query.listKey, 'related'],
  queryDetails: POST_TYPES.query.detailKey,
  replies: ['replies'],
  ownReplies: ['ownReplies'],
  ownReplyQueryIds: ['ownReplyQueryIds'],
  entryLists: POST_TYPES.databank.listKey,
  newestEntries: [...POST_TYPES.databank.listKey, 'newest'],
  relatedEntries: [...POST_TYPES.databank.listKey, 'related'],
  entryDetails: POST_TYPES.databank.detailKey,
  hubLists: POST_TYPES.hub.listKey,
  hubDetails: POST_TYPES.hub.detailKey,
  bookmarks: ['bookmarks'],
  cpdRecords: ['cpdRecords'],
  cpdRecordDeletions: ['cpdRecordDeletions'],
  cpdSuggestions: ['cpdSuggestions'],
  cpdEvidence: ['cpdEvidence'],
  notifications: ['notifications'],
  categories: ['categories'],
  categorySubscriptions: ['categorySubscriptions'],
  memberProfiles: ['memberProfiles'],
  readReceipts: ['readReceipts'],
  conditions: ['conditions'],
  blockedUsers: ['blockedUsers'],
  moderation: ['moderation'],
  push: ['push'],
};

export function getDetailKey({ targetType, targetId }) {
  return [...POST_TYPES[targetType].detailKey, targetId];
}

export function hasKeyPrefix(cacheKey, [prefix]) {
  return cacheKey[0] === prefix;
}
