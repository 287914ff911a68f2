import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntrySearch, useRelatedEntries } from '../../api/databank';
import { CategoryChips } from '../../components/databank/CategoryChips';
import { EntryCard } from '../../components/databank/EntryCard';
import { RelatedEntries } from '../../components/databank/RelatedEntries';
import { SpellingSuggestions } from '../../components/databank/SpellingSuggestions';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { Toolbar } from '../../components/layout/Toolbar';
import { PaginatedList } from '../../components/lists/PaginatedList';
import { AskQueryButton } from '../../components/queries/AskQueryButton';
import { SearchField } from '../../components/ui/SearchField';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useSearchText } from '../../hooks/useSearchText';

const MAX_SHORT_RESULT_COUNT = 4;

function renderEntry({ item }) {
  return <EntryCard post={item} />;
}

/** Related advice follows only a short or empty result, and repeats none of it. */
function selectRelatedEntries(relatedEntries, matchingEntries) {
  if (!matchingEntries || matchingEntries.length > MAX_SHORT_RESULT_COUNT) {
    return [];
  }
  const matchingIds = matchingEntries.map(({ id }) => id);
  return relatedEntries.filter(({ id }) => !matchingIds.includes(id));
}

export function DataBankScreen() {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const [categoryId, setCategoryId] = useState();
  const searchText = useSearchText(inputText);
  const entriesResult = useEntrySearch({ searchText, categoryId });
  const relatedEntries = selectRelatedEntries(
    useRelatedEntries({ searchText, categoryId }),
    entriesResult.items,
  );

  const isFiltered = searchText !== '' || categoryId !== undefined;
  const emptyState = (
    <>
      <SpellingSuggestions suggestions={entriesResult.suggestions} onSelect={setInputText} />
      <StatusMessage
        icon="library-outline"
        title={isFiltered ? t('databank.noMatches') : t('databank.empty')}
        isCompact={relatedEntries.length > 0}
      >
        <AskQueryButton title={searchText} />
      </StatusMessage>
    </>
  );

  return (
    <Screen header={<TabHeader title={t('databank.title')} />}>
      <Toolbar isAboveChips>
        <SearchField label={t('databank.search')} value={inputText} onChangeText={setInputText} />
      </Toolbar>
      <CategoryChips categoryId={categoryId} onChange={setCategoryId} />
      <PaginatedList
        result={entriesResult}
        renderItem={renderEntry}
        filterKey={`${categoryId}:${searchText}`}
        emptyState={emptyState}
        footer={<RelatedEntries entries={relatedEntries} />}
      />
    </Screen>
  );
}
