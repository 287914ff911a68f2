import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/categories';
import { useCategoryFilterOptions } from '../../hooks/useCategoryFilterOptions';
import { CategoriesRetryChip } from '../lists/CategoriesRetryChip';
import { ChipBar, ToggleChip } from '../ui/Chip';

export function CategoryChips({ categoryId, onChange }) {
  const { t } = useTranslation();
  const options = useCategoryFilterOptions({ value: categoryId, onChange });
  const { data: categories, errorUpdateCount } = useCategories();
  const hasLoadFailed = !categories && errorUpdateCount > 0;
  if (options.length === 0 && !hasLoadFailed) {
    return null;
  }

  return (
    <ChipBar>
      <ToggleChip
        label={t('common.all')}
        isSelected={!categoryId}
        onPress={() => onChange(undefined)}
      />
      {options.map(({ value, label }) => (
        <ToggleChip
          key={value}
          label={label}
          isSelected={value === categoryId}
          onPress={() => onChange(value === categoryId ? undefined : value)}
        />
      ))}
      <CategoriesRetryChip />
    </ChipBar>
  );
}
