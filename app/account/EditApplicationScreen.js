import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { resubmitApplication } from '../../api/writes/account';
import { NameField } from '../../components/account/AccountFields';
import { RegistrationFields } from '../../components/account/RegistrationFields';
import { StatusReasonNotice } from '../../components/account/StatusReasonNotice';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useCurrentUser } from '../../store/sessionStore';

export function EditApplicationScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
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
  const submission = useFormSubmission(form, async (application) => {
    await resubmitApplication(application);
    closeScreen(t('auth.application.done'));
  });

  return (
    <SaveFormScreen
      title={t('auth.application.title')}
      form={form}
      submission={submission}
      submitLabel={t('auth.application.submit')}
    >
      <StatusReasonNotice user={user} />
      <NameField hint={t('auth.fields.nameHint')} />
      <RegistrationFields />
    </SaveFormScreen>
  );
}
