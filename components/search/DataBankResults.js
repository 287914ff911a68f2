import { memo } from 'react';
import { useDataBankSearch } from '../../api/search';
import { buildSavedResult } from '../../utils/savedSearch';
import { EntryCard } from '../databank/EntryCard';
import { PaginatedList } from '../lists/PaginatedList';
import { NoAdvice } from './NoAdvice';
import { buildResultRows, getResultRowType, renderResultRow } from './resultRows';
import { SavedResultsFootnote, SavedResultsHeading } from './SavedResultsLabels';
import { SearchFooter } from './SearchFooter';
import { SpellingSuggestions } from './SpellingSuggestions';

const SavedEntryCard = memo(function SavedEntryCard({ entry, searchText }) {
  return <EntryCard post={buildSavedResult(entry, searchText)} />;
});

function buildSavedListProps({ matchesResult, savedSearch }, { searchText }) {
  const { entries, totalCount, checkedAt } = savedSearch;
  return {
    result: {
      ...matchesResult,
      items: entries,
      hasNextPage: false,
      isSavedSubset: true,
      dataUpdatedAt: checkedAt,
    },
    renderItem: ({ item }) => <SavedEntryCard entry={item} searchText={searchText} />,
    savedHeading: <SavedResultsHeading matchCount={entries.length} totalCount={totalCount} />,
    footer: <SavedResultsFootnote />,
  };
}

function buildSearchListProps(search, { searchText, onSelectSuggestion }) {
  const { matchesResult, status, refetchAll } = search;
  const { suggestions } = matchesResult;
  return {
    result: { ...matchesResult, items: buildResultRows(search), refetch: refetchAll },
    header: <SpellingSuggestions suggestions={suggestions} onSelect={onSelectSuggestion} />,
    emptyState: status === 'complete' ? <NoAdvice isFiltered isCompact /> : null,
    footer: <SearchFooter search={search} searchText={searchText} />,
  };
}

function buildListProps(search, props) {
  if (search.savedSearch) {
    return buildSavedListProps(search, props);
  }
  if (props.searchText && search.matchesResult.items) {
    return buildSearchListProps(search, props);
  }
  return {
    result: search.matchesResult,
    emptyState: <NoAdvice isFiltered={props.categoryId !== undefined} />,
  };
}

/**
 * The newest entries, a search's results, or the saved entries that match. They share one
 * PaginatedList, because mounting another would refetch the failed read that selected it.
 */
export const DataBankResults = memo(function DataBankResults(props) {
  const { searchText, categoryId } = props;
  const search = useDataBankSearch({ searchText, categoryId });

  return (
    <PaginatedList
      filterKey={`${categoryId}:${searchText}`}
      renderItem={renderResultRow}
      getItemType={getResultRowType}
      onReload={search.reloadAll}
      {...buildListProps(search, props)}
    />
  );
});
