import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRegisterUser } from '../../api/writes/auth';
import { AboutGroup } from '../../components/about/AboutGroup';
import { EmailField, NameField, PasswordField } from '../../components/account/AccountFields';
import { RegistrationFields } from '../../components/account/RegistrationFields';
import { DisclaimerField } from '../../components/auth/DisclaimerField';
import { SaveFormScreen } from '../../components/form/SaveFormScreen';
import { Title } from '../../components/ui/Title';
import { SPACING } from '../../constants/theme';
import { useFormSubmission } from '../../hooks/useFormSubmission';

const INITIAL_VALUES = {
  name: '',
  email: '',
  password: '',
  profession: null,
  regulator: null,
  regulatorName: '',
  registrationNumber: '',
  careSetting: 'primary',
  specialty: '',
  disclaimerAccepted: false,
};

export function CreateAccountScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: INITIAL_VALUES });
  const submission = useFormSubmission(form, useRegisterUser());

  return (
    <SaveFormScreen
      title={t('auth.createAccount.title')}
      submission={submission}
      submitLabel={t('auth.createAccount.submit')}
    >
      <Title>{t('auth.createAccount.accountHeading')}</Title>
      <NameField hint={t('auth.fields.nameHint')} nextFieldName="email" />
      <EmailField nextFieldName="password" />
      <PasswordField isNew />
      <Title style={styles.laterHeading}>{t('auth.createAccount.registrationHeading')}</Title>
      <RegistrationFields />
      <DisclaimerField />
      <AboutGroup />
    </SaveFormScreen>
  );
}

const styles = StyleSheet.create({ laterHeading: { marginTop: SPACING.md } });
