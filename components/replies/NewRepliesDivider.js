import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

export function NewRepliesDivider() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <Row style={styles.divider}>
      <Text
        role="heading"
        aria-label={t('queries.newReplies.heading')}
        variant="label"
        color="primary"
      >
        {t('queries.newReplies.divider')}
      </Text>
      <View style={[styles.line, { backgroundColor: colors.primary }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { marginBottom: SPACING.md },
  line: { flex: 1, height: 1 },
});
