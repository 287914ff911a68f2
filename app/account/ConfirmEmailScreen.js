import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmEmail, useRequestEmailConfirmation } from '../../api/writes/account';
import { OneTimeCodeField } from '../../components/account/AccountFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { BackHeader } from '../../components/layout/Header';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Flex';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useAction } from '../../hooks/useAction';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useCurrentUser } from '../../store/sessionStore';

export function ConfirmEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const [codeRecipient, setCodeRecipient] = useState(null);
  const isCodeSent = codeRecipient === email;

  const codeRequest = useAction(useRequestEmailConfirmation(), {
    onSuccess: () => setCodeRecipient(email),
  });
  const form = useForm({ defaultValues: { oneTimeCode: '' } });
  const submission = useFormSubmission(form, useConfirmEmail(), {
    successMessage: t('auth.confirmEmail.done'),
    onSuccess: navigation.goBack,
  });

  return (
    <FormScreen
      submission={submission}
      header={<BackHeader title={t('auth.confirmEmail.title')} />}
      footer={<SubmitButton submission={submission} label={t('auth.confirmEmail.submit')} />}
    >
      <Text color="textSecondary">{t('auth.confirmEmail.message')}</Text>
      <Card>
        <Row isSpread>
          <Text isBold>{email}</Text>
          <TextButton
            label={t('common.change')}
            aria-label={t('auth.changeEmail.title')}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
        </Row>
        {isCodeSent && (
          <Notice
            tone="success"
            icon="checkmark-circle"
            message={t('auth.confirmEmail.codeSent')}
          />
        )}
        <Button
          label={isCodeSent ? t('auth.confirmEmail.resend') : t('auth.sendCode')}
          icon="mail-outline"
          variant="secondary"
          isCompact
          isWrite
          isBusy={codeRequest.isPending}
          onPress={codeRequest.runAction}
        />
      </Card>
      <OneTimeCodeField onSubmitEditing={submission.submitForm} />
    </FormScreen>
  );
}
