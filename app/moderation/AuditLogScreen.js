import { useTranslation } from 'react-i18next';
import { useAuditLog } from '../../api/moderation';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { GroupedList } from '../../components/lists/GroupedList';
import { AuditEventRow } from '../../components/moderation/AuditEventRow';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { getRecencyTitle } from '../../utils/dates';

function renderAuditEvent(event) {
  return <AuditEventRow event={event} />;
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const eventsResult = useAuditLog();

  return (
    <Screen header={<BackHeader title={t('moderation.auditLog.title')} />}>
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
