import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAuditLog } from '../../api/moderation';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { GroupedList } from '../../components/lists/GroupedList';
import { Circle } from '../../components/ui/Circle';
import { Column, Row } from '../../components/ui/Flex';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { formatDateTime, getRecencyTitle } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const ICON_BY_TARGET_TYPE = {
  user: 'person',
  query: 'flag',
  reply: 'flag',
  hub: 'flag',
  databank: 'library',
  category: 'pricetag',
};

function AuditEventRow({ event }) {
  const { t } = useTranslation();
  const actorName = event.moderatorId
    ? (event.moderatorName ?? t('common.formerMember'))
    : t('moderation.auditLog.operator');

  return (
    <Row accessible gap="md" isTopAligned style={styles.row}>
      <Circle size={40} tone="neutral" icon={ICON_BY_TARGET_TYPE[event.targetType]} />
      <Column isFlexible>
        <Text variant="label">{t(`enums.AuditAction.${event.action}`)}</Text>
        <Text variant="bodySmall">
          {event.targetName ?? t(`moderation.auditLog.missingTargets.${event.targetType}`)}
        </Text>
        {event.reason && (
          <Text variant="bodySmall" color="textSecondary">
            {t('common.quote', { text: event.reason })}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {joinDetails(actorName, formatDateTime(event.createdAt))}
        </Text>
      </Column>
    </Row>
  );
}

function renderAuditEvent(event) {
  return <AuditEventRow event={event} />;
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const eventsResult = useAuditLog();

  return (
    <Screen
      header={<BackHeader title={t('moderation.auditLog.title')} />}
      updatedAt={eventsResult.dataUpdatedAt}
    >
      <GroupedList
        result={eventsResult}
        renderRow={renderAuditEvent}
        getGroupTitle={getRecencyTitle}
        emptyState={
          <StatusMessage
            icon="receipt-outline"
            title={t('moderation.auditLog.emptyTitle')}
            message={t('moderation.auditLog.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 14 } });
