import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSubscribedCategoryIds } from '../../api/categorySubscriptions';
import { useCategoryFilterOptions } from '../../hooks/useCategoryFilterOptions';
import { useCurrentUserId } from '../../store/sessionStore';
import { CategoriesRetryChip } from '../lists/CategoriesRetryChip';
import { FilterChip } from '../lists/FilterChip';
import { ChipBar, ToggleChip } from '../ui/Chip';

function SubscribedCategoriesChip({ isSelected, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: categoryIds, error } = useSubscribedCategoryIds({ refetchOnMount: false });
  // A version 1 server has neither the route nor the filter.
  if (error?.code === 'not_found' && !isSelected) {
    return null;
  }

  function handlePress() {
    if (!isSelected && categoryIds?.length === 0) {
      navigation.navigate('CategorySubscriptions', { enablesFilter: true });
    } else {
      onPress();
    }
  }

  return (
    <ToggleChip label={t('queries.filters.forYou')} isSelected={isSelected} onPress={handlePress} />
  );
}

function StatusChip({ filters }) {
  const { t } = useTranslation();
  const { state, unanswered } = filters.params;

  function setStatus(status) {
    filters.setFilters(
      status === 'unanswered'
        ? { state: undefined, unanswered: true }
        : { state: status, unanswered: undefined },
    );
  }

  return (
    <FilterChip
      label={t('queries.filters.status')}
      allLabel={t('queries.filters.anyStatus')}
      options={[
        { value: 'open', label: t('enums.QueryState.open') },
        { value: 'unanswered', label: t('queries.filters.unanswered') },
        { value: 'resolved', label: t('enums.QueryState.resolved') },
      ]}
      value={unanswered ? 'unanswered' : state}
      onChange={setStatus}
    />
  );
}

export function QueryFilterBar({ filters }) {
  const { t } = useTranslation();
  const userId = useCurrentUserId();
  const categoryOptions = useCategoryFilterOptions(filters.getPickerProps('category'));
  const hasCategories = categoryOptions.length > 0;

  return (
    <ChipBar isWrapping={filters.isFiltered}>
      <CategoriesRetryChip />
      {(hasCategories || filters.params.subscribedCategories) && (
        <SubscribedCategoriesChip {...filters.getToggleProps('subscribedCategories', true)} />
      )}
      <ToggleChip
        label={t('queries.filters.mine')}
        {...filters.getToggleProps('authorId', userId)}
      />
      {hasCategories && (
        <FilterChip
          label={t('common.category')}
          allLabel={t('queries.filters.allCategories')}
          options={categoryOptions}
          {...filters.getPickerProps('category')}
        />
      )}
      <StatusChip filters={filters} />
    </ChipBar>
  );
}
