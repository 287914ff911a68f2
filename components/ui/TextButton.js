import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `alignSelf` keeps the touch target as wide as the label inside a column. */
export function TextButton({
  label,
  icon,
  color = 'primary',
  alignSelf = 'center',
  maxFontScale,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.target, { alignSelf }]} {...props}>
      <Row style={styles.content}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} maxFontSizeMultiplier={maxFontScale}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  content: { justifyContent: 'center' },
});
