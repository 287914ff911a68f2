import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** `gap` is a key of SPACING. `isFlexible` takes the parent's remaining space. */
export function Column({ gap, isFlexible, style, ...props }) {
  return <View style={[gapStyles[gap], isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ gap = 'sm', isWrapping, isSpread, isTopAligned, style, ...props }) {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        isTopAligned && styles.topAligned,
        style,
      ]}
      {...props}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  topAligned: { alignItems: 'flex-start' },
});
