import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Row } from './Flex';
import { Text } from './Text';

/** A label and its value. `isCompact` is for a card without dividers. */
export function DetailRow({ label, value, isCompact }) {
  return (
    <Row isSpread isWrapping style={[styles.row, !isCompact && styles.padded]}>
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodySmall" isBold={!isCompact} selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.lg, rowGap: 0 },
  padded: { paddingVertical: 11 },
});
