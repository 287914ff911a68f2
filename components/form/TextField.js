import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { countCharacters, replaceLineBreaks } from '../../utils/text';
import { validateText } from '../../utils/validation';
import { Input } from '../ui/Input';
import { Field } from './Field';
import { useFormField } from './useFormField';

const LINE_HEIGHT = TYPOGRAPHY.body.lineHeight;

/**
 * Other props go to the TextInput.
 *
 * @param {object} props
 * @param {object} props.rules See validateText.
 * @param {string} [props.nextFieldName] The field that the keyboard's Next key focuses.
 */
export function TextField({
  name,
  label,
  hint,
  rules,
  hasCounter,
  nextFieldName,
  minLineCount = 4,
  ...props
}) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const inputRef = useRef(null);
  const { value, onChange, errorMessage, containerRef } = useFormField({
    name,
    validate: (text) => validateText(text, rules),
    inputRef,
    isMultiline: props.multiline,
  });

  const length = countCharacters(value);
  const { maxLength } = rules.limits;
  const nextKeyProps = nextFieldName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextFieldName),
    // A multiline input keeps pasted line breaks, although its Return key inserts none.
    onChangeText: (text) => onChange(replaceLineBreaks(text)),
  };

  return (
    <Field
      ref={containerRef}
      label={label}
      hint={hasCounter ? t('forms.counter', { length, maxLength }) : hint}
      hintColor={length > maxLength ? 'danger' : undefined}
      errorMessage={errorMessage}
    >
      <Input
        ref={inputRef}
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        value={value}
        onChangeText={onChange}
        isInvalid={Boolean(errorMessage)}
        enterKeyHint={props.multiline ? undefined : 'done'}
        // A multiline input grows instead, so that the form's scroll view can follow the cursor.
        scrollEnabled={!props.multiline}
        style={
          props.multiline && [
            styles.multiline,
            { minHeight: minLineCount * LINE_HEIGHT + 2 * SPACING.md },
          ]
        }
        {...nextKeyProps}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
});
