import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useApplicantList,
  useModerationSummary,
  useReportedTargetList,
} from '../../api/moderation';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Toolbar } from '../../components/layout/Toolbar';
import { PaginatedList } from '../../components/lists/PaginatedList';
import { ApplicantCard } from '../../components/moderation/ApplicantCard';
import { ReportedTargetCard } from '../../components/moderation/ReportedTargetCard';
import { Chip, ChipBar } from '../../components/ui/Chip';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const TOOLS = [
  { routeName: 'MemberSearch', icon: 'people-outline', labelKey: 'moderation.members.title' },
  { routeName: 'Categories', icon: 'pricetags-outline', labelKey: 'moderation.categories.title' },
  {
    routeName: 'HiddenEntries',
    icon: 'eye-off-outline',
    labelKey: 'moderation.hiddenEntries.title',
  },
  { routeName: 'AuditLog', icon: 'receipt-outline', labelKey: 'moderation.auditLog.title' },
];

function renderApplicant({ item }) {
  return <ApplicantCard key={item.id} applicant={item} />;
}

function renderReportedTarget({ item }) {
  return <ReportedTargetCard key={item.targetId} reportedTarget={item} />;
}

function EmptyQueue({ textKey }) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="checkmark-done-outline"
      tone="success"
      title={t(`${textKey}.emptyTitle`)}
      message={t(`${textKey}.emptyMessage`)}
    />
  );
}

export function ModerationScreen({ navigation }) {
  const { t } = useTranslation();
  const [queueName, setQueueName] = useState('applicants');
  const summaryResult = useModerationSummary();
  const queues = {
    applicants: { result: useApplicantList(), renderItem: renderApplicant },
    reports: { result: useReportedTargetList(), renderItem: renderReportedTarget },
  };
  const { result, renderItem } = queues[queueName];
  useRefetchOnFocus(summaryResult);

  const { applicantCount = 0, reportedTargetCount = 0 } = summaryResult.data ?? {};
  const queueOptions = [
    { value: 'applicants', label: t('moderation.applicants.tab', { count: applicantCount }) },
    { value: 'reports', label: t('moderation.reports.tab', { count: reportedTargetCount }) },
  ];

  return (
    <Screen header={<BackHeader title={t('moderation.title')} />} updatedAt={result.dataUpdatedAt}>
      <ChipBar>
        {TOOLS.map(({ routeName, icon, labelKey }) => (
          <Chip
            key={routeName}
            label={t(labelKey)}
            leadingIcon={icon}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ChipBar>
      <Toolbar>
        <SegmentedControl
          label={t('moderation.queue')}
          options={queueOptions}
          value={queueName}
          onChange={setQueueName}
        />
      </Toolbar>
      <PaginatedList
        key={queueName}
        result={result}
        renderItem={renderItem}
        emptyState={<EmptyQueue textKey={`moderation.${queueName}`} />}
        onReload={() => Promise.all([summaryResult.refetch(), result.reloadList()])}
      />
    </Screen>
  );
}
