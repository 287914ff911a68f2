import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangeEmail } from '../../api/writes/account';
import { EmailField, PasswordField } from '../../components/account/AccountFields';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { Text } from '../../components/ui/Text';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useCurrentUser } from '../../store/sessionStore';

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const form = useForm({ defaultValues: { email, currentPassword: '' } });
  const submission = useFormSubmission(form, useChangeEmail(), {
    successMessage: t('auth.changeEmail.done'),
    onSuccess: navigation.goBack,
  });

  return (
    <SaveFormScreen
      title={t('auth.changeEmail.title')}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <Text color="textSecondary">{t('auth.changeEmail.message')}</Text>
      <EmailField nextFieldName="currentPassword" />
      <PasswordField name="currentPassword" onSubmitEditing={submission.submitForm} />
    </SaveFormScreen>
  );
}
