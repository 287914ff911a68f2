import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useIsLocked } from '../../context/LockContext';
import { t } from '../../i18n';
import { useIsOnline } from '../../store/connectivityStore';
import { recordTap } from '../../store/tapGuardStore';
import { showToast } from '../../store/toastStore';

/**
 * The base of every control. It is disabled while LockContext is true, unless it has `aria-busy`.
 *
 * @param {object} props
 * @param {boolean} [props.isWrite] Disables it while offline, when a press shows the reason.
 */
export function Touchable({
  role = 'button',
  isWrite,
  isDisabled,
  onPress,
  style,
  children,
  ...props
}) {
  const isOnline = useIsOnline();
  const isLocked = useIsLocked() && !props['aria-busy'];
  const isOfflineWrite = isWrite && !isOnline;
  const isInactive = Boolean(isDisabled || isLocked || isOfflineWrite);

  function handlePress(event) {
    recordTap(event);
    if (isOfflineWrite) {
      showToast(t('common.offline.writeReason'));
    } else {
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled || isLocked || undefined}
      aria-disabled={isInactive}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isInactive && styles.inactive,
      ]}
      {...props}
    >
      {/* Android's TouchTargetHelper skips a view with aria-disabled, but not its children. */}
      {isInactive && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  inactive: { opacity: 0.4 },
});
