import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangePassword } from '../../api/writes/account';
import { PasswordField } from '../../components/account/AccountFields';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { Text } from '../../components/ui/Text';
import { useFormSubmission } from '../../hooks/useFormSubmission';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  const submission = useFormSubmission(form, useChangePassword(), {
    successMessage: t('auth.passwordChanged'),
    onSuccess: navigation.goBack,
  });

  return (
    <SaveFormScreen
      title={t('auth.changePassword.title')}
      submission={submission}
      submitLabel={t('common.save')}
    >
      <Text color="textSecondary">{t('auth.changePassword.message')}</Text>
      <PasswordField
        name="currentPassword"
        label={t('auth.fields.currentPassword')}
        nextFieldName="password"
      />
      <PasswordField
        isNew
        label={t('auth.fields.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
    </SaveFormScreen>
  );
}
