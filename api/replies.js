import { CACHE_KEYS } from './cache/keys';
import { createListOptions, usePaginatedList } from './cache/lists';
import { useStoredPost } from './posts/postDetails';
import {
  useIsListUnavailable,
  useResolvedRows,
  useSavedSubset,
  withPostStorage,
} from './posts/postLists';
import { storeOwnReplyPage, storeThreadPage } from './posts/postPages';
import { getRepliesKey } from './queries';

export function createReplyListOptions(queryId) {
  const options = createListOptions({
    queryKey: getRepliesKey(queryId),
    path: `/queries/${queryId}/replies`,
  });
  return withPostStorage(options, storeThreadPage, { queryId });
}

function buildAcceptedReply(entry) {
  const { queryId, endorsementCount, endorsements, isEndorsed, notices } = entry;
  return {
    id: entry.replyId,
    queryId,
    authorId: entry.adviceAuthorId,
    author: entry.adviceAuthor,
    authorProfession: entry.adviceAuthorProfession,
    body: entry.adviceBody,
    accepted: true,
    predatesQueryEdit: entry.predatesQueryEdit,
    endorsementCount,
    endorsements,
    isEndorsed,
    notices,
  };
}

/** While the replies are unavailable, `items` holds the accepted one if its entry is stored. */
export function useReplyList(queryId) {
  const result = usePaginatedList(createReplyListOptions(queryId));
  const isUnavailable = useIsListUnavailable(result);
  const entry = useStoredPost({ targetType: 'databank', targetId: queryId });
  return useSavedSubset(result, isUnavailable && entry ? [buildAcceptedReply(entry)] : undefined);
}

function resolveOwnReply(reply, queryTitle) {
  return queryTitle && { ...reply, queryTitle };
}

export function useOwnReplyList() {
  const options = createListOptions({ queryKey: CACHE_KEYS.ownReplies, path: '/me/replies' });
  const result = usePaginatedList(withPostStorage(options, storeOwnReplyPage));
  return { ...result, items: useResolvedRows(result.items, 'title', resolveOwnReply) };
}
