import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, useToastStore } from '../../store/toastStore';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

// Clears the tab bar and the reply composer.
const BOTTOM_OFFSET = 84;

export function ToastHost() {
  const { colors } = useAppearance();
  const { toastMs, actionToastMs } = useServices().durations;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(hideToast, toast.action ? actionToastMs : toastMs);
    return () => clearTimeout(timer);
  }, [toast, toastMs, actionToastMs]);

  if (!toast) {
    return null;
  }

  function handleActionPress() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={[
        styles.toast,
        !toast.action && styles.passive,
        {
          bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET,
          backgroundColor: colors.text,
        },
      ]}
    >
      <Text variant="bodySmall" color="background" style={styles.message}>
        {toast.message}
      </Text>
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
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
});
