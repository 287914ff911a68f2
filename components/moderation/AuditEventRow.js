import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '../../context/SheetContext';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { describeAuditEvent } from '../../utils/auditEvents';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Circle } from '../ui/Circle';
import { Decoration } from '../ui/Decoration';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { ErasePostSheet } from './ErasePostSheet';

const ICON_SIZE = 40;
const ICON_BY_TARGET_TYPE = { user: 'person', databank: 'library', category: 'pricetag' };

function AuditEventSummary({ event }) {
  const { title, subject, details, actorName } = describeAuditEvent(event);
  const icon = ICON_BY_TARGET_TYPE[event.targetType] ?? 'flag';

  return (
    <Row gap="md" isTopAligned style={[styles.row, event.isErasable && styles.aboveButton]}>
      <Decoration>
        <Circle size={ICON_SIZE} tone="neutral" icon={icon} />
      </Decoration>
      <Column isFlexible>
        <Text variant="label">{title}</Text>
        <Text variant="bodySmall">{subject}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="bodySmall" color="textSecondary">
            {detail}
          </Text>
        ))}
        <Text variant="caption" color="textSecondary">
          {joinDetails(actorName, formatDateTime(event.createdAt))}
        </Text>
      </Column>
    </Row>
  );
}

/** Returns a handler that opens the event's target, or its author when the post is unavailable. */
function useOpenHandler({ targetType, targetId, targetName, queryId, authorId }) {
  const navigation = useNavigation();
  const openTarget = useOpenTarget();

  if (targetType === 'category') {
    return () => navigation.navigate('Categories');
  }
  if (queryId) {
    return () => openTarget({ targetType: 'query', targetId: queryId });
  }
  if (targetType === 'hub' && targetName) {
    return () => openTarget({ targetType, targetId });
  }
  const userId = targetType === 'user' && targetName ? targetId : authorId;
  return userId && (() => navigation.navigate('MemberDetail', { userId }));
}

export function AuditEventRow({ event }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const handleOpen = useOpenHandler(event);
  const { targetType, targetId } = event;
  const summary = <AuditEventSummary event={event} />;

  return (
    <>
      {handleOpen ? (
        <Touchable onPress={handleOpen}>{summary}</Touchable>
      ) : (
        <View accessible>{summary}</View>
      )}
      {event.isErasable && (
        <Row gap="md">
          <Decoration>
            <View style={styles.iconSpacer} />
          </Decoration>
          <TextButton
            label={t('moderation.erasure.action')}
            isWrite
            onPress={() =>
              openSheet(<ErasePostSheet targetType={targetType} targetId={targetId} />)
            }
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  aboveButton: { paddingBottom: 0 },
  iconSpacer: { width: ICON_SIZE },
});
