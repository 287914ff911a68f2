import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockTick } from '../../store/clockStore';
import { formatAge, formatLongAge } from '../../utils/dates';
import { joinDetails, joinLabel } from '../../utils/text';
import { CategoryLine } from '../content/CategoryLine';
import { Card } from '../ui/Card';
import { IconCaption } from '../ui/IconCaption';
import { Text } from '../ui/Text';
import { QueryStateBadge } from './QueryStateBadge';

export const QueryCard = memo(function QueryCard({ post: query, ...props }) {
  const { t } = useTranslation();
  useClockTick();
  const navigation = useNavigation();
  const replyCountText = t('queries.replyCount', { count: query.replyCount });
  const careSetting = t(`enums.CareSetting.${query.careSetting}`);
  const label = joinLabel(
    query.title,
    t(`enums.QueryState.${query.state}`),
    query.categoryName,
    careSetting,
    replyCountText,
    formatLongAge(query.createdAt),
  );

  return (
    <Card
      aria-label={label}
      onPress={() => navigation.navigate('QueryDetail', { queryId: query.id })}
      {...props}
    >
      <CategoryLine categoryName={query.categoryName}>
        <QueryStateBadge state={query.state} />
      </CategoryLine>
      <Text variant="cardTitle">{query.title}</Text>
      <IconCaption icon="chatbubble-outline">
        {joinDetails(replyCountText, careSetting, formatAge(query.createdAt))}
      </IconCaption>
    </Card>
  );
});
