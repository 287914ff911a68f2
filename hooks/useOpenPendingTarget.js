import { useEffect, useEffectEvent } from 'react';
import { useMarkNotificationRead } from '../api/writes/notifications';
import { setPendingTarget, usePendingTargetStore } from '../store/pendingTargetStore';
import { useOpenTarget } from './useOpenTarget';

/** Opens the target of an app link or a tapped push, including one that arrived before sign-in. */
export function useOpenPendingTarget() {
  const pendingTarget = usePendingTargetStore((state) => state.pendingTarget);
  const openTarget = useOpenTarget();
  const { mutate: markNotificationRead } = useMarkNotificationRead();

  const handlePendingTarget = useEffectEvent(() => {
    setPendingTarget(null);
    openTarget(pendingTarget);
    if (pendingTarget.notificationId) {
      markNotificationRead(pendingTarget.notificationId);
    }
  });

  useEffect(() => {
    if (pendingTarget) {
      handlePendingTarget();
    }
  }, [pendingTarget]);
}
