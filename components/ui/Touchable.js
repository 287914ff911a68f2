import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { t } from '../../i18n';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/toastStore';

/** The base of every control. With `isWrite`, it is disabled while offline, and a press says why. */
export function Touchable({ role = 'button', isWrite, isDisabled, onPress, style, ...props }) {
  const isOnline = useIsOnline();
  const isOfflineWrite = isWrite && !isOnline;
  const isInactive = Boolean(isDisabled || isOfflineWrite);

  return (
    <Pressable
      role={role}
      disabled={isDisabled || undefined}
      aria-disabled={isInactive}
      onPress={() => (isOfflineWrite ? showToast(t('common.offline.writeReason')) : onPress())}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isInactive && styles.inactive,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  inactive: { opacity: 0.4 },
});
