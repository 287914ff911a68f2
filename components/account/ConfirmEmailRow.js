import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../store/sessionStore';
import { ScreenLinkRow } from '../ui/ScreenLinkRow';

export function ConfirmEmailRow() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  return (
    <ScreenLinkRow
      routeName="ConfirmEmail"
      icon="mail-unread-outline"
      label={t('auth.confirmEmail.title')}
      description={email}
    />
  );
}
