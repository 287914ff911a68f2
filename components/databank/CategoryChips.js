import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/categories';
import { buildCategoryOptions } from '../../utils/labels';
import { ChipBar, ToggleChip } from '../ui/Chip';

export function CategoryChips({ categoryId, onChange }) {
  const { t } = useTranslation();
  const options = buildCategoryOptions(useCategories().data);
  if (options.length === 0) {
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
    </ChipBar>
  );
}
