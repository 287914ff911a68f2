import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { getQueryAdviceStatus } from '../../utils/advice';
import { replaceLineBreaks } from '../../utils/text';
import { Byline } from '../content/Byline';
import { CategoryLine } from '../content/CategoryLine';
import { ConditionTags } from '../content/ConditionTags';
import { QueryAdviceWarning } from '../notices/QueryAdviceWarning';
import { BodyText } from '../ui/BodyText';
import { Column, Row } from '../ui/Flex';
import { Group } from '../ui/Group';
import { IconCaption } from '../ui/IconCaption';
import { ScreenLinkRow } from '../ui/ScreenLinkRow';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Title } from '../ui/Title';
import { FollowButton } from './FollowButton';
import { QueryStateBadge } from './QueryStateBadge';

function EntryLink({ query }) {
  const { t } = useTranslation();
  // A list row, from which the screen first paints, has no isEntryAvailable.
  if (query.isEntryAvailable === false) {
    return null;
  }
  return (
    <Group>
      <ScreenLinkRow
        routeName="EntryDetail"
        params={{ entryId: query.id }}
        icon="library-outline"
        label={t('queries.resolution.openEntry')}
        description={t('queries.resolution.closed')}
      />
    </Group>
  );
}

/** Everything above a query's replies. */
export function QueryOverview({ query, onJumpToNewReplies }) {
  const { t } = useTranslation();
  const isOpen = query.state === 'open';

  return (
    <Column gap="md" style={styles.overview}>
      <Column gap="sm">
        <CategoryLine
          categoryName={query.categoryName}
          detail={t(`enums.CareSetting.${query.careSetting}`)}
        >
          <QueryStateBadge state={query.state} adviceStatus={getQueryAdviceStatus(query)} />
        </CategoryLine>
        <Title selectable>{replaceLineBreaks(query.title)}</Title>
        <Byline author={query.author} createdAt={query.createdAt} editedAt={query.editedAt} />
      </Column>
      <BodyText text={query.body} />
      <ConditionTags conditions={query.conditionTags} />
      {isOpen && query.askedCount > 0 && (
        <IconCaption icon="people-outline" iconColor="info">
          {t('queries.askedCount', { count: query.askedCount })}
        </IconCaption>
      )}
      <QueryAdviceWarning query={query} />
      {!isOpen && <EntryLink query={query} />}
      <Row isSpread style={styles.repliesHeading}>
        <Text role="heading" variant="heading">
          {t('queries.replyCount', { count: query.replyCount })}
        </Text>
        {isOpen && 'isSubscribed' in query && <FollowButton query={query} />}
      </Row>
      {onJumpToNewReplies && (
        <Row style={styles.jumpRow}>
          <TextButton
            label={t('queries.newReplies.jump')}
            icon="arrow-down"
            onPress={onJumpToNewReplies}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: SPACING.md },
  jumpRow: { marginTop: -SPACING.md },
  repliesHeading: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.xs },
});
