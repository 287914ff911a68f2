import { useTranslation } from 'react-i18next';
import { ENUMS } from '../../api/generated/constraints';
import { useHubItemList } from '../../api/hub';
import { HubItemList } from '../../components/hub/HubItemList';
import { NoHubItems } from '../../components/hub/NoHubItems';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { FilterChip } from '../../components/lists/FilterChip';
import { NoFilterMatches } from '../../components/lists/NoFilterMatches';
import { AddButton } from '../../components/ui/AddButton';
import { ChipBar, ToggleChip } from '../../components/ui/Chip';
import { useFilters } from '../../hooks/useFilters';
import { buildOptions } from '../../utils/labels';

function HubFilterBar({ filters }) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <FilterChip
        label={t('hub.area')}
        allLabel={t('hub.allAreas')}
        options={buildOptions(ENUMS.TherapeuticArea, 'TherapeuticArea')}
        {...filters.getPickerProps('therapeuticArea')}
      />
      {buildOptions(ENUMS.HubItemType, 'HubItemType').map(({ value, label }) => (
        <ToggleChip key={value} label={label} {...filters.getToggleProps('type', value)} />
      ))}
    </ChipBar>
  );
}

export function HubListScreen({ navigation }) {
  const { t } = useTranslation();
  const filters = useFilters();
  const hubItemsResult = useHubItemList(filters.params);
  const emptyState = filters.isFiltered ? (
    <NoFilterMatches title={t('hub.noMatches')} onClear={filters.clearFilters} />
  ) : (
    <NoHubItems title={t('hub.empty')} />
  );

  return (
    <Screen header={<TabHeader title={t('hub.title')} />}>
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
