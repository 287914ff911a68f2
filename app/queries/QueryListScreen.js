import { useTranslation } from 'react-i18next';
import { ENUMS } from '../../api/generated/constraints';
import { useQueryList } from '../../api/queries';
import { ConfirmEmailPrompt } from '../../components/account/ConfirmEmailPrompt';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { CategoriesRetryChip } from '../../components/lists/CategoriesRetryChip';
import { FilterChip } from '../../components/lists/FilterChip';
import { NoFilterMatches } from '../../components/lists/NoFilterMatches';
import { AskQueryButton } from '../../components/queries/AskQueryButton';
import { QueryList } from '../../components/queries/QueryList';
import { AddButton } from '../../components/ui/AddButton';
import { ChipBar, ToggleChip } from '../../components/ui/Chip';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useCategoryFilterOptions } from '../../hooks/useCategoryFilterOptions';
import { useFilters } from '../../hooks/useFilters';
import { useCurrentUserId } from '../../store/sessionStore';
import { buildOptions } from '../../utils/labels';

function QueryFilterBar({ filters }) {
  const { t } = useTranslation();
  const userId = useCurrentUserId();
  const categoryOptions = useCategoryFilterOptions(filters.getPickerProps('category'));

  return (
    <ChipBar>
      <CategoriesRetryChip />
      {categoryOptions.length > 0 && (
        <FilterChip
          label={t('common.category')}
          allLabel={t('queries.filters.allCategories')}
          options={categoryOptions}
          {...filters.getPickerProps('category')}
        />
      )}
      <ToggleChip
        label={t('queries.filters.mine')}
        {...filters.getToggleProps('authorId', userId)}
      />
      {buildOptions(ENUMS.QueryState, 'QueryState').map(({ value, label }) => (
        <ToggleChip key={value} label={label} {...filters.getToggleProps('state', value)} />
      ))}
      <ToggleChip
        label={t('queries.filters.unanswered')}
        {...filters.getToggleProps('unanswered', true)}
      />
    </ChipBar>
  );
}

export function QueryListScreen({ navigation }) {
  const { t } = useTranslation();
  const filters = useFilters();
  const queriesResult = useQueryList(filters.params);

  const emptyState = filters.isFiltered ? (
    <NoFilterMatches title={t('queries.noMatches')} onClear={filters.clearFilters} />
  ) : (
    <StatusMessage icon="chatbubbles-outline" title={t('queries.empty')}>
      <AskQueryButton />
    </StatusMessage>
  );

  return (
    <Screen header={<TabHeader title={t('queries.title')} />}>
      <ConfirmEmailPrompt isBanner />
      <QueryFilterBar filters={filters} />
      <QueryList
        result={queriesResult}
        filterKey={filters.filterKey}
        emptyState={emptyState}
        hasAddButton
      />
      <AddButton
        label={t('queries.form.newTitle')}
        onPress={() => navigation.navigate('NewQuery')}
      />
    </Screen>
  );
}
