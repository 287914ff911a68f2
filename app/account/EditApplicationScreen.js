import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useResubmitApplication } from '../../api/writes/account';
import { NameField } from '../../components/account/AccountFields';
import { RegistrationFields } from '../../components/account/RegistrationFields';
import { StatusReasonNotice } from '../../components/account/StatusReasonNotice';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useCurrentUser } from '../../store/sessionStore';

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
  const submission = useFormSubmission(form, useResubmitApplication(), {
    successMessage: t('auth.application.done'),
    onSuccess: navigation.goBack,
  });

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
