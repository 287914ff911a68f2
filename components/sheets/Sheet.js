import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCRIM_COLOR, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useIsLocked } from '../../context/LockContext';
import { useCloseSheet } from '../../context/SheetContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { recordTap } from '../../store/tapGuardStore';
import { registerOpenSheet, useToastStore } from '../../store/toastStore';
import { SheetBody } from './SheetBody';

const ANIMATION_DURATION_MS = 220;
const DISMISS_DRAG_DISTANCE = 72;

function useDragToDismiss(onDismiss) {
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onDismiss();
      }
    });
  return { dragGesture, dragStyle };
}

/**
 * The frame of an element passed to openSheet. It cannot be dismissed while LockContext is true.
 *
 * @param {object} props
 * @param {boolean} [props.isFullHeight] For content whose height changes as the user types.
 * @param {() => void} [props.onDismiss] Replaces closing on a drag, a tap outside or the back button.
 */
export function Sheet({ title, isFullHeight, onDismiss, ...bodyProps }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const isLocked = useIsLocked();
  const toastHeight = useToastStore((state) => (state.toast ? state.toastHeight : 0));
  const { dragGesture, dragStyle } = useDragToDismiss(handleDismiss);
  const heightStyle = isFullHeight ? styles.fullHeight : styles.contentHeight;
  useAndroidBackButton(handleDismiss);
  useAnnouncement(title);
  useLayoutEffect(() => registerOpenSheet(), []);

  function handleDismiss() {
    if (!isLocked) {
      (onDismiss ?? closeSheet)();
    }
  }

  function handleScrimPress(event) {
    recordTap(event);
    handleDismiss();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + toastHeight + SPACING.xl }]}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={handleScrimPress}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        style={heightStyle}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={handleDismiss}
          style={[
            styles.panel,
            heightStyle,
            { paddingBottom: insets.bottom + SPACING.lg, backgroundColor: colors.surface },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
            </View>
          </GestureDetector>
          <SheetBody title={title} {...bodyProps} />
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  container: { flex: 1, justifyContent: 'flex-end' },
  fullHeight: { flex: 1 },
  contentHeight: { flexShrink: 1 },
  panel: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.lg },
  handle: { width: 40, height: 5, borderRadius: RADIUS.chip },
});
