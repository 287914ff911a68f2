import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useIsLocked } from '../../context/LockContext';

const MIN_HEIGHT = 48;

/** Returns the style of the box around an input or a picker. */
export function useInputFrameStyle({ isInvalid, isFocused }) {
  const { colors } = useAppearance();
  const frameStyle = [
    styles.frame,
    { backgroundColor: colors.surface, borderColor: colors.borderStrong },
  ];
  if (!isInvalid && !isFocused) {
    return frameStyle;
  }
  // A shadow thickens the border without moving the text.
  const borderColor = isInvalid ? colors.danger : colors.text;
  return [frameStyle, { borderColor, boxShadow: `0 0 0 1px ${borderColor}` }];
}

export function Input({ isInvalid, leading, trailing, frameStyle, style, ...props }) {
  const { colors, isDark } = useAppearance();
  const isLocked = useIsLocked();
  const [isFocused, setIsFocused] = useState(false);
  const baseFrameStyle = useInputFrameStyle({ isInvalid, isFocused });

  return (
    <View style={[baseFrameStyle, frameStyle]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        readOnly={isLocked}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, { color: isLocked ? colors.textSecondary : colors.text }, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_HEIGHT,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  leading: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  // No lineHeight: iOS draws a single-line input's text off centre with one.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
