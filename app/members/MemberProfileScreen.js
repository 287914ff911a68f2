import { useTranslation } from 'react-i18next';
import { useMemberAdviceList, useMemberProfile } from '../../api/members';
import { EntryCard } from '../../components/databank/EntryCard';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PaginatedList } from '../../components/lists/PaginatedList';
import { MemberMenu } from '../../components/members/MemberMenu';
import { MemberOverview } from '../../components/members/MemberOverview';
import { Button } from '../../components/ui/Button';
import { LoadFallback } from '../../components/ui/LoadFallback';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useReadStatus } from '../../context/ReadStatusContext';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

function renderEntry({ item }) {
  return <EntryCard post={item} />;
}

function MemberAdviceList({ profileResult, adviceResult }) {
  const { t } = useTranslation();
  useReadStatus(profileResult);
  return (
    <PaginatedList
      result={adviceResult}
      header={<MemberOverview profile={profileResult.data} />}
      renderItem={renderEntry}
      emptyState={<Text color="textSecondary">{t('members.noAdvice')}</Text>}
      onReload={() => Promise.all([profileResult.refetch(), adviceResult.reloadList()])}
    />
  );
}

function ProfileFallback({ profileResult, onBack }) {
  const { t } = useTranslation();
  if (profileResult.data === undefined) {
    return <LoadFallback result={profileResult} />;
  }
  return (
    <StatusMessage
      icon="person-outline"
      tone="neutral"
      title={t('content.unavailable.title')}
      message={t('members.unavailable')}
    >
      <Button label={t('common.goBack')} variant="secondary" onPress={onBack} />
    </StatusMessage>
  );
}

export function MemberProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const profileResult = useMemberProfile(route.params.userId);
  const adviceResult = useMemberAdviceList(route.params.userId);
  const profile = profileResult.data;
  useRefetchOnFocus(profileResult);

  const header = (
    <BackHeader title={t('members.title')}>
      {profile && <MemberMenu profile={profile} />}
    </BackHeader>
  );

  return (
    <Screen header={header}>
      {profile ? (
        <MemberAdviceList profileResult={profileResult} adviceResult={adviceResult} />
      ) : (
        <ScrollContent>
          <ProfileFallback profileResult={profileResult} onBack={navigation.goBack} />
        </ScrollContent>
      )}
    </Screen>
  );
}
