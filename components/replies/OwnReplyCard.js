import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClockTick } from '../../store/clockStore';
import { formatAge } from '../../utils/dates';
import { describeEndorsements } from '../../utils/labels';
import { joinDetails, joinLabel } from '../../utils/text';
import { Card } from '../ui/Card';
import { IconCaption } from '../ui/IconCaption';
import { Text } from '../ui/Text';

const MAX_LINE_COUNT = 3;

export function OwnReplyCard({ reply }) {
  const { t } = useTranslation();
  useClockTick();
  const navigation = useNavigation();
  const acceptedLabel = reply.accepted && t('queries.accept.acceptedAdvice');
  const details = joinDetails(
    acceptedLabel,
    formatAge(reply.createdAt),
    reply.endorsementCount > 0 && describeEndorsements(reply),
  );

  return (
    <Card
      aria-label={joinLabel(reply.queryTitle, acceptedLabel, reply.body)}
      onPress={() => navigation.navigate('QueryDetail', { queryId: reply.queryId })}
    >
      <Text variant="cardTitle">{reply.queryTitle}</Text>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={MAX_LINE_COUNT}>
        {reply.body}
      </Text>
      <IconCaption
        icon={reply.accepted ? 'checkmark-circle' : 'chatbubble-outline'}
        iconColor={reply.accepted ? 'success' : 'textSecondary'}
      >
        {details}
      </IconCaption>
    </Card>
  );
}
