import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useUnreadNotifications } from '../../api/notifications';
import { useReadReceipts } from '../../api/readReceipts';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsSessionLocked } from '../../store/sessionStore';

const QUERY_NOTIFICATION_KINDS = ['help_request', 'accept_reminder'];

function isShownInThread({ kind, targetId, replyId }, query, replies) {
  return kind === 'reply'
    ? replies.some(({ id }) => id === replyId)
    : QUERY_NOTIFICATION_KINDS.includes(kind) && targetId === query.id;
}

/** While the thread is on screen, marks the notifications of `query` and of `replies` read. */
export function useMarkThreadRead(query, replies = []) {
  const { markThreadRead } = useReadReceipts();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isLocked = useIsSessionLocked();
  const isVisible = isFocused && isForeground && !isLocked;
  // A refetch can show an id as unread until its receipt arrives, which must not add a receipt.
  const markedIdsRef = useRef(new Set());

  const notificationIds = useUnreadNotifications()
    .filter((notification) => isShownInThread(notification, query, replies))
    .map(({ id }) => id);
  const newReplyIds = replies
    .filter(({ createdAt }) => query.newReplies && createdAt >= query.newReplies.since)
    .map(({ id }) => id);
  const unreadIds = [...notificationIds, ...newReplyIds];
  const unreadKey = unreadIds.join();

  const markUnreadIds = useEffectEvent(() => {
    if (unreadIds.some((id) => !markedIdsRef.current.has(id))) {
      unreadIds.forEach((id) => markedIdsRef.current.add(id));
      markThreadRead({ query, replies, notificationIds });
    }
  });

  useEffect(() => {
    if (isVisible) {
      markUnreadIds();
    }
  }, [isVisible, unreadKey]);
}
