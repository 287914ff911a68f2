import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClockTick } from '../../store/clockStore';
import { getQueryAdviceStatus } from '../../utils/advice';
import { formatAge, formatLongAge } from '../../utils/dates';
import { joinLabel } from '../../utils/text';
import { CategoryLine } from '../content/CategoryLine';
import { MatchExcerpt } from '../content/MatchExcerpt';
import { AdviceStatusBadge } from '../notices/AdviceStatusBadge';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { HighlightedText } from '../ui/HighlightedText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { QueryStateBadge } from './QueryStateBadge';

export const QueryCard = memo(function QueryCard({ post: query, style, ...props }) {
  const { t } = useTranslation();
  useClockTick();
  const navigation = useNavigation();
  const isUnanswered = query.state === 'open' && query.replyCount === 0;
  const replyCountText = t('queries.replyCount', { count: query.replyCount });
  const newCountText =
    query.newReplies && t('queries.newReplies.count', { count: query.newReplies.count });
  const careSetting = t(`enums.CareSetting.${query.careSetting}`);
  const adviceStatus = getQueryAdviceStatus(query);
  const label = joinLabel(
    query.title,
    t(`enums.QueryState.${query.state}`),
    adviceStatus !== 'current' && t(`enums.AdviceStatus.${adviceStatus}`),
    query.categoryName,
    careSetting,
    replyCountText,
    newCountText,
    formatLongAge(query.createdAt),
  );

  return (
    <Card
      aria-label={label}
      gap="xs"
      style={[styles.card, style]}
      onPress={() => navigation.navigate('QueryDetail', { queryId: query.id })}
      {...props}
    >
      <CategoryLine categoryName={query.categoryName} detail={careSetting}>
        <Text variant="caption" color="textSecondary" style={styles.age}>
          {formatAge(query.createdAt)}
        </Text>
      </CategoryLine>
      <HighlightedText
        variant="cardTitle"
        text={query.title}
        ranges={query.highlightRanges?.title}
      />
      <MatchExcerpt post={query} />
      <Row isSpread isWrapping>
        <Row isWrapping style={styles.replies}>
          <Icon
            name={isUnanswered ? 'help-circle' : 'chatbubble-outline'}
            size={16}
            color={isUnanswered ? 'primary' : 'textSecondary'}
          />
          <Text
            variant="caption"
            color={isUnanswered ? 'text' : 'textSecondary'}
            isBold={isUnanswered}
          >
            {replyCountText}
          </Text>
          {newCountText && <Badge tone="primary" label={newCountText} />}
          <AdviceStatusBadge status={adviceStatus} />
        </Row>
        <QueryStateBadge state={query.state} adviceStatus={adviceStatus} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 11 },
  age: { alignSelf: 'flex-start' },
  replies: { flexShrink: 1, columnGap: 6, rowGap: 0 },
});
