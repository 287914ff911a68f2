import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export function SegmentedControl({ label, options, value, onChange, style }) {
  const { colors, isDark } = useAppearance();
  const selectedStyle = [
    styles.selected,
    { backgroundColor: isDark ? colors.background : colors.surface },
  ];

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="bodySmall"
                color={isSelected ? 'text' : 'textSecondary'}
                isBold={isSelected}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.input },
  target: { flexGrow: 1, minWidth: '30%', padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input - TRACK_PADDING,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
});
