import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ADVICE_STATUSES } from '../../constants/adviceStatuses';
import { useClockTick } from '../../store/clockStore';
import { describeLeadingNotice, getAdviceStatus } from '../../utils/advice';
import { formatAge } from '../../utils/dates';
import { describeEndorsements } from '../../utils/labels';
import { joinDetails, joinLabel } from '../../utils/text';
import { buildExcerpt } from '../../utils/wordMatching';
import { NoticeExcerpt } from '../notices/NoticeExcerpt';
import { Card } from '../ui/Card';
import { IconCaption } from '../ui/IconCaption';
import { Text } from '../ui/Text';

export function OwnReplyCard({ reply }) {
  const { t } = useTranslation();
  useClockTick();
  const navigation = useNavigation();
  const status = getAdviceStatus(reply);
  const { icon, tone } = ADVICE_STATUSES[status];
  const statusLabel = reply.accepted && t(`enums.AdviceStatus.${status}`);
  // numberOfLines would truncate inside a number, and show "<30" as "<3…".
  const excerpt = buildExcerpt(reply.body, []);
  const details = joinDetails(
    statusLabel,
    formatAge(reply.createdAt),
    reply.endorsementCount > 0 && describeEndorsements(reply),
  );

  return (
    <Card
      aria-label={joinLabel(
        reply.queryTitle,
        statusLabel,
        describeLeadingNotice(reply),
        reply.body,
      )}
      onPress={() => navigation.navigate('QueryDetail', { queryId: reply.queryId })}
    >
      <Text variant="cardTitle">{reply.queryTitle}</Text>
      <NoticeExcerpt notices={reply.notices} />
      <Text variant="bodySmall" color="textSecondary">
        {excerpt}
      </Text>
      <IconCaption
        icon={reply.accepted ? icon : 'chatbubble-outline'}
        iconColor={reply.accepted ? tone : 'textSecondary'}
      >
        {details}
      </IconCaption>
    </Card>
  );
}
