// Runs the app's data layer without screens or a socket, so that only a synchronization updates it.
import { useQueryClient } from '@tanstack/react-query';
import { createRef, useImperativeHandle, useState } from 'react';
import { useEntrySearch } from '../../api/databank';
import { useHubItemList } from '../../api/hub';
import { useNotificationList } from '../../api/notifications';
import { useOfflineBookmarks } from '../../api/offlineBookmarks';
import { usePostDetail } from '../../api/posts/postDetails';
import { getPostRecords } from '../../api/posts/postStore';
import { usePostSynchronization } from '../../api/posts/synchronization';
import { useQueryList } from '../../api/queries';
import { useOwnReplyList, useReplyList } from '../../api/replies';
import { CacheProvider } from '../../app/navigation/CacheProvider';
import { useStartup } from '../../app/startup/useStartup';
import { ServicesContext } from '../../context/ServicesContext';

/** Has `openView(element)`, and `readMemory()`, which returns everything that a screen can show. */
export const appRef = createRef();

export function ThreadView({ queryId }) {
  usePostDetail({ targetType: 'query', targetId: queryId });
  useReplyList(queryId);
  return null;
}

export function MyPostsView({ authorId }) {
  useQueryList({ authorId });
  useOwnReplyList();
  return null;
}

function MemberViews() {
  const cacheClient = useQueryClient();
  const [view, setView] = useState(null);
  usePostSynchronization();
  useOfflineBookmarks();
  useNotificationList();
  useQueryList({});
  useEntrySearch({ searchText: '' });
  useHubItemList({});

  useImperativeHandle(appRef, () => ({
    openView: setView,
    readMemory: () => JSON.stringify([getPostRecords(cacheClient), cacheClient.getQueriesData({})]),
  }));
  return view;
}

export function HeadlessApp({ services, memberId }) {
  const isReady = useStartup(services);
  return (
    <ServicesContext value={services}>
      {isReady && (
        <CacheProvider memberId={memberId}>
          <MemberViews />
        </CacheProvider>
      )}
    </ServicesContext>
  );
}
