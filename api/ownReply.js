import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from './cache/cacheClient';
import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';

/** Resolves to null when the reply is unavailable. No route serves a single reply. */
export async function fetchOwnReply(replyId, cursor) {
  const { items, nextCursor } = await apiClient.get('/me/replies', { params: { cursor } });
  const reply = items.find(({ id }) => id === replyId);
  return reply ?? (nextCursor ? fetchOwnReply(replyId, nextCursor) : null);
}

/** `data` is the `queryId` of the user's reply, or null when the reply is unavailable. */
export function useOwnReplyQueryId(replyId) {
  return useQuery({
    queryKey: [...CACHE_KEYS.ownReplyQueryIds, replyId],
    queryFn: async () => (await fetchOwnReply(replyId))?.queryId ?? null,
    ...TRANSIENT_OPTIONS,
  });
}
