import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useIsLocked } from '../../context/LockContext';
import { t } from '../../i18n';
import { useIsOnline } from '../../store/connectivityStore';
import { useIsTapBlocked } from '../../store/tapGuardStore';
import { showToast } from '../../store/toastStore';

/**
 * The base of every control. It is disabled inside a locked form or sheet, unless it is the busy one.
 *
 * @param {object} props
 * @param {boolean} [props.isWrite] Disables it while offline, when a press shows the reason.
 * @param {boolean} [props.isGuarded] Ignores presses while the tap guard is active. A switch or
 *   a checkbox is reversible, so by default it is not guarded.
 */
export function Touchable({
  role = 'button',
  isWrite = false,
  isGuarded = isWrite && role === 'button',
  isDisabled,
  onPress,
  style,
  children,
  ...props
}) {
  const isOnline = useIsOnline();
  const isLocked = useIsLocked() && !props['aria-busy'];
  const isTapBlocked = useIsTapBlocked(isGuarded);
  const isOfflineWrite = isWrite && !isOnline;
  const isInactive = Boolean(isDisabled || isLocked || isOfflineWrite);

  function handlePress() {
    if (isOfflineWrite) {
      showToast(t('common.offline.writeReason'));
    } else if (!isTapBlocked) {
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled || isLocked || undefined}
      aria-disabled={isInactive || isTapBlocked}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && !isTapBlocked && styles.pressed,
        isInactive && styles.inactive,
      ]}
      {...props}
    >
      {/* Android's TouchTargetHelper skips a view with aria-disabled, but not its children. */}
      {(isInactive || isTapBlocked) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  inactive: { opacity: 0.4 },
});
