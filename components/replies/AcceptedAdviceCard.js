import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { AdviceStatusBadge } from '../notices/AdviceStatusBadge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** `status` is an AdviceStatus. Only `current` gets the success colours. */
export function AcceptedAdviceCard({ status, children }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();

  if (status !== 'current') {
    return (
      <Card>
        <Row isSpread isWrapping>
          <Text role="heading" variant="label" color="textSecondary">
            {status === 'hidden' ? t('notices.hiddenAdvice') : t('notices.originalAdvice')}
          </Text>
          <AdviceStatusBadge status={status} />
        </Row>
        {children}
      </Card>
    );
  }
  return (
    <Card border="success" style={styles.card}>
      <Row style={[styles.heading, { backgroundColor: colors.successSoft }]}>
        <Icon name="checkmark-circle" size={18} color="success" />
        <Text role="heading" variant="label" color="success">
          {t('enums.AdviceStatus.current')}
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
