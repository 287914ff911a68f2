import { useTranslation } from 'react-i18next';
import { ENUMS } from '../../api/generated/constraints';
import { buildOptions } from '../../utils/labels';
import { FilterChip } from '../lists/FilterChip';
import { ChipBar, ToggleChip } from '../ui/Chip';

export function HubFilterBar({ filters }) {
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
