import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;
const BADGE_HEIGHT = 18;
const DIGIT_WIDTH = 4;

/** A count over an icon, which `style` positions. Renders nothing when `count` is 0. */
export function CountBadge({ count, style }) {
  const { colors } = useAppearance();
  if (!count) {
    return null;
  }
  const label = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
  // An explicit width lets the badge extend past its parent instead of wrapping.
  const width = BADGE_HEIGHT + (label.length - 1) * DIGIT_WIDTH;

  return (
    <View style={[styles.badge, { width, backgroundColor: colors.primaryFill }, style]}>
      <Text variant="tab" color="onPrimary" isBold allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    height: BADGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
});
