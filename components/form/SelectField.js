import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useOpenSheet } from '../../context/SheetContext';
import { joinLabel } from '../../utils/text';
import { OptionSheet } from '../sheets/OptionSheet';
import { Icon } from '../ui/Icon';
import { useInputFrameStyle } from '../ui/Input';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field } from './Field';
import { useFormField } from './useFormField';

/** A required choice from `options`, made in a sheet. */
export function SelectField({ name, label, options, onSelect }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const findOption = (optionValue) => options.find((option) => option.value === optionValue);
  const { value, onChange, errorMessage, containerRef } = useFormField({
    name,
    validate: (selectedValue) =>
      findOption(selectedValue) ? undefined : t('forms.choiceRequired'),
  });
  const frameStyle = useInputFrameStyle({ isInvalid: Boolean(errorMessage) });
  const selectedOption = findOption(value);

  function handleChange(selectedValue) {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  return (
    <Field ref={containerRef} label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={joinLabel(label, selectedOption?.label)}
        onPress={() =>
          openSheet(
            <OptionSheet title={label} options={options} value={value} onChange={handleChange} />,
          )
        }
        style={[frameStyle, styles.select]}
      >
        <Text color={selectedOption ? 'text' : 'textSecondary'}>
          {selectedOption?.label ?? t('forms.choose')}
        </Text>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  select: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
