import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraftRelatedPosts } from '../../api/related';
import { POST_TYPES } from '../../constants/postTypes';
import { SPACING, TONES } from '../../constants/theme';
import { useSearchText } from '../../hooks/useSearchText';
import { describeLeadingNotice, getAdviceStatus } from '../../utils/advice';
import { joinLabel } from '../../utils/text';
import { NoticeExcerpt } from '../notices/NoticeExcerpt';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_POST_COUNT = 3;

function RelatedPostsCard({ targetType, posts, heading, icon, tone }) {
  const navigation = useNavigation();
  const { screenName, idParam } = POST_TYPES[targetType];
  const { foreground, background } = TONES[tone];
  if (posts.length === 0) {
    return null;
  }

  return (
    <Card background={background} border={background} style={styles.card}>
      <Row>
        <Icon name={icon} size={16} color={foreground} />
        <Text role="heading" variant="label" color={foreground}>
          {heading}
        </Text>
      </Row>
      {posts.slice(0, MAX_POST_COUNT).map(({ id, title, notices }) => (
        <Touchable
          key={id}
          aria-label={joinLabel(title, describeLeadingNotice({ notices }))}
          onPress={() => navigation.navigate(screenName, { [idParam]: id })}
          style={styles.post}
        >
          <Row isSpread>
            <Text variant="bodySmall">{title}</Text>
            <Icon name="chevron-forward" size={16} />
          </Row>
          <NoticeExcerpt notices={notices} />
        </Touchable>
      ))}
    </Card>
  );
}

/** Lists the entries and open queries that resemble the query in the surrounding form. */
export function RelatedPostsPanel() {
  const { t } = useTranslation();
  const [draftId, title, body] = useWatch({ name: ['id', 'title', 'body'] });
  const { entries, queries } = useDraftRelatedPosts({
    title: useSearchText(title, 'draftSearchDebounceMs'),
    body: useSearchText(body, 'draftSearchDebounceMs'),
  });
  const isEveryEntryCurrent = entries.every((entry) => getAdviceStatus(entry) === 'current');

  return (
    <>
      <RelatedPostsCard
        targetType="databank"
        posts={entries}
        heading={t('search.relatedInForm')}
        icon="library"
        tone={isEveryEntryCurrent ? 'success' : 'neutral'}
      />
      <RelatedPostsCard
        targetType="query"
        // The server has the query with draftId if the response to its creation was lost.
        posts={queries.filter(({ id }) => id !== draftId)}
        heading={t('search.similarQueries')}
        icon="chatbubbles"
        tone="info"
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: 6 },
  post: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
