import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { POST_TYPES } from '../../constants/postTypes';
import { SPACING } from '../../constants/theme';
import { joinLabel } from '../../utils/text';
import { MatchExcerpt } from '../content/MatchExcerpt';
import { Column, Row } from '../ui/Flex';
import { Group } from '../ui/Group';
import { HighlightedText } from '../ui/HighlightedText';
import { Icon } from '../ui/Icon';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

const MAX_POST_COUNT = 3;

function PostPreview({ targetType, post, description }) {
  const navigation = useNavigation();
  const { screenName, idParam } = POST_TYPES[targetType];

  return (
    <Touchable
      aria-label={joinLabel(post.title, description)}
      style={styles.row}
      onPress={() => navigation.navigate(screenName, { [idParam]: post.id })}
    >
      <Row gap="md">
        <Column isFlexible>
          <HighlightedText variant="label" text={post.title} ranges={post.highlightRanges?.title} />
          <MatchExcerpt post={post} />
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

/** The first of the `posts` of `targetType` that a search found, with a link to all of them. */
export function PostPreviews({ targetType, title, posts, describePost, onSeeAll }) {
  const { t } = useTranslation();
  if (posts.length === 0) {
    return null;
  }

  return (
    <Column style={styles.section}>
      <SectionHeading title={title}>
        <TextButton
          label={t('search.seeAll')}
          aria-label={joinLabel(t('search.seeAll'), title)}
          onPress={onSeeAll}
        />
      </SectionHeading>
      <Group>
        {posts.slice(0, MAX_POST_COUNT).map((post) => (
          <PostPreview
            key={post.id}
            targetType={targetType}
            post={post}
            description={describePost(post)}
          />
        ))}
      </Group>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The touch target of "See all" supplies the space above the heading.
  section: { marginTop: -SPACING.sm },
  row: { paddingVertical: SPACING.md },
});
