import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_OPTIONS } from '../api/cache/cacheClient';
import { CACHE_KEYS } from '../api/cache/keys';
import { useServices } from '../context/ServicesContext';
import { setPreferences, usePreferenceStore } from '../store/preferenceStore';

/** The status is read again on each return to the foreground, as from the phone's settings. */
export function usePushPermission() {
  const { pushService } = useServices();
  const hasRequested = usePreferenceStore((state) => state.hasRequestedPushPermission);
  const { data: status, refetch } = useQuery({
    queryKey: [...CACHE_KEYS.push, 'permission'],
    queryFn: () => pushService.getPermissionStatus(),
    ...TRANSIENT_OPTIONS,
  });

  // Android 13 reports 'denied' before the first prompt, so the app records that it has asked.
  const isMissing = status === 'denied' || status === 'undetermined';
  const canRequest = isMissing && !hasRequested;

  async function requestPermission() {
    if (canRequest) {
      await pushService.requestPermission();
      await refetch();
      setPreferences({ hasRequestedPushPermission: true });
    }
  }

  return {
    isGranted: status === 'granted',
    isDenied: isMissing && hasRequested,
    canRequest,
    requestPermission,
  };
}

/**
 * Registers this phone for the session's pushes. It runs again on reconnecting and on returning to
 * the foreground, which covers a failed attempt and a changed device token.
 */
export function usePushRegistration() {
  const { pushService } = useServices();
  const { isGranted } = usePushPermission();

  useQuery({
    queryKey: [...CACHE_KEYS.push, 'registration'],
    async queryFn() {
      const deviceToken = await pushService.getDeviceToken();
      await pushService.register(deviceToken);
      return deviceToken;
    },
    enabled: isGranted,
    ...TRANSIENT_OPTIONS,
  });
}
