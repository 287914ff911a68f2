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
  advice_notice: { icon: 'alert-circle', tone: 'warning', staleKeys: [entryLists] },
  help_request: { icon: 'help-circle', tone: 'primary', staleKeys: [queryLists] },
  accept_reminder: { icon: 'checkmark-circle', tone: 'success', staleKeys: [] },
  moderation_alert: { icon: 'flag', tone: 'danger', staleKeys: [CACHE_KEYS.moderation] },
};

const STYLES_BY_OUTCOME = {
  own_content_removed: { icon: 'eye-off', tone: 'neutral' },
  restored: { icon: 'library', tone: 'info' },
  daily_summary: { icon: 'file-tray-full', tone: 'info' },
};

// A newer server can send a kind that NOTIFICATION_KINDS lacks.
const UNKNOWN_KIND = { icon: 'notifications', tone: 'neutral', staleKeys: [] };

export function getNotificationKind(kind, outcome) {
  return { ...(NOTIFICATION_KINDS[kind] ?? UNKNOWN_KIND), ...STYLES_BY_OUTCOME[outcome] };
}
