import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getNotificationKind } from '../../api/notificationKinds';
import { useReadReceipts } from '../../api/readReceipts';
import { RADIUS } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useClockTick } from '../../store/clockStore';
import { showToast } from '../../store/toastStore';
import { formatAge, formatLongAge } from '../../utils/dates';
import { formatNotificationDetail } from '../../utils/notificationDetails';
import { joinLabel } from '../../utils/text';
import { Circle } from '../ui/Circle';
import { Decoration } from '../ui/Decoration';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const NotificationRow = memo(function NotificationRow({ notification }) {
  const { t } = useTranslation();
  useClockTick();
  const { colors } = useAppearance();
  const openTarget = useOpenTarget();
  const { markNotificationRead } = useReadReceipts();
  const { text, target, outcome, read: isRead, createdAt } = notification;
  const { icon, tone } = getNotificationKind(notification.kind, outcome);
  const detail = formatNotificationDetail(notification);

  function handlePress() {
    if (!isRead) {
      markNotificationRead(notification.id);
    }
    if (target) {
      openTarget({
        targetType: target.type,
        targetId: target.id,
        replyId: notification.replyId,
        isRead,
      });
    } else {
      showToast(t('content.unavailable.title'));
    }
  }

  return (
    <Touchable
      aria-label={joinLabel(
        text,
        detail,
        formatLongAge(createdAt),
        !isRead && t('notifications.unread'),
      )}
      onPress={handlePress}
    >
      <Row gap="md" isTopAligned style={styles.row}>
        <Decoration>
          <Circle size={40} icon={icon} tone={tone} />
        </Decoration>
        <Column isFlexible>
          <Text variant="bodySmall" isBold={!isRead}>
            {text}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatAge(createdAt)}
          </Text>
        </Column>
        <View style={[styles.unreadDot, !isRead && { backgroundColor: colors.primary }]} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  unreadDot: { width: 9, height: 9, marginTop: 6, borderRadius: RADIUS.chip },
});
