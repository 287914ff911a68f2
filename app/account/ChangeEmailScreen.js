import { useState } from 'react';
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
  const [initialUser] = useState(useCurrentUser());
  const form = useForm({
    defaultValues: { email: initialUser.pendingEmail ?? initialUser.email, currentPassword: '' },
  });

  function describeOutcome({ email, pendingEmail }) {
    if (pendingEmail) {
      return undefined;
    }
    if (email !== initialUser.email) {
      return t('auth.changeEmail.done');
    }
    return initialUser.pendingEmail
      ? t('auth.changeEmail.cancelled')
      : t('auth.changeEmail.unchanged');
  }

  const submission = useFormSubmission(form, useChangeEmail(), {
    successMessage: describeOutcome,
    // popTo replaces this screen when ConfirmEmail is not in the stack.
    onSuccess: ({ pendingEmail }) =>
      pendingEmail ? navigation.popTo('ConfirmEmail') : navigation.goBack(),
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
