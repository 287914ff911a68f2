import { useTranslation } from 'react-i18next';
import { useHubItemList } from '../../api/hub';
import { HubFilterBar } from '../../components/hub/HubFilterBar';
import { HubItemList } from '../../components/hub/HubItemList';
import { NoHubItems } from '../../components/hub/NoHubItems';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { NoFilterMatches } from '../../components/lists/NoFilterMatches';
import { SearchButton } from '../../components/search/SearchButton';
import { AddButton } from '../../components/ui/AddButton';
import { useFilters } from '../../hooks/useFilters';

export function HubListScreen({ navigation }) {
  const { t } = useTranslation();
  const filters = useFilters();
  const hubItemsResult = useHubItemList(filters.params);
  const emptyState = filters.isFiltered ? (
    <NoFilterMatches title={t('hub.noMatches')} onClear={filters.clearFilters} />
  ) : (
    <NoHubItems title={t('hub.empty')} />
  );
  const header = (
    <TabHeader title={t('hub.title')}>
      <SearchButton label={t('search.hub.field')} routeName="HubSearch" />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <HubFilterBar filters={filters} />
      <HubItemList
        result={hubItemsResult}
        filterKey={filters.filterKey}
        emptyState={emptyState}
        hasAddButton
      />
      <AddButton label={t('hub.form.newTitle')} onPress={() => navigation.navigate('NewHubItem')} />
    </Screen>
  );
}
