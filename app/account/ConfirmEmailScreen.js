import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCancelEmailChange,
  useConfirmEmail,
  useRequestEmailConfirmation,
} from '../../api/writes/account';
import { OneTimeCodeField } from '../../components/account/AccountFields';
import { CodeHelpGroup } from '../../components/account/CodeHelpGroup';
import { useEmailConfirmation } from '../../components/account/useEmailConfirmation';
import { WriteRow } from '../../components/account/WriteRow';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { ScreenLinkRow } from '../../components/ui/ScreenLinkRow';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { Title } from '../../components/ui/Title';
import { useAction } from '../../hooks/useAction';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useCurrentUser } from '../../store/sessionStore';

function ConfirmedEmailMessage({ email, onClose }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <StatusMessage
        icon="checkmark-done-outline"
        tone="success"
        title={t('auth.confirmEmail.confirmedTitle')}
        message={t('auth.confirmEmail.confirmedMessage', { email })}
      >
        <Button label={t('common.goBack')} variant="secondary" onPress={onClose} />
      </StatusMessage>
    </ScrollContent>
  );
}

export function ConfirmEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, pendingEmail } = useCurrentUser();
  const recipient = pendingEmail ?? email;
  const { unconfirmedEmail, hasActiveCode } = useEmailConfirmation();
  const requestCode = useRequestEmailConfirmation();
  const form = useForm({ defaultValues: { oneTimeCode: '' } });
  const submission = useFormSubmission(form, useConfirmEmail(recipient), {
    successMessage: pendingEmail ? t('auth.changeEmail.done') : t('auth.confirmEmail.done'),
    onSuccess: navigation.goBack,
  });
  const cancellation = useAction(useCancelEmailChange(), {
    successMessage: (user) =>
      user.email === email
        ? t('auth.changeEmail.cancelled')
        : t('auth.changeEmail.alreadyConfirmed', { email: user.email }),
    onSuccess: navigation.goBack,
  });
  const header = <BackHeader title={t('auth.confirmEmail.title')} />;

  if (!unconfirmedEmail) {
    return (
      <Screen header={header}>
        <ConfirmedEmailMessage email={email} onClose={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <FormScreen
      submission={submission}
      header={header}
      footer={<SubmitButton submission={submission} label={t('auth.confirmEmail.submit')} />}
    >
      <Title>{t('auth.enterCode')}</Title>
      <Text color="textSecondary">
        {hasActiveCode
          ? t('auth.confirmEmail.codeSent', { email: recipient })
          : t('auth.confirmEmail.codeNeeded', { email: recipient })}
      </Text>
      {pendingEmail && (
        <Text color="textSecondary">{t('auth.confirmEmail.currentEmail', { email })}</Text>
      )}
      <OneTimeCodeField onSubmitEditing={submission.submitForm} />
      <CodeHelpGroup
        hasCode={hasActiveCode}
        requestCode={requestCode}
        help={t('auth.confirmEmail.help')}
      >
        <ScreenLinkRow
          routeName="ChangeEmail"
          icon="at-outline"
          label={t('auth.confirmEmail.useAnother')}
        />
        {pendingEmail && (
          <WriteRow
            icon="arrow-undo-outline"
            label={t('auth.changeEmail.cancel')}
            action={cancellation}
          />
        )}
      </CodeHelpGroup>
    </FormScreen>
  );
}
