import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useOpenSheet } from '../../context/SheetContext';
import { BackHeader } from '../layout/Header';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { FormScreen } from './FormScreen';
import { SubmitButton } from './SubmitButton';

/** A form without a draft. Leaving it with unsaved input asks first. */
export function SaveFormScreen({ title, form, submission, submitLabel, children }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { isDirty } = useFormState({ control: form.control });

  // A successful submit leaves the screen while isSubmitting is still true.
  usePreventRemove(isDirty && !submission.isSubmitting, ({ data }) => {
    openSheet(<DiscardSheet onDiscard={() => navigation.dispatch(data.action)} />);
  });

  return (
    <FormScreen
      form={form}
      header={<BackHeader title={title} />}
      footer={<SubmitButton submission={submission} label={submitLabel} />}
    >
      {children}
    </FormScreen>
  );
}
