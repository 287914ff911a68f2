import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserDetail, useUserPostList } from '../../api/moderation';
import { RegistrationDetails } from '../../components/account/RegistrationDetails';
import { StatusReasonNotice } from '../../components/account/StatusReasonNotice';
import { NameCheckBadge } from '../../components/content/NameCheckBadge';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PaginatedList } from '../../components/lists/PaginatedList';
import { MemberPostCard } from '../../components/moderation/MemberPostCard';
import { UserHeading } from '../../components/moderation/UserHeading';
import { UserStatusBadge } from '../../components/moderation/UserStatusBadge';
import { UserStatusSheet } from '../../components/moderation/UserStatusSheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { Column, Row } from '../../components/ui/Flex';
import { GroupTitle } from '../../components/ui/Group';
import { LoadFallback } from '../../components/ui/LoadFallback';
import { Notice } from '../../components/ui/Notice';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { SPACING } from '../../constants/theme';
import { useReadStatus } from '../../context/ReadStatusContext';
import { useOpenSheet } from '../../context/SheetContext';
import { formatDate } from '../../utils/dates';

const STATUS_CHANGE_BY_STATUS = {
  verified: { action: 'suspend', buttonVariant: 'danger' },
  suspended: { action: 'reinstate', buttonVariant: 'primary' },
};

function StatusChangeButton({ user }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const statusChange = STATUS_CHANGE_BY_STATUS[user.status];

  if (user.role === 'moderator') {
    return <Notice tone="info" icon="shield" message={t('moderation.members.moderatorNote')} />;
  }
  if (!statusChange) {
    return null;
  }
  const { action, buttonVariant } = statusChange;
  return (
    <Button
      label={t(`moderation.${action}.action`)}
      variant={buttonVariant}
      isWrite
      onPress={() => openSheet(<UserStatusSheet user={user} action={action} />)}
    />
  );
}

function MemberDetail({ result }) {
  const { t } = useTranslation();
  const user = result.data;
  useReadStatus(result);

  return (
    <Column gap="md" style={styles.details}>
      <Card>
        <UserHeading user={user} />
        <Row isWrapping>
          <UserStatusBadge user={user} />
          {user.isNameBeingChecked && <NameCheckBadge />}
        </Row>
      </Card>
      <StatusReasonNotice user={user} />
      <RegistrationDetails user={user}>
        {user.verifiedName && (
          <DetailRow label={t('moderation.verifiedAs')} value={user.verifiedName} />
        )}
        {user.registrationCheckedAt && (
          <DetailRow
            label={t('moderation.checks.lastChecked')}
            value={formatDate(user.registrationCheckedAt)}
          />
        )}
        <DetailRow label={t('auth.fields.email')} value={user.email} />
        <DetailRow
          label={t('moderation.emailConfirmed')}
          value={user.emailConfirmed ? t('common.yes') : t('common.no')}
        />
        <DetailRow label={t('moderation.members.joined')} value={formatDate(user.createdAt)} />
      </RegistrationDetails>
      <StatusChangeButton user={user} />
      <GroupTitle>{t('moderation.members.posts')}</GroupTitle>
    </Column>
  );
}

function renderPost({ item }) {
  return <MemberPostCard post={item} />;
}

export function MemberDetailScreen({ route }) {
  const { t } = useTranslation();
  const userResult = useUserDetail(route.params.userId);
  const postsResult = useUserPostList(route.params.userId);
  const header = <BackHeader title={t('moderation.members.detailTitle')} />;

  if (userResult.error?.code === 'not_found') {
    return (
      <Screen header={header}>
        <ScrollContent>
          <StatusMessage
            icon="person-remove-outline"
            tone="neutral"
            title={t('moderation.members.deleted')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {userResult.data ? (
        <PaginatedList
          result={postsResult}
          renderItem={renderPost}
          header={<MemberDetail result={userResult} />}
          emptyState={
            <StatusMessage
              icon="chatbubbles-outline"
              title={t('moderation.members.noPosts')}
              isCompact
            />
          }
          onReload={() => Promise.all([userResult.refetch(), postsResult.reloadList()])}
        />
      ) : (
        <ScrollContent result={userResult}>
          <LoadFallback result={userResult} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
