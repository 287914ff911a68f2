import { refreshCurrentUser } from '../account';
import { invalidateKeys } from '../cache/cacheClient';
import { CACHE_KEYS, hasKeyPrefix } from '../cache/keys';
import { refreshCopiedTitles } from '../cpd';
import { ignoreRequestError } from '../http/RequestError';
import { MODERATED_POST_KEYS } from '../moderation';
import { getNotificationKind } from '../notificationKinds';
import { refreshSubjectTitles, setUnreadCount } from '../notifications';
import { getPost } from '../posts/postStore';
import { synchronizeChangedPost } from '../posts/synchronization';
import { getQueryDetailKey, getRepliesKey } from '../queries';
import { openSocket } from './socket';

const SESSION_ENDED_CLOSE_CODE = 4401;
const NOT_VERIFIED_CLOSE_CODE = 4403;
const MAX_WATCHED_QUERY_COUNT = 20;

/** Invalidated when the socket opens, because the server does not replay missed events. */
const LIVE_KEYS = [
  CACHE_KEYS.postChanges,
  CACHE_KEYS.notifications,
  CACHE_KEYS.categories,
  CACHE_KEYS.moderation,
  CACHE_KEYS.cpdRecords,
  CACHE_KEYS.queryDetails,
  CACHE_KEYS.replies,
];

function hasRevision(cacheClient, queryId) {
  return getPost(cacheClient, { targetType: 'query', targetId: queryId })?.revision !== undefined;
}

function applyFrame(cacheClient, { type, data }) {
  if (type === 'unread.count') {
    setUnreadCount(cacheClient, data.count);
  }
  if (type === 'post.changed') {
    synchronizeChangedPost(cacheClient, data.postId);
    refreshSubjectTitles(cacheClient, data.postId);
    invalidateKeys(cacheClient, ...MODERATED_POST_KEYS);
    refreshCopiedTitles(cacheClient, data.postId);
  }
  if (type === 'categories.changed') {
    invalidateKeys(
      cacheClient,
      CACHE_KEYS.categories,
      CACHE_KEYS.categorySubscriptions,
      CACHE_KEYS.postChanges,
    );
  }
  // A server without revisions sends no post.changed.
  if (type === 'reply.created' && !hasRevision(cacheClient, data.queryId)) {
    invalidateKeys(cacheClient, getQueryDetailKey(data.queryId), getRepliesKey(data.queryId));
  }
  if (type === 'notification.created') {
    const { staleKeys } = getNotificationKind(data.kind);
    invalidateKeys(cacheClient, CACHE_KEYS.notifications, ...staleKeys);
    synchronizeChangedPost(cacheClient, data.targetId);
  }
}

function listOpenQueryIds(cacheClient) {
  return cacheClient
    .getQueryCache()
    .findAll({ queryKey: CACHE_KEYS.replies, type: 'active' })
    .map(({ queryKey: [, queryId] }) => queryId)
    .slice(-MAX_WATCHED_QUERY_COUNT);
}

/** Applies the server's events to the cache until the returned function is called. */
export function subscribeToEvents(cacheClient, { apiUrl, token, minReconnectDelayMs }) {
  const { sendFrame, closeSocket } = openSocket({
    url: `${apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`,
    minReconnectDelayMs,
    onFrame: (frame) => applyFrame(cacheClient, frame),

    onOpen() {
      watchOpenQueries();
      invalidateKeys(cacheClient, ...LIVE_KEYS);
    },

    onClose(code) {
      if (code === SESSION_ENDED_CLOSE_CODE || code === NOT_VERIFIED_CLOSE_CODE) {
        refreshCurrentUser().catch(ignoreRequestError);
      }
    },
  });

  // queries.watch limits the thread events of this socket to queryIds.
  function watchOpenQueries() {
    sendFrame({ type: 'queries.watch', data: { queryIds: listOpenQueryIds(cacheClient) } });
  }

  const unsubscribeFromCache = cacheClient.getQueryCache().subscribe(({ type, query: record }) => {
    const isObserverChange = type === 'observerAdded' || type === 'observerRemoved';
    if (isObserverChange && hasKeyPrefix(record.queryKey, CACHE_KEYS.replies)) {
      watchOpenQueries();
    }
  });

  return () => {
    unsubscribeFromCache();
    closeSocket();
  };
}
