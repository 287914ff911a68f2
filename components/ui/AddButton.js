import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const ADD_BUTTON_SIZE = 56;

export function AddButton({ label, onPress }) {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primaryFill }]}
    >
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg + SPACING.xs,
    bottom: SPACING.lg + SPACING.xs,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.fab,
    boxShadow: '0 4px 12px rgba(60, 10, 22, 0.3)',
  },
});
