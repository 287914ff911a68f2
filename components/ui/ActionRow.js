import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { joinLabel } from '../../utils/text';
import { Column, Row } from './Flex';
import { useHasLargeText } from './fontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a Group or a sheet. `children` appear at its end. `accessory` appears before them, or
 * under the label when both do not fit.
 */
export function ActionRow({
  icon,
  label,
  description,
  accessory,
  isDestructive,
  children,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable aria-label={joinLabel(label, description)} style={styles.row} {...props}>
      <Row gap={hasLargeText ? 'xs' : 'md'}>
        {icon && !hasLargeText && (
          <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
        )}
        <Column isFlexible>
          <Row gap="xs" isSpread isWrapping>
            <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
            {accessory}
          </Row>
          {description && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </Column>
        {children}
      </Row>
    </Touchable>
  );
}

/** An ActionRow that opens another screen or a picker. */
export function NavigationRow({ children, ...props }) {
  return (
    <ActionRow {...props}>
      {children}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </ActionRow>
  );
}

export function RadioRow({ isSelected, ...props }) {
  return (
    <ActionRow role="radio" aria-checked={isSelected} {...props}>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'primary' : 'borderStrong'}
      />
    </ActionRow>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 50, paddingVertical: SPACING.sm } });
