import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestPasswordReset } from '../../api/writes/auth';
import { ContactRow } from '../../components/about/ContactRow';
import { EmailField } from '../../components/account/AccountFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { BackHeader } from '../../components/layout/Header';
import { NavigationRow } from '../../components/ui/ActionRow';
import { Group } from '../../components/ui/Group';
import { Text } from '../../components/ui/Text';
import { Title } from '../../components/ui/Title';
import { useFormSubmission } from '../../hooks/useFormSubmission';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: route.params.email } });

  function openCodeEntry({ email, isCodeRequested }) {
    navigation.navigate('ResetPassword', { email: email.trim(), isCodeRequested });
  }

  const submission = useFormSubmission(form, useRequestPasswordReset(), {
    successMessage: t('auth.codeHelp.requested'),
    failureTitle: t('auth.codeHelp.failed'),
    onSuccess: (_response, { email }) => openCodeEntry({ email, isCodeRequested: true }),
  });

  return (
    <FormScreen
      submission={submission}
      header={<BackHeader title={t('auth.forgotPassword.title')} />}
      footer={<SubmitButton submission={submission} label={t('auth.sendCode')} />}
    >
      <Title>{t('auth.forgotPassword.heading')}</Title>
      <Text color="textSecondary">{t('auth.forgotPassword.message')}</Text>
      <EmailField enterKeyHint="send" onSubmitEditing={submission.submitForm} />
      <Group title={t('auth.forgotPassword.helpTitle')} footnote={t('auth.forgotPassword.help')}>
        <NavigationRow
          icon="keypad-outline"
          label={t('auth.forgotPassword.hasCode')}
          onPress={form.handleSubmit(openCodeEntry)}
        />
        <ContactRow />
      </Group>
    </FormScreen>
  );
}
