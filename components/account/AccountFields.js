import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/generated/constraints';
import { normalizeCode } from '../../utils/validation';
import { TextField } from '../form/TextField';
import { IconButton } from '../ui/IconButton';

const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

export function NameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      label={t('auth.fields.name')}
      rules={{ limits: LIMITS.PersonName }}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}

export function SpecialtyField() {
  const { t } = useTranslation();
  return (
    <TextField
      name="specialty"
      label={t('auth.fields.specialty')}
      placeholder={t('auth.fields.specialtyExample')}
      rules={{ limits: LIMITS.Specialty }}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.fields.email')}
      rules={{ limits: LIMITS.Email, patternMessage: t('auth.fields.emailFormat') }}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...LITERAL_INPUT_PROPS}
      {...props}
    />
  );
}

/** `isNew` applies the rules for choosing a password, and lets the phone suggest one. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const limits = isNew ? LIMITS.Password : LIMITS.CurrentPassword;
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      size={20}
      color="textSecondary"
      label={isVisible ? t('auth.fields.hidePassword') : t('auth.fields.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );

  return (
    <TextField
      name="password"
      label={t('auth.fields.password')}
      hint={isNew ? t('auth.fields.passwordHint', { count: limits.minLength }) : undefined}
      rules={{ limits, normalizeText: (password) => password }}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={visibilityButton}
      {...LITERAL_INPUT_PROPS}
      {...props}
    />
  );
}

export function OneTimeCodeField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="oneTimeCode"
      label={t('auth.fields.oneTimeCode')}
      rules={{
        limits: LIMITS.OneTimeCode,
        normalizeText: normalizeCode,
        patternMessage: t('auth.fields.oneTimeCodeFormat'),
      }}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
