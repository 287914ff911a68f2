import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Icon } from './Icon';

const ICON_SCALE = 0.48;

/** A tinted circle around `icon` or `children`. */
export function Circle({ size, tone, icon, children }) {
  const { colors } = useAppearance();
  const { foreground, background } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * ICON_SCALE)} color={foreground} />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
});
