import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function AcceptedAdviceCard({ children }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();

  return (
    <Card border="success" style={styles.card}>
      <Row style={[styles.heading, { backgroundColor: colors.successSoft }]}>
        <Icon name="checkmark-circle" size={18} color="success" />
        <Text role="heading" variant="label" color="success">
          {t('queries.accept.acceptedAdvice')}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, overflow: 'hidden' },
  heading: {
    marginHorizontal: -SPACING.lg,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
