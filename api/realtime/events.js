import { invalidateKeys } from '../cache/cacheClient';
import { CACHE_KEYS, hasKeyPrefix } from '../cache/keys';
import { refreshCurrentUser } from '../http/client';
import { ignoreRequestError } from '../http/RequestError';
import { getNotificationKind } from '../notificationKinds';
import { setUnreadCount } from '../notifications';
import { getQueryDetailKey, getRepliesKey } from '../queries';
import { openSocket } from './socket';

const SESSION_ENDED_CLOSE_CODE = 4401;
const NOT_VERIFIED_CLOSE_CODE = 4403;

const THREAD_KEYS = [CACHE_KEYS.queryDetails, CACHE_KEYS.replies];

function applyFrame(cacheClient, { type, data }) {
  if (type === 'unread.count') {
    setUnreadCount(cacheClient, data.count);
  }
  if (type === 'reply.created') {
    invalidateKeys(cacheClient, getQueryDetailKey(data.queryId), getRepliesKey(data.queryId));
  }
  if (type === 'notification.created') {
    const { staleKeys } = getNotificationKind(data.kind);
    invalidateKeys(cacheClient, CACHE_KEYS.notifications, ...staleKeys);
  }
}

function listOpenQueryIds(cacheClient) {
  return cacheClient
    .getQueryCache()
    .findAll({ queryKey: CACHE_KEYS.replies, type: 'active' })
    .map(({ queryKey: [, queryId] }) => queryId);
}

/** Applies the server's events to the cache until the returned function is called. */
export function subscribeToEvents(cacheClient, { apiUrl, token, minReconnectDelayMs }) {
  const { sendFrame, closeSocket } = openSocket({
    url: `${apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`,
    minReconnectDelayMs,
    onFrame: (frame) => applyFrame(cacheClient, frame),

    onOpen() {
      watchOpenQueries();
      // The server does not replay the events that it sent while the socket was down.
      invalidateKeys(cacheClient, CACHE_KEYS.notifications, ...THREAD_KEYS);
    },

    onClose(code) {
      if (code === SESSION_ENDED_CLOSE_CODE || code === NOT_VERIFIED_CLOSE_CODE) {
        refreshCurrentUser().catch(ignoreRequestError);
      }
    },
  });

  // The server then sends reply.created only for the queries that are open on this phone.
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
