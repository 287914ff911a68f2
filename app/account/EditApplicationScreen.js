import { useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useResubmitApplication } from '../../api/writes/account';
import { NameField } from '../../components/account/AccountFields';
import { RegistrationFields } from '../../components/account/RegistrationFields';
import { StatusReasonNotice } from '../../components/account/StatusReasonNotice';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useCurrentUser, useSessionStore } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';

/** Approval unmounts the screen, so a toast reports edits that the approved application lacks. */
function useUnsavedEditsWarning(form, initialVersion) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });

  useEffect(
    () =>
      useSessionStore.subscribe(({ user }) => {
        if (isDirty && user?.status === 'verified' && user.applicationVersion === initialVersion) {
          showToast(t('errors.application_approved'));
        }
      }),
    [isDirty, initialVersion, t],
  );
}

export function EditApplicationScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { name, profession, regulator, regulatorName, registrationNumber, careSetting, specialty } =
    user;
  const form = useForm({
    defaultValues: {
      name,
      profession,
      regulator,
      regulatorName: regulatorName ?? '',
      registrationNumber,
      careSetting,
      specialty,
    },
  });
  const [initialVersion] = useState(user.applicationVersion);
  const submission = useFormSubmission(form, useResubmitApplication(initialVersion), {
    successMessage: t('auth.application.done'),
    onSuccess: navigation.goBack,
  });
  useUnsavedEditsWarning(form, initialVersion);

  return (
    <SaveFormScreen
      title={t('auth.application.title')}
      submission={submission}
      submitLabel={t('auth.application.submit')}
    >
      <StatusReasonNotice user={user} />
      <NameField hint={t('auth.fields.nameHint')} />
      <RegistrationFields />
    </SaveFormScreen>
  );
}
