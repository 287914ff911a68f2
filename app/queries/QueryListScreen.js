import { useTranslation } from 'react-i18next';
import { useQueryList } from '../../api/queries';
import { ConfirmEmailPrompt } from '../../components/account/ConfirmEmailPrompt';
import { HelpPromptCard } from '../../components/helpRequests/HelpPromptCard';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { NoQueries } from '../../components/queries/NoQueries';
import { QueryDraftRow } from '../../components/queries/QueryDraftRow';
import { QueryFilterBar } from '../../components/queries/QueryFilterBar';
import { QueryList } from '../../components/queries/QueryList';
import { SearchButton } from '../../components/search/SearchButton';
import { AddButton } from '../../components/ui/AddButton';
import { useSavedFilters } from '../../hooks/useFilters';

const LIST_HEADER = (
  <>
    <QueryDraftRow />
    <HelpPromptCard />
  </>
);

export function QueryListScreen({ navigation }) {
  const { t } = useTranslation();
  const filters = useSavedFilters('queryFilters');
  const queriesResult = useQueryList(filters.params);
  const header = (
    <TabHeader title={t('queries.title')}>
      <SearchButton label={t('search.queries.field')} routeName="QuerySearch" />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ConfirmEmailPrompt isBanner />
      <QueryFilterBar filters={filters} />
      <QueryList
        result={queriesResult}
        filterKey={filters.filterKey}
        header={LIST_HEADER}
        emptyState={<NoQueries filters={filters} />}
        hasAddButton
        isFallbackCompact={false}
      />
      <AddButton
        label={t('queries.form.newTitle')}
        onPress={() => navigation.navigate('NewQuery')}
      />
    </Screen>
  );
}
