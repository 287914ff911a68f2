import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TONES } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { colors } = useAppearance();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
