import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates';
import { joinDetails, joinLabel } from '../../utils/text';
import { CategoryLine } from '../content/CategoryLine';
import { Card } from '../ui/Card';
import { IconCaption } from '../ui/IconCaption';
import { HighlightedText } from './HighlightedText';

/** `entry` is a search result, or a full entry, which has no excerpt and no highlights. */
export const EntryCard = memo(function EntryCard({ post: entry, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, excerpt, highlightRanges, categoryName } = entry;
  const profession = t(`enums.Profession.${entry.adviceAuthorProfession}`);
  const acceptance = t('databank.accepted', { date: formatDate(entry.acceptedAt) });

  return (
    <Card
      aria-label={joinLabel(title, categoryName, profession, acceptance)}
      accessibilityHint={excerpt}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      {...props}
    >
      <CategoryLine categoryName={categoryName} />
      <HighlightedText variant="cardTitle" text={title} ranges={highlightRanges?.title} />
      {Boolean(excerpt) && (
        <HighlightedText
          variant="bodySmall"
          color="textSecondary"
          text={excerpt}
          ranges={highlightRanges.excerpt}
        />
      )}
      <IconCaption icon="checkmark-circle" iconColor="success">
        {joinDetails(profession, acceptance)}
      </IconCaption>
    </Card>
  );
});
