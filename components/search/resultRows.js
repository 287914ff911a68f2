import { t } from '../../i18n';
import { buildSearchSections } from '../../utils/searchSections';
import { EntryCard } from '../databank/EntryCard';
import { SectionHeading } from '../ui/SectionHeading';
import { SearchStatus } from './SearchStatus';

function buildRelatedRows(related, { otherNames, relatedStatus }) {
  const statusRows =
    relatedStatus === 'complete' ? [] : [{ id: 'status', rowType: 'status', relatedStatus }];
  if (related.length === 0) {
    return statusRows;
  }
  const caption =
    otherNames.length > 0 && t('search.alsoSearched', { names: otherNames.join(', ') });
  const heading = { id: 'related', rowType: 'heading', title: t('search.related'), caption };
  return [heading, ...related, ...statusRows];
}

/** Returns the list rows for a useDataBankSearch result. A row without `rowType` is an entry. */
export function buildResultRows(search) {
  const { topMatches, related, otherMatches } = buildSearchSections(
    search.matchesResult.items,
    search.relatedEntries,
  );
  const rows = [...topMatches, ...buildRelatedRows(related, search)];
  if (related.length > 0 && otherMatches.length > 0) {
    rows.push({ id: 'otherMatches', rowType: 'heading', title: t('search.otherMatches') });
  }
  return [...rows, ...otherMatches];
}

export function getResultRowType({ rowType = 'entry' }) {
  return rowType;
}

export function renderResultRow({ item: row }) {
  switch (row.rowType) {
    case 'heading':
      return <SectionHeading title={row.title} caption={row.caption} />;
    case 'status':
      return <SearchStatus status={row.relatedStatus} />;
    default:
      return <EntryCard post={row} />;
  }
}
