import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** A count over an icon, which `style` positions. Renders nothing when `count` is 0. */
export function CountBadge({ count, style }) {
  const { colors } = useAppearance();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.primaryFill }, style]}>
      <Text variant="tab" color="onPrimary" isBold allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
});
