import { useTranslation } from 'react-i18next';
import { useEntryDetail, useEntryPreview } from '../../api/databank';
import { useEntryRelatedAdvice } from '../../api/related';
import { BookmarkButton } from '../../components/bookmarks/BookmarkButton';
import { CategoryLine } from '../../components/content/CategoryLine';
import { DetailFallback } from '../../components/content/DetailFallback';
import { ShareButton } from '../../components/content/ShareButton';
import { EntryContent } from '../../components/databank/EntryContent';
import { EntryMenu } from '../../components/databank/EntryMenu';
import { RelatedEntries } from '../../components/databank/RelatedEntries';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DisclaimerBanner } from '../../components/ui/DisclaimerBanner';
import { Column } from '../../components/ui/Flex';
import { Text } from '../../components/ui/Text';
import { Title } from '../../components/ui/Title';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatLongDate } from '../../utils/dates';
import { buildEntrySummary } from '../../utils/summaries';

function EntryHeading({ entry }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <CategoryLine categoryName={entry.categoryName} />
      <Title selectable>{entry.title}</Title>
      <Text variant="caption" color="textSecondary">
        {t('databank.accepted', { date: formatLongDate(entry.acceptedAt) })}
      </Text>
    </Column>
  );
}

export function EntryDetailScreen({ route }) {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const entryResult = useEntryDetail(entryId);
  const entry = entryResult.data;
  const entryPreview = useEntryPreview(entryId);
  const headingEntry = entry ?? entryPreview;
  const relatedResult = useEntryRelatedAdvice(entryId);
  useRefetchOnFocus(entryResult);

  const header = (
    <BackHeader title={t('databank.title')}>
      {entry && (
        <>
          <BookmarkButton targetType="databank" target={entry} />
          <ShareButton buildText={() => buildEntrySummary(entry)} />
          <EntryMenu entry={entry} />
        </>
      )}
    </BackHeader>
  );

  return (
    <Screen header={header} banner={<DisclaimerBanner />}>
      <ScrollContent result={entryResult} isBelowBanner>
        {headingEntry && <EntryHeading entry={headingEntry} />}
        {entry ? (
          <EntryContent entry={entry} />
        ) : (
          <DetailFallback result={entryResult} targetType="databank" targetId={entryId} />
        )}
        {entry && <RelatedEntries result={relatedResult} />}
      </ScrollContent>
    </Screen>
  );
}
