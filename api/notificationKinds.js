import { CACHE_KEYS } from './cache/keys';

const { queryLists, queryDetails, replies, entryLists } = CACHE_KEYS;

/** Each NotificationKind's `icon` and `tone`, and the cache keys that its arrival invalidates. */
const NOTIFICATION_KINDS = {
  reply: { icon: 'chatbubble', tone: 'info', staleKeys: [queryLists] },
  accepted: {
    icon: 'checkmark-circle',
    tone: 'success',
    staleKeys: [queryLists, queryDetails, replies, entryLists],
  },
  verification: { icon: 'shield-checkmark', tone: 'primary', staleKeys: [] },
  report_outcome: { icon: 'flag', tone: 'warning', staleKeys: Object.values(CACHE_KEYS) },
};

// A newer server can send a kind that NOTIFICATION_KINDS lacks.
const UNKNOWN_KIND = { icon: 'notifications', tone: 'neutral', staleKeys: [] };

export function getNotificationKind(kind) {
  return NOTIFICATION_KINDS[kind] ?? UNKNOWN_KIND;
}
