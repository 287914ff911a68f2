import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primaryFill', border: 'primaryFill', foreground: 'onPrimary' },
  secondary: { background: 'surface', border: 'borderStrong', foreground: 'text' },
  success: { background: 'successSoft', border: 'successSoft', foreground: 'success' },
  danger: { background: 'dangerSoft', border: 'danger', foreground: 'danger' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  onPress,
  style,
  ...props
}) {
  const { colors } = useAppearance();
  const { background, border, foreground } = VARIANTS[variant];

  function handlePress() {
    if (!isBusy) {
      onPress();
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        !isCompact && styles.large,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text variant={isCompact ? 'label' : 'body'} color={foreground} isBold isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  large: { minHeight: 50 },
});
