import { Text as NativeText } from 'react-native';
import { FONTS, TYPOGRAPHY } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';

/** `variant` is a key of TYPOGRAPHY, and `color` is a key of the theme's colours. */
export function Text({ variant = 'body', color = 'text', isBold, isCentered, style, ...props }) {
  const { colors } = useAppearance();
  return (
    <NativeText
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1 },
        isBold && { fontFamily: FONTS.semiBold },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
