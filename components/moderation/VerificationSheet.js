import { useTranslation } from 'react-i18next';
import { createOutcomeFormatter } from '../../utils/decisions';
import { describeRegistration } from '../../utils/labels';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/**
 * Confirms the verification of `user`. `textKey` names the strings `title`, `message`, `submit`
 * and `done`.
 */
export function VerificationSheet({ textKey, user, onConfirm }) {
  const { t } = useTranslation();
  const values = { name: user.name, registration: describeRegistration(user) };

  return (
    <ConfirmSheet
      icon="shield-checkmark"
      tone="info"
      title={t(`${textKey}.title`, values)}
      message={t(`${textKey}.message`, values)}
      confirmLabel={t(`${textKey}.submit`, values)}
      successMessage={createOutcomeFormatter(t(`${textKey}.done`, values))}
      onConfirm={onConfirm}
    />
  );
}
