import { Text as NativeText, StyleSheet } from 'react-native';
import { FONTS, MAX_FONT_SCALE_BY_VARIANT, TYPOGRAPHY } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';

/** `variant` is a key of TYPOGRAPHY, and `color` is a key of the theme's colours. */
export function Text({ variant = 'body', color = 'text', isBold, isCentered, style, ...props }) {
  const { colors } = useAppearance();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[
        styles.bounds,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isBold && { fontFamily: FONTS.semiBold },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

// A word that is wider than the parent breaks, instead of overflowing it.
const styles = StyleSheet.create({ bounds: { flexShrink: 1, minWidth: 0 } });
