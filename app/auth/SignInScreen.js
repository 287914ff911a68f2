import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignIn } from '../../api/writes/auth';
import { EmailField, PasswordField } from '../../components/account/AccountFields';
import { SignInFooter } from '../../components/auth/SignInFooter';
import { Form } from '../../components/form/Form';
import { SubmissionFeedback } from '../../components/form/SubmissionFeedback';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Flex';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../constants/theme';
import { useFormSubmission } from '../../hooks/useFormSubmission';

// Keeps "Forgot password?" and the Sign in button above the keyboard.
const KEYBOARD_CLEARANCE = 140;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submission = useFormSubmission(form, useSignIn(), {
    failureTitle: t('auth.signIn.failed'),
  });

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.sm }]}
      >
        <Logo />
        <Column gap="xs">
          <Text
            role="heading"
            variant="brand"
            color="primary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('common.appName')}
          </Text>
          <Text color="textSecondary">{t('auth.signIn.tagline')}</Text>
        </Column>
        <Form submission={submission}>
          <Column gap="lg">
            <EmailField nextFieldName="password" />
            <Column>
              <PasswordField enterKeyHint="go" onSubmitEditing={submission.submitForm} />
              <TextButton
                label={t('auth.signIn.forgotPassword')}
                alignSelf="flex-end"
                onPress={() =>
                  navigation.navigate('ForgotPassword', { email: form.getValues('email') })
                }
              />
              <Column gap="md">
                <SubmissionFeedback submission={submission} />
                <Button
                  label={t('auth.signIn.action')}
                  isBusy={submission.isPending}
                  onPress={submission.submitForm}
                />
                <Button
                  label={t('auth.createAccount.title')}
                  variant="secondary"
                  onPress={() => navigation.navigate('CreateAccount')}
                />
              </Column>
            </Column>
          </Column>
        </Form>
        <SignInFooter />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingTop: 2 * SPACING.xl,
  },
});
