import { useCurrentUserRefresh } from '../../api/account';
import { createRecoveryOptions } from '../../api/cache/cacheClient';
import { useCategories } from '../../api/categories';
import { useOfflineCpdLog } from '../../api/cpd';
import { useHubItemList } from '../../api/hub';
import { useOfflineBookmarks } from '../../api/offlineBookmarks';
import { useOfflineEntries } from '../../api/offlineEntries';
import { usePostSynchronization } from '../../api/posts/synchronization';
import { useReadReceiptDelivery } from '../../api/readReceipts';
import { CpdDraftMonitor } from '../../components/cpd/CpdDraftMonitor';
import { ClosedDraftMonitor } from '../../components/form/ClosedDraftMonitor';
import { useServices } from '../../context/ServicesContext';
import { usePushRegistration } from '../../hooks/usePush';
import { useRealtimeEvents } from '../../hooks/useRealtimeEvents';

/** Runs a member's background work. It is a component so that the work re-renders no screen. */
export function MemberSync() {
  const recoveryOptions = createRecoveryOptions(useServices().durations);
  useCurrentUserRefresh();
  usePostSynchronization(recoveryOptions);
  useCategories(recoveryOptions);
  useReadReceiptDelivery(recoveryOptions);
  useRealtimeEvents();
  useOfflineBookmarks();
  useOfflineCpdLog(recoveryOptions);
  usePushRegistration();

  // Prefetches the lists of the tabs that mount lazily.
  useOfflineEntries(recoveryOptions);
  useHubItemList({});
  return (
    <>
      <ClosedDraftMonitor />
      <CpdDraftMonitor />
    </>
  );
}
