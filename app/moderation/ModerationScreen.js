import { useTranslation } from 'react-i18next';
import { useForumStatistics, useModerationSummary } from '../../api/moderation';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ForumStatistics } from '../../components/moderation/ForumStatistics';
import { QueueGroup } from '../../components/moderation/QueueGroup';
import { Group } from '../../components/ui/Group';
import { LoadFallback } from '../../components/ui/LoadFallback';
import { ScreenLinkRow } from '../../components/ui/ScreenLinkRow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const MANAGEMENT_LINKS = [
  { routeName: 'MemberSearch', icon: 'people-outline', textKey: 'moderation.members' },
  { routeName: 'Categories', icon: 'pricetags-outline', textKey: 'moderation.categories' },
  { routeName: 'HiddenEntries', icon: 'eye-off-outline', textKey: 'moderation.hiddenEntries' },
  { routeName: 'AuditLog', icon: 'receipt-outline', textKey: 'moderation.auditLog' },
];

export function ModerationScreen() {
  const { t } = useTranslation();
  const summaryResult = useModerationSummary();
  const statisticsResult = useForumStatistics();
  useRefetchOnFocus(summaryResult);

  function refetchResults(options) {
    return Promise.all([summaryResult.refetch(options), statisticsResult.refetch(options)]);
  }

  return (
    <Screen header={<BackHeader title={t('moderation.title')} />}>
      <ScrollContent result={{ ...summaryResult, refetch: refetchResults }}>
        {summaryResult.data ? (
          <>
            <QueueGroup summary={summaryResult.data} />
            <ForumStatistics result={statisticsResult} />
          </>
        ) : (
          <LoadFallback result={summaryResult} isCompact />
        )}
        <Group title={t('moderation.manage')}>
          {MANAGEMENT_LINKS.map(({ textKey, ...link }) => (
            <ScreenLinkRow key={textKey} label={t(`${textKey}.title`)} {...link} />
          ))}
        </Group>
      </ScrollContent>
    </Screen>
  );
}
