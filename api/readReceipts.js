// A read receipt is `{ notificationId }` or `{ queryId, lastReplyId }`. Unlike a write, it applies
// to the cache immediately, and stays in the user state until the server has received it.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isSignedInAs, useCurrentUserId } from '../store/sessionStore';
import { getUserState, updateUserState } from '../store/userStateStore';
import { invalidateKeys, TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';
import { markCachedNotificationsRead } from './notifications';
import { storePost, updatePost } from './posts/postStore';

async function sendReceipt(cacheClient, { notificationId, queryId, lastReplyId }) {
  if (notificationId) {
    await apiClient.post(`/notifications/${notificationId}/read`);
  } else {
    const query = await apiClient.post(`/queries/${queryId}/read`, { lastReplyId });
    storePost(cacheClient, 'query', query);
  }
}

function ignorePermanentError(error) {
  if (!['not_found', 'validation_failed'].includes(error.code)) {
    throw error;
  }
}

async function sendPendingReceipts({ client: cacheClient, signal }, userId) {
  const receipts = getUserState(userId).readReceipts;
  for (const receipt of receipts) {
    if (signal.aborted || !isSignedInAs(userId)) {
      return null;
    }
    await sendReceipt(cacheClient, receipt).catch(ignorePermanentError);
    const { readReceipts } = getUserState(userId);
    if (readReceipts.includes(receipt)) {
      updateUserState(userId, { readReceipts: readReceipts.filter((other) => other !== receipt) });
    }
  }
  if (receipts.length > 0) {
    invalidateKeys(cacheClient, CACHE_KEYS.notifications);
  }
  return null;
}

/** Sends the pending receipts on mount, on reconnecting and on returning to the foreground. */
export function useReadReceiptDelivery(options) {
  const userId = useCurrentUserId();
  useQuery({
    queryKey: CACHE_KEYS.readReceipts,
    queryFn: (context) => sendPendingReceipts(context, userId),
    ...TRANSIENT_OPTIONS,
    ...options,
  });
}

export function useReadReceipts() {
  const cacheClient = useQueryClient();
  const userId = useCurrentUserId();

  function addReceipt(receipt, notificationIds) {
    markCachedNotificationsRead(cacheClient, notificationIds);
    updateUserState(userId, { readReceipts: [...getUserState(userId).readReceipts, receipt] });
    invalidateKeys(cacheClient, CACHE_KEYS.readReceipts);
  }

  return {
    markNotificationRead: (notificationId) => addReceipt({ notificationId }, [notificationId]),

    /** `replies` are the loaded replies of `query`, from its first. */
    markThreadRead({ query, replies, notificationIds }) {
      if (replies.length >= query.replyCount) {
        updatePost(cacheClient, { targetType: 'query', targetId: query.id }, { newReplies: null });
      }
      addReceipt({ queryId: query.id, lastReplyId: replies.at(-1)?.id ?? null }, notificationIds);
    },
  };
}
