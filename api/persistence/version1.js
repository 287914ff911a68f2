// Schema version 1 saved each response whole, in the format of TanStack's persister.
import {
  storeBookmarkPage,
  storeNotificationPage,
  storeOwnReplyPage,
  storePostPage,
} from '../posts/postPages';
import { getPostKey } from '../posts/postRecords';
import { startRead, storePosts } from '../posts/postStore';

const TARGET_TYPE_BY_DETAIL_PREFIX = {
  queryDetails: 'query',
  entryDetails: 'databank',
  hubDetails: 'hub',
};
const TARGET_TYPE_BY_LIST_PREFIX = { queryLists: 'query', entryLists: 'databank', hubLists: 'hub' };

function convertPage(cacheClient, [prefix, id], { page, read }) {
  const targetType = TARGET_TYPE_BY_LIST_PREFIX[prefix];
  switch (prefix) {
    case 'bookmarks':
      return storeBookmarkPage(cacheClient, { page, read });
    case 'notifications':
      return storeNotificationPage(cacheClient, { page, read });
    case 'ownReplies':
      return storeOwnReplyPage(cacheClient, { page, read });
    case 'replies':
      return { ...page, revisions: { [getPostKey({ targetType: 'query', targetId: id })]: 0 } };
    default:
      return targetType ? storePostPage(cacheClient, { page, read, targetType }) : page;
  }
}

// In version 1, `data` can be the HTML response of a captive portal.
function isValidList(data) {
  return (data?.pages ?? [data]).every((page) => Array.isArray(page?.items));
}

/** Restores one saved response. Call it for the oldest first, so that a post's newest copy wins. */
export function restoreVersion1List(cacheClient, { queryKey, state }) {
  const { data, dataUpdatedAt: updatedAt } = state;
  const read = startRead(cacheClient, updatedAt);
  const [prefix, targetId] = queryKey;
  const targetType = TARGET_TYPE_BY_DETAIL_PREFIX[prefix];

  if (targetType && typeof data === 'object') {
    storePosts(cacheClient, [{ targetType, targetId, target: data }], read);
  } else if (isValidList(data)) {
    const pages = data.pages?.map((page) => convertPage(cacheClient, queryKey, { page, read }));
    cacheClient.setQueryData(queryKey, pages ? { ...data, pages } : data, { updatedAt });
  }
}
