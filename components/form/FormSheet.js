import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseSheet, useOpenSheet } from '../../context/SheetContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Form } from './Form';
import { SubmitButton } from './SubmitButton';

/** A short form in a sheet. Dismissing it asks first when `textFieldName` has unsaved text. */
export function FormSheet({
  title,
  message,
  form,
  textFieldName,
  submitLabel,
  submitVariant,
  successMessage,
  onSubmit,
  onSuccess,
  children,
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { dirtyFields } = useFormState({ control: form.control });
  const submission = useFormSubmission(form, onSubmit, {
    successMessage,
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
