import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHiddenEntryList } from '../../api/moderation';
import { useCurateEntry } from '../../api/writes/databank';
import { Byline } from '../../components/content/Byline';
import { CategoryLine } from '../../components/content/CategoryLine';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PaginatedList } from '../../components/lists/PaginatedList';
import { AdviceStatusBadge } from '../../components/notices/AdviceStatusBadge';
import { NoticeList } from '../../components/notices/NoticeList';
import { BodyText } from '../../components/ui/BodyText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Card } from '../../components/ui/Card';
import { ScreenLinkRow } from '../../components/ui/ScreenLinkRow';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';

function HiddenEntryCard({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const curateEntry = useCurateEntry(entry.id);
  const { runAction: unhideEntry, isPending } = useAction(() => curateEntry({ hidden: false }), {
    successMessage: (availableEntry) =>
      availableEntry
        ? t('moderation.hiddenEntries.unhidden')
        : t('moderation.hiddenEntries.underReview'),
  });

  return (
    <Card role="group" aria-label={entry.title}>
      <CategoryLine categoryName={entry.categoryName}>
        <AdviceStatusBadge status="hidden" />
      </CategoryLine>
      <Text variant="cardTitle">{entry.title}</Text>
      <NoticeList notices={entry.notices} />
      <BodyText variant="bodySmall" text={entry.adviceBody} />
      <Byline
        author={entry.adviceAuthor}
        profession={entry.adviceAuthorProfession}
        createdAt={entry.acceptedAt}
      />
      <ScreenLinkRow
        routeName="QueryDetail"
        params={{ queryId: entry.queryId }}
        icon="chatbubbles-outline"
        label={t('databank.openQuery')}
      />
      <ButtonRow>
        <Button
          label={t('notices.add')}
          variant="secondary"
          isCompact
          isWrite
          onPress={() =>
            navigation.navigate('NewNotice', { entryId: entry.id, title: entry.title })
          }
        />
        <Button
          label={t('moderation.hiddenEntries.unhide')}
          variant="secondary"
          icon="eye-outline"
          isCompact
          isWrite
          isBusy={isPending}
          onPress={unhideEntry}
        />
      </ButtonRow>
    </Card>
  );
}

function renderHiddenEntry({ item }) {
  return <HiddenEntryCard key={item.id} entry={item} />;
}

export function HiddenEntriesScreen() {
  const { t } = useTranslation();
  const entriesResult = useHiddenEntryList();

  return (
    <Screen header={<BackHeader title={t('moderation.hiddenEntries.title')} />}>
      <PaginatedList
        result={entriesResult}
        renderItem={renderHiddenEntry}
        emptyState={
          <StatusMessage
            icon="eye-outline"
            title={t('moderation.hiddenEntries.emptyTitle')}
            message={t('moderation.hiddenEntries.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
