import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Touchable } from './Touchable';

/** With `onPress`, the whole card is one button. */
export function Card({ gap = 'sm', background = 'surface', border = 'border', style, ...props }) {
  const { colors } = useAppearance();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { gap: SPACING[gap], backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
