import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Circle } from '../ui/Circle';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICON_BY_TARGET_TYPE = {
  user: 'person',
  query: 'flag',
  reply: 'flag',
  hub: 'flag',
  databank: 'library',
  category: 'pricetag',
};

function AuditEventSummary({ event }) {
  const { t } = useTranslation();
  const actorName = event.moderatorId
    ? (event.moderatorName ?? t('common.formerMember'))
    : t('moderation.auditLog.operator');

  return (
    <Row gap="md" isTopAligned style={styles.row}>
      <Circle size={40} tone="neutral" icon={ICON_BY_TARGET_TYPE[event.targetType]} />
      <Column isFlexible>
        <Text variant="label">{t(`enums.AuditAction.${event.action}`)}</Text>
        <Text variant="bodySmall">
          {event.targetName ?? t(`moderation.auditLog.missingTargets.${event.targetType}`)}
        </Text>
        {event.reason && (
          <Text variant="bodySmall" color="textSecondary">
            {t('common.quote', { text: event.reason })}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {joinDetails(actorName, formatDateTime(event.createdAt))}
        </Text>
      </Column>
    </Row>
  );
}

export function AuditEventRow({ event }) {
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const { targetType, targetId, targetName } = event;
  const summary = <AuditEventSummary event={event} />;

  function handlePress() {
    if (targetType === 'user') {
      navigation.navigate('MemberDetail', { userId: targetId });
    } else if (targetType === 'category') {
      navigation.navigate('Categories');
    } else {
      openTarget(event);
    }
  }

  // targetName is null for a deleted or removed target, and a reply has no screen of its own.
  if (!targetName || targetType === 'reply') {
    return <View accessible>{summary}</View>;
  }
  return <Touchable onPress={handlePress}>{summary}</Touchable>;
}

const styles = StyleSheet.create({ row: { paddingVertical: 14 } });
