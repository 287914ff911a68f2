import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestPasswordReset, useResetPassword } from '../../api/writes/auth';
import { OneTimeCodeField, PasswordField } from '../../components/account/AccountFields';
import { CodeHelpGroup } from '../../components/account/CodeHelpGroup';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { Text } from '../../components/ui/Text';
import { Title } from '../../components/ui/Title';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { showToast } from '../../store/toastStore';

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const { email, isCodeRequested } = route.params;
  const requestPasswordReset = useRequestPasswordReset();
  const resetPassword = useResetPassword();
  const form = useForm({ defaultValues: { oneTimeCode: '', password: '' } });
  const submission = useFormSubmission(form, async (values) => {
    await resetPassword({ email, ...values });
    // resetPassword signs in, and useAction omits successMessage after a change of user.
    showToast(t('auth.passwordChanged'));
  });

  return (
    <SaveFormScreen
      title={t('auth.resetPassword.title')}
      submission={submission}
      submitLabel={t('auth.resetPassword.submit')}
    >
      <Title>{t('auth.enterCode')}</Title>
      <Text color="textSecondary">
        {isCodeRequested
          ? t('auth.resetPassword.codeRequested', { email })
          : t('auth.resetPassword.message', { email })}
      </Text>
      <OneTimeCodeField nextFieldName="password" />
      <PasswordField
        isNew
        label={t('auth.fields.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
      <CodeHelpGroup
        hasCode={isCodeRequested}
        requestCode={() => requestPasswordReset({ email })}
        help={t('auth.resetPassword.help')}
      />
    </SaveFormScreen>
  );
}
