import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `isAtCardEdge` lets the touch target overlap a card's padding. */
export function IconButton({ icon, label, size = 24, color, isAtCardEdge, children, ...props }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isAtCardEdge && styles.atCardEdge]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  atCardEdge: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
