import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../api/writes/account';
import { PasswordField } from '../../components/account/AccountFields';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { Text } from '../../components/ui/Text';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useScreenExit } from '../../hooks/useScreenExit';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  const submission = useFormSubmission(form, async (values) => {
    await changePassword(values);
    closeScreen(t('auth.passwordChanged'));
  });

  return (
    <SaveFormScreen
      title={t('auth.changePassword.title')}
      form={form}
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
