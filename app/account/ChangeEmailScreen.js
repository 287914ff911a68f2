import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changeEmail } from '../../api/writes/account';
import { EmailField, PasswordField } from '../../components/account/AccountFields';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { Text } from '../../components/ui/Text';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useCurrentUser } from '../../store/sessionStore';

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { email } = useCurrentUser();
  const form = useForm({ defaultValues: { email, currentPassword: '' } });
  const submission = useFormSubmission(form, async (values) => {
    await changeEmail(values);
    closeScreen(t('auth.changeEmail.done'));
  });

  return (
    <SaveFormScreen
      title={t('auth.changeEmail.title')}
      form={form}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <Text color="textSecondary">{t('auth.changeEmail.message')}</Text>
      <EmailField nextFieldName="currentPassword" />
      <PasswordField name="currentPassword" onSubmitEditing={submission.submitForm} />
    </SaveFormScreen>
  );
}
