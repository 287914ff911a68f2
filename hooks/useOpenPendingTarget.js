import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useReadReceipts } from '../api/readReceipts';
import { setPendingTarget, usePendingTargetStore } from '../store/pendingTargetStore';
import { isSignedInAs, useCurrentUserId } from '../store/sessionStore';
import { useOpenTarget } from './useOpenTarget';

/**
 * Opens the target of an app link or a tapped push, including one that arrived before sign-in. If
 * the session ends before the user returns to the calling screen, the target is pending again.
 */
export function useOpenPendingTarget() {
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const pendingTarget = usePendingTargetStore((state) => state.pendingTarget);
  const openTarget = useOpenTarget();
  const { markNotificationRead } = useReadReceipts();
  const openedTargetRef = useRef(null);

  const handlePendingTarget = useEffectEvent(() => {
    setPendingTarget(null);
    if (pendingTarget.userId && pendingTarget.userId !== userId) {
      return;
    }
    openTarget(pendingTarget);
    openedTargetRef.current = navigation.isFocused() ? null : { ...pendingTarget, userId };
    if (pendingTarget.notificationId) {
      markNotificationRead(pendingTarget.notificationId);
    }
  });

  useEffect(() => {
    if (pendingTarget) {
      handlePendingTarget();
    }
  }, [pendingTarget]);

  useEffect(() => {
    const removeListener = navigation.addListener('focus', () => {
      openedTargetRef.current = null;
    });

    return () => {
      removeListener();
      if (!isSignedInAs(userId) && !usePendingTargetStore.getState().pendingTarget) {
        setPendingTarget(openedTargetRef.current);
      }
    };
  }, [navigation, userId]);
}
