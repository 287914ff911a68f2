import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeLeadingNotice, getAdviceStatus } from '../../utils/advice';
import { formatDate } from '../../utils/dates';
import { joinDetails, joinLabel } from '../../utils/text';
import { CategoryLine } from '../content/CategoryLine';
import { MatchExcerpt } from '../content/MatchExcerpt';
import { AdviceStatusBadge } from '../notices/AdviceStatusBadge';
import { Card } from '../ui/Card';
import { HighlightedText } from '../ui/HighlightedText';
import { IconCaption } from '../ui/IconCaption';

/** `entry` is a search result, or a full entry, which has no excerpt and no highlights. */
export const EntryCard = memo(function EntryCard({ post: entry, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, highlightRanges, categoryName, endorsementCount } = entry;
  const status = getAdviceStatus(entry);
  const isCurrent = status === 'current';
  const noticeText = describeLeadingNotice(entry);
  const excerpt = noticeText ?? entry.excerpt;
  const profession = t(`enums.Profession.${entry.adviceAuthorProfession}`);
  const date = formatDate(entry.acceptedAt);
  const statusText = !isCurrent && t(`enums.AdviceStatus.${status}`);
  const endorsementText =
    isCurrent &&
    endorsementCount > 0 &&
    t('databank.endorsementCount', { count: endorsementCount });

  return (
    <Card
      aria-label={joinLabel(
        title,
        statusText,
        categoryName,
        profession,
        t('databank.accepted', { date }),
      )}
      accessibilityHint={excerpt}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      {...props}
    >
      <CategoryLine categoryName={categoryName}>
        <AdviceStatusBadge status={status} />
      </CategoryLine>
      <HighlightedText variant="cardTitle" text={title} ranges={highlightRanges?.title} />
      <MatchExcerpt post={noticeText ? { excerpt: noticeText } : entry} />
      <IconCaption icon="checkmark-circle" iconColor={isCurrent ? 'success' : 'textSecondary'}>
        {joinDetails(profession, endorsementText, date)}
      </IconCaption>
    </Card>
  );
});
