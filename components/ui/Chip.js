import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected, leadingIcon, trailingIcon, ...props }) {
  const { colors } = useAppearance();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <Row style={[styles.pill, pillColors]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={foreground} />}
        <Text variant="bodySmall" color={foreground} isBold={isSelected}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </Row>
    </Touchable>
  );
}

export function ToggleChip({ isSelected, ...props }) {
  return <Chip role="checkbox" aria-checked={isSelected} isSelected={isSelected} {...props} />;
}

/** `isWrapping` shows every chip without scrolling. */
export function ChipBar({ isWrapping, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.barContent, isWrapping && styles.wrappingContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, paddingVertical: SPACING.xs },
  pill: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  bar: { flexGrow: 0, flexShrink: 0 },
  wrappingContent: { width: '100%', flexWrap: 'wrap', rowGap: 0, paddingRight: SPACING.xs },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
