import { useOpenSheet } from '../../context/SheetContext';
import { joinLabel } from '../../utils/text';
import { OptionSheet } from '../sheets/OptionSheet';
import { Chip } from '../ui/Chip';

/** Filters by one of `options`. The option with `allLabel` sets the value to undefined. */
export function FilterChip({ label, allLabel, options, value, onChange }) {
  const openSheet = useOpenSheet();
  const selectedOption = options.find((option) => option.value === value);
  const optionSheet = (
    <OptionSheet
      title={label}
      options={[{ value: undefined, label: allLabel }, ...options]}
      value={value}
      onChange={onChange}
    />
  );

  return (
    <Chip
      label={selectedOption?.label ?? label}
      aria-label={joinLabel(label, selectedOption?.label)}
      trailingIcon="chevron-down"
      isSelected={value !== undefined}
      onPress={() => openSheet(optionSheet)}
    />
  );
}
