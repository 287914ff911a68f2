import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseSheet, useOpenSheet, useSheetInput } from '../../context/SheetContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Form } from './Form';
import { SubmitButton } from './SubmitButton';

/** Restores the values of `form` from `sheetInput`, and copies them there while the text is unsaved. */
function useRetainedValues({ form, textFieldName, sheetInput }) {
  useEffect(() => {
    const initialText = form.formState.defaultValues[textFieldName];
    if (sheetInput.getValues()) {
      form.reset(sheetInput.getValues(), { keepDefaultValues: true });
    }
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        sheetInput.setValues(values[textFieldName] === initialText ? null : { ...values }),
    });
  }, [form, textFieldName, sheetInput]);
}

/** A short form in a sheet. Dismissal needs a confirmation while `textFieldName` is dirty. */
export function FormSheet({
  title,
  message,
  form,
  textFieldName,
  submitLabel,
  submitVariant,
  successMessage,
  failureTitle,
  onSubmit,
  onSuccess,
  children,
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { dirtyFields } = useFormState({ control: form.control });
  const sheetInput = useSheetInput();
  useRetainedValues({ form, textFieldName, sheetInput });

  // Unlike onSuccess, this also runs while the sheet is suspended.
  async function sendValues(values) {
    const response = await onSubmit(values);
    sheetInput.setValues(null);
    return response;
  }

  const submission = useFormSubmission(form, sendValues, {
    successMessage,
    failureTitle,
    onSuccess(response) {
      closeSheet();
      onSuccess?.(response);
    },
  });

  function handleDismiss() {
    if (dirtyFields[textFieldName]) {
      openSheet(<DiscardSheet onDiscard={closeSheet} />);
    } else {
      closeSheet();
    }
  }

  const footer = (
    <SubmitButton
      submission={submission}
      label={submitLabel}
      variant={submitVariant}
      cancelButton={
        <Button label={t('common.cancel')} variant="secondary" onPress={handleDismiss} />
      }
    />
  );

  return (
    <Form submission={submission}>
      <Sheet title={title} onDismiss={handleDismiss} footer={footer}>
        {message && (
          <Text variant="bodySmall" color="textSecondary">
            {message}
          </Text>
        )}
        {children}
      </Sheet>
    </Form>
  );
}
