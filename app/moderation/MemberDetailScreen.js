import { useTranslation } from 'react-i18next';
import { useUserDetail } from '../../api/moderation';
import { RegistrationDetails } from '../../components/account/RegistrationDetails';
import { StatusReasonNotice } from '../../components/account/StatusReasonNotice';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { UserHeading } from '../../components/moderation/UserHeading';
import { UserStatusBadge } from '../../components/moderation/UserStatusBadge';
import { UserStatusSheet } from '../../components/moderation/UserStatusSheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { Row } from '../../components/ui/Flex';
import { LoadFallback } from '../../components/ui/LoadFallback';
import { Notice } from '../../components/ui/Notice';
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

function MemberDetail({ user }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <UserHeading user={user} />
        <Row>
          <UserStatusBadge user={user} />
        </Row>
      </Card>
      <StatusReasonNotice user={user} />
      <RegistrationDetails user={user}>
        {user.verifiedName && (
          <DetailRow label={t('moderation.verifiedAs')} value={user.verifiedName} />
        )}
        <DetailRow label={t('auth.fields.email')} value={user.email} />
        <DetailRow
          label={t('moderation.emailConfirmed')}
          value={user.emailConfirmed ? t('common.yes') : t('common.no')}
        />
        <DetailRow label={t('moderation.members.joined')} value={formatDate(user.createdAt)} />
      </RegistrationDetails>
      <StatusChangeButton user={user} />
    </>
  );
}

export function MemberDetailScreen({ route }) {
  const { t } = useTranslation();
  const userResult = useUserDetail(route.params.userId);

  return (
    <Screen
      header={<BackHeader title={t('moderation.members.detailTitle')} />}
      updatedAt={userResult.dataUpdatedAt}
    >
      <ScrollContent result={userResult}>
        {userResult.data ? (
          <MemberDetail user={userResult.data} />
        ) : (
          <LoadFallback result={userResult} />
        )}
      </ScrollContent>
    </Screen>
  );
}
