import { FormProvider, useFormState } from 'react-hook-form';
import { useCloseSheet, useOpenSheet } from '../../context/SheetContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { showToast } from '../../store/toastStore';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../ui/Text';
import { SubmitButton } from './SubmitButton';

/** A short form in a sheet. Dismissing it asks first when `textFieldName` has unsaved text. */
export function FormSheet({
  title,
  message,
  form,
  textFieldName,
  submitLabel,
  successMessage,
  onSubmit,
  children,
}) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { dirtyFields } = useFormState({ control: form.control });
  const submission = useFormSubmission(form, async (values) => {
    await onSubmit(values);
    closeSheet();
    showToast(successMessage);
  });

  function handleDismiss() {
    if (dirtyFields[textFieldName]) {
      openSheet(<DiscardSheet onDiscard={closeSheet} />);
    } else {
      closeSheet();
    }
  }

  return (
    <Sheet
      title={title}
      onDismiss={handleDismiss}
      footer={<SubmitButton submission={submission} label={submitLabel} />}
    >
      {message && (
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
      )}
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
