import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../store/sessionStore';
import { ScreenLinkRow } from '../ui/ScreenLinkRow';

export function ChangeEmailRow() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  return (
    <ScreenLinkRow
      routeName="ChangeEmail"
      icon="at-outline"
      label={t('auth.changeEmail.title')}
      description={email}
    />
  );
}
