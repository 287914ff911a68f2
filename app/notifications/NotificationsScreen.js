import { useTranslation } from 'react-i18next';
import { useNotificationList, useUnreadCount } from '../../api/notifications';
import { useMarkAllNotificationsRead } from '../../api/writes/notifications';
import { BackHeader, HeaderTextButton } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { GroupedList } from '../../components/lists/GroupedList';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useAction } from '../../hooks/useAction';
import { getRecencyTitle } from '../../utils/dates';

function renderNotification(notification) {
  return <NotificationRow notification={notification} />;
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const notificationsResult = useNotificationList();
  const unreadCount = useUnreadCount();
  const { runAction: markAllRead } = useAction(useMarkAllNotificationsRead());

  const header = (
    <BackHeader title={t('notifications.title')}>
      {unreadCount > 0 && (
        <HeaderTextButton label={t('notifications.markAllRead')} isWrite onPress={markAllRead} />
      )}
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <GroupedList
        result={notificationsResult}
        renderRow={renderNotification}
        getGroupTitle={getRecencyTitle}
        emptyState={
          <StatusMessage
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}
