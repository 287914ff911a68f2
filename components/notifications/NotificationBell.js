import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../api/notifications';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.bell', { count: unreadCount })}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.primaryFill }]}>
          <Text variant="tab" color="onPrimary" isBold allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
});
