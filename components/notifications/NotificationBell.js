import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnreadCount } from '../../api/notifications';
import { CountBadge } from '../ui/CountBadge';
import { IconButton } from '../ui/IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.bell', { count: unreadCount })}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { top: 2, left: 20 } });
