import { useCurrentUserRefresh } from '../../api/account';
import { useOfflineBookmarks } from '../../api/offlineBookmarks';
import { usePushRegistration } from '../../hooks/usePush';
import { useRealtimeEvents } from '../../hooks/useRealtimeEvents';

/** Runs a member's background work. It is a component so that the work re-renders no screen. */
export function MemberSync() {
  useCurrentUserRefresh();
  useRealtimeEvents();
  useOfflineBookmarks();
  usePushRegistration();
  return null;
}
