import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { BackHeader, HeaderCaption } from '../layout/Header';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { FormScreen } from './FormScreen';
import { SubmitButton } from './SubmitButton';

/**
 * A form without a draft. It blocks navigation while `submission.isPending`, and requires a
 * confirmation while the form is dirty.
 */
export function SaveFormScreen({ title, isModal, submission, submitLabel, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { form, isPending, isSuccess } = submission;
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isPending || (isDirty && !isSuccess), ({ data }) => {
    if (!isPending) {
      openSheet(<DiscardSheet onDiscard={() => navigation.dispatch(data.action)} />);
    }
  });

  const header = (
    <BackHeader title={title} isModal={isModal}>
      {isPending && <HeaderCaption>{t('forms.saving')}</HeaderCaption>}
    </BackHeader>
  );

  return (
    <FormScreen
      submission={submission}
      header={header}
      footer={<SubmitButton submission={submission} label={submitLabel} />}
    >
      {children}
    </FormScreen>
  );
}
