import { useEffect, useRef, useState } from 'react';
import { useNextPageFetch } from '../../api/cache/lists';

// Keeps the end of the previous row visible.
const TOP_CLEARANCE = 48;

/**
 * `scrollToReply(isTarget)` loads pages of `repliesResult` until a reply matches, then scrolls to
 * it. A `linkedReply` (`{ id }`) does the same. `listProps` go to the thread's PaginatedList.
 */
export function useScrollToReply(repliesResult, linkedReply) {
  const { items: replies = [] } = repliesResult;
  const listRef = useRef(null);
  const [isListDrawn, setIsListDrawn] = useState(false);
  const [request, setRequest] = useState(null);
  const [handledLinkedReply, setHandledLinkedReply] = useState();

  if (linkedReply !== handledLinkedReply) {
    setHandledLinkedReply(linkedReply);
    setRequest(linkedReply && { isTarget: ({ id }) => id === linkedReply.id });
  }

  const targetIndex = request ? replies.findIndex(request.isTarget) : -1;
  useNextPageFetch(repliesResult, Boolean(request) && targetIndex === -1);

  useEffect(() => {
    if (isListDrawn && targetIndex !== -1) {
      listRef.current
        ?.scrollToIndex({ index: targetIndex, viewOffset: -TOP_CLEARANCE, animated: false })
        .then(() =>
          setRequest((latestRequest) => (latestRequest === request ? null : latestRequest)),
        );
    }
  }, [isListDrawn, targetIndex, request]);

  return {
    scrollToReply: (isTarget) => setRequest({ isTarget }),
    listProps: {
      ref: listRef,
      onLoad: () => setIsListDrawn(true),
      onScrollBeginDrag: () => setRequest(null),
    },
  };
}
