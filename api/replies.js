import { CACHE_KEYS } from './cache/keys';
import { createListOptions, usePaginatedList } from './cache/lists';
import { getRepliesKey } from './queries';

export function createReplyListOptions(queryId) {
  return createListOptions({
    queryKey: getRepliesKey(queryId),
    path: `/queries/${queryId}/replies`,
  });
}

export function useReplyList(queryId) {
  return usePaginatedList(createReplyListOptions(queryId));
}

export function useOwnReplyList() {
  return usePaginatedList(
    createListOptions({ queryKey: CACHE_KEYS.ownReplies, path: '/me/replies' }),
  );
}
