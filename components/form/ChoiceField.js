import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ToggleChip } from '../ui/Chip';
import { Row } from '../ui/Flex';
import { Field } from './Field';
import { useFormField } from './useFormField';

/** A required choice from a few `options`, all shown as chips. */
export function ChoiceField({ name, label, options }) {
  const { t } = useTranslation();
  const { value, onChange, errorMessage, containerRef } = useFormField({
    name,
    validate: (selectedValue) => (selectedValue ? undefined : t('forms.choiceRequired')),
  });

  return (
    <Field ref={containerRef} label={label} errorMessage={errorMessage}>
      <Row role="radiogroup" aria-label={label} isWrapping style={styles.options}>
        {options.map((option) => (
          <ToggleChip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ options: { rowGap: 0 } });
