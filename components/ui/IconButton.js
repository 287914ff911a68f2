import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, size = 24, color, children, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
