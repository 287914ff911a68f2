import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { OptionSheet } from '../sheets/OptionSheet';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { useFormField } from './useFormField';

/** A required choice from `options`, made in a sheet. */
export function SelectField({ name, label, hint, options, onSelect }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const findOption = (optionValue) => options.find((option) => option.value === optionValue);
  const { value, onChange, errorMessage, containerRef } = useFormField({
    name,
    validate: (selectedValue) =>
      findOption(selectedValue) ? undefined : t('forms.choiceRequired'),
  });
  const selectedOption = findOption(value);

  function handleChange(selectedValue) {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  return (
    <Field ref={containerRef} label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        valueText={selectedOption?.label}
        icon="chevron-down"
        isInvalid={Boolean(errorMessage)}
        onPress={() =>
          openSheet(
            <OptionSheet title={label} options={options} value={value} onChange={handleChange} />,
          )
        }
      />
    </Field>
  );
}
