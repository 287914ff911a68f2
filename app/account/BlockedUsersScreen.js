import { useTranslation } from 'react-i18next';
import { useBlockedUserList } from '../../api/blocks';
import { Byline } from '../../components/content/Byline';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PaginatedList } from '../../components/lists/PaginatedList';
import { Card } from '../../components/ui/Card';
import { useHasLargeText } from '../../components/ui/fontScale';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { TextButton } from '../../components/ui/TextButton';
import { useUnblockUser } from '../../hooks/useUnblockUser';

function BlockedUserCard({ user }) {
  const { t } = useTranslation();
  const { runAction: unblockUser } = useUnblockUser(user);
  const hasLargeText = useHasLargeText();
  const unblockButton = (
    <TextButton
      label={t('content.unblock.shortAction')}
      aria-label={t('content.unblock.action', { name: user.name })}
      alignSelf={hasLargeText ? 'flex-start' : 'center'}
      isWrite
      onPress={unblockUser}
    />
  );

  return (
    <Card>
      <Byline author={user}>{!hasLargeText && unblockButton}</Byline>
      {hasLargeText && unblockButton}
    </Card>
  );
}

function renderBlockedUser({ item }) {
  return <BlockedUserCard key={item.id} user={item} />;
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const usersResult = useBlockedUserList();

  return (
    <Screen header={<BackHeader title={t('profile.blocked.title')} />}>
      <PaginatedList
        result={usersResult}
        renderItem={renderBlockedUser}
        emptyState={
          <StatusMessage
            icon="people-outline"
            title={t('profile.blocked.emptyTitle')}
            message={t('profile.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
