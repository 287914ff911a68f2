import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useClockTick } from '../../store/clockStore';
import { formatElapsedTime } from '../../utils/statistics';
import { joinLabel } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Circle } from '../ui/Circle';
import { Decoration } from '../ui/Decoration';
import { Column, Row } from '../ui/Flex';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function QueueRow({ routeName, icon, tone, title, description, count, urgentCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countLabel = count > 0 && t('moderation.waiting', { count });
  const urgentLabel = urgentCount > 0 && t('moderation.queues.urgent', { count: urgentCount });
  const caption = count > 0 ? description : t('moderation.queues.empty');

  return (
    <Touchable
      aria-label={joinLabel(title, countLabel, urgentLabel, caption)}
      onPress={() => navigation.navigate(routeName)}
      style={styles.row}
    >
      <Row gap="md">
        <Decoration>
          <Circle size={36} tone={tone} icon={icon} />
        </Decoration>
        <Row gap="xs" isFlexible isSpread isWrapping>
          <Column style={styles.labels}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </Column>
          <Row isWrapping style={styles.labels}>
            {urgentLabel && <Badge tone="danger" icon="alert-circle" label={urgentLabel} />}
            {count > 0 && <Badge tone="primary" label={count} />}
          </Row>
        </Row>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

export function QueueGroup({ summary }) {
  const { t } = useTranslation();
  useClockTick();
  const { registrationCheckCount, nameChangeCount } = summary;
  const annualCheckCount = registrationCheckCount - nameChangeCount;
  const describeOldest = (timestamp) =>
    timestamp && t('moderation.queues.oldest', { age: formatElapsedTime(timestamp) });

  return (
    <Group title={t('moderation.queues.title')}>
      <QueueRow
        routeName="Reports"
        icon="flag"
        tone="danger"
        title={t('moderation.reports.title')}
        description={describeOldest(summary.oldestReportedAt)}
        count={summary.reportedTargetCount}
        urgentCount={summary.urgentTargetCount}
      />
      <QueueRow
        routeName="Applicants"
        icon="person-add"
        tone="info"
        title={t('moderation.applicants.title')}
        description={describeOldest(summary.oldestAppliedAt)}
        count={summary.applicantCount}
      />
      <QueueRow
        routeName="RegistrationChecks"
        icon="shield-checkmark"
        tone="success"
        title={t('moderation.checks.title')}
        description={joinLabel(
          nameChangeCount > 0 && t('moderation.queues.nameChanges', { count: nameChangeCount }),
          annualCheckCount > 0 && t('moderation.queues.annualChecks', { count: annualCheckCount }),
        )}
        count={registrationCheckCount}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  labels: { flexShrink: 1 },
});
