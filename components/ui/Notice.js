import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TONES } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted message. `isBanner` spans the screen's width, and `children` are its buttons. */
export function Notice({ tone, icon, title, message, isBanner, maxFontScale, children }) {
  const { colors } = useAppearance();
  const { foreground, background } = TONES[tone];
  const textProps = { variant: 'caption', color: foreground, maxFontSizeMultiplier: maxFontScale };

  return (
    <Row
      isTopAligned
      style={[styles.notice, isBanner && styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Column isFlexible>
        {title && (
          <Text {...textProps} isBold>
            {title}
          </Text>
        )}
        <Text {...textProps}>{message}</Text>
        {children && <Column style={styles.actions}>{children}</Column>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.input },
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: 0 },
  actions: { marginBottom: -SPACING.sm },
});
