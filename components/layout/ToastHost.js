import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNeedsProgressToast } from '../../store/pendingRequestStore';
import { useIsSessionLocked } from '../../store/sessionStore';
import { recordTap, startTapGuard } from '../../store/tapGuardStore';
import { hideToast, setToastHeight, useToastStore } from '../../store/toastStore';
import { joinLabel } from '../../utils/text';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { ProgressToast } from './ProgressToast';

// Exceeds the height of the tab bar and of the reply composer.
const BOTTOM_OFFSET = 84;

/** A tap dismisses the toast, and never reaches a control behind it. */
export function ToastHost() {
  const { colors } = useAppearance();
  const { toastMs, actionToastMs } = useServices().durations;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const isLocked = useIsSessionLocked();
  // AppLock does not cover this component, so a toast and its timer wait until the unlock.
  const toast = useToastStore((state) => (isLocked ? null : state.toast));
  const isSheetOpen = useToastStore((state) => state.openSheetCount > 0);
  const needsProgressToast = useNeedsProgressToast();
  useAnnouncement(toast && joinLabel(toast.title, toast.message));

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(hideToast, toast.action ? actionToastMs : toastMs);
    return () => clearTimeout(timer);
  }, [toast, toastMs, actionToastMs]);

  const positionStyle = isSheetOpen
    ? { top: insets.top + SPACING.sm }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET };

  if (!toast) {
    return needsProgressToast && !isLocked ? <ProgressToast style={positionStyle} /> : null;
  }

  function dismissToast() {
    startTapGuard();
    hideToast();
  }

  function handleMessagePress(event) {
    recordTap(event);
    dismissToast();
  }

  function handleActionPress() {
    dismissToast();
    toast.action.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
      style={[styles.toast, positionStyle, { backgroundColor: colors.text }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleMessagePress}
        style={styles.message}
      >
        {toast.title && (
          <Text variant="bodySmall" color="background" isBold>
            {toast.title}
          </Text>
        )}
        <Text variant="bodySmall" color="background">
          {toast.message}
        </Text>
      </Pressable>
      {toast.action && (
        <TextButton label={toast.action.label} color="background" onPress={handleActionPress} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingVertical: 14 },
});
