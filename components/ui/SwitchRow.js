import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { ActionRow } from './ActionRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;
const ANIMATION_DURATION_MS = 150;

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const { colors } = useAppearance();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <ActionRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...props}>
      <View
        style={[styles.track, { backgroundColor: isOn ? colors.primaryFill : colors.borderStrong }]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbPosition]}
        />
      </View>
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.chip,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.chip },
});
