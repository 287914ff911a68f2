import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ignoreRequestError } from '../../api/http/RequestError';
import { useConfirmPasswordReset, useSignIn } from '../../api/writes/auth';
import { OneTimeCodeField, PasswordField } from '../../components/account/AccountFields';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { Text } from '../../components/ui/Text';
import { Title } from '../../components/ui/Title';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { showToast } from '../../store/toastStore';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email, isCodeRequested } = route.params;
  const form = useForm({ defaultValues: { oneTimeCode: '', password: '' } });
  const confirmPasswordReset = useConfirmPasswordReset();
  const signIn = useSignIn();

  async function resetPassword({ oneTimeCode, password }) {
    await confirmPasswordReset({ email, oneTimeCode, password });
    showToast(t('auth.passwordChanged'));
    await signIn({ email, password }).catch(ignoreRequestError);
  }

  // A successful signIn unmounts this screen, so onSuccess runs only when signIn failed.
  const submission = useFormSubmission(form, resetPassword, {
    onSuccess: () => navigation.popToTop(),
  });

  return (
    <SaveFormScreen
      title={t('auth.resetPassword.title')}
      submission={submission}
      submitLabel={t('auth.resetPassword.submit')}
    >
      <Title>{t('auth.resetPassword.heading')}</Title>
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
    </SaveFormScreen>
  );
}
