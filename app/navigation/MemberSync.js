import { useCurrentUserRefresh } from '../../api/account';
import { useEntrySearch } from '../../api/databank';
import { useHubItemList } from '../../api/hub';
import { useOfflineBookmarks } from '../../api/offlineBookmarks';
import { EditDraftMonitor } from '../../components/form/EditDraftMonitor';
import { usePushRegistration } from '../../hooks/usePush';
import { useRealtimeEvents } from '../../hooks/useRealtimeEvents';

/** Runs a member's background work. It is a component so that the work re-renders no screen. */
export function MemberSync() {
  useCurrentUserRefresh();
  useRealtimeEvents();
  useOfflineBookmarks();
  usePushRegistration();

  // These tabs mount on their first visit, which then needs no request and works offline.
  useEntrySearch({ searchText: '' });
  useHubItemList({});
  return <EditDraftMonitor />;
}
