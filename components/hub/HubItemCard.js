import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatDate } from '../../utils/dates';
import { getHubItemLabels } from '../../utils/hubLabels';
import { getAuthorName } from '../../utils/labels';
import { joinDetails, joinLabel } from '../../utils/text';
import { getHostName } from '../../utils/urls';
import { MatchExcerpt } from '../content/MatchExcerpt';
import { Card } from '../ui/Card';
import { HighlightedText } from '../ui/HighlightedText';
import { Text } from '../ui/Text';
import { HubItemLabels } from './HubItemLabels';

export const HubItemCard = memo(function HubItemCard({ post: hubItem, ...props }) {
  const navigation = useNavigation();
  const details = [
    getAuthorName(hubItem.author),
    formatDate(hubItem.createdAt),
    hubItem.url && getHostName(hubItem.url),
  ];
  const { type, area } = getHubItemLabels(hubItem);
  const label = joinLabel(hubItem.title, type, area, ...details);

  return (
    <Card
      aria-label={label}
      onPress={() => navigation.navigate('HubItemDetail', { hubItemId: hubItem.id })}
      {...props}
    >
      <HubItemLabels hubItem={hubItem} />
      <HighlightedText
        variant="cardTitle"
        text={hubItem.title}
        ranges={hubItem.highlightRanges?.title}
      />
      <MatchExcerpt post={hubItem} />
      <Text variant="caption" color="textSecondary">
        {joinDetails(...details)}
      </Text>
    </Card>
  );
});
