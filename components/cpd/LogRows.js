import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatCalendarDate, toCalendarDate } from '../../utils/calendarDates';
import { listRecordDetails } from '../../utils/cpd';
import { joinDetails, joinLabel } from '../../utils/text';
import { Circle } from '../ui/Circle';
import { Decoration } from '../ui/Decoration';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DAY_PATTERN = 'd MMM';

const ICON_BY_TARGET_TYPE = {
  query: { icon: 'chatbubbles', tone: 'info' },
  databank: { icon: 'library', tone: 'primary' },
  hub: { icon: 'school', tone: 'success' },
};
const DEFAULT_ICON = { icon: 'ribbon', tone: 'neutral' };

function LogRow({ title, details, actionLabel, leading, onPress, children }) {
  return (
    <Touchable aria-label={joinLabel(title, ...details, actionLabel)} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <Decoration>{leading}</Decoration>
        <Column isFlexible>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(...details)}
          </Text>
        </Column>
        {children}
      </Row>
    </Touchable>
  );
}

export function RecordRow({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LogRow
      title={record.title || t('cpd.removedTitle')}
      details={listRecordDetails(record, DAY_PATTERN)}
      leading={<Circle size={36} {...(ICON_BY_TARGET_TYPE[record.targetType] ?? DEFAULT_ICON)} />}
      onPress={() => navigation.navigate('EditCpdRecord', { record })}
    >
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </LogRow>
  );
}

export function SuggestionRow({ suggestion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetType, targetId, title, action, occurredAt } = suggestion;
  const activityDate = toCalendarDate(occurredAt);
  const params = { targetType, targetId, title, activityDate, isParticipatory: true };

  return (
    <LogRow
      title={title}
      details={[
        t(`cpd.suggestions.actions.${action}`),
        formatCalendarDate(activityDate, DAY_PATTERN),
      ]}
      actionLabel={t('cpd.add')}
      onPress={() => navigation.navigate('NewCpdRecord', params)}
    >
      <Text variant="label" color="primary">
        {t('cpd.suggestions.add')}
      </Text>
    </LogRow>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
