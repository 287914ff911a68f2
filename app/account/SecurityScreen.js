import { useTranslation } from 'react-i18next';
import { AppLockRow } from '../../components/account/AppLockRow';
import { ChangeEmailRow } from '../../components/account/ChangeEmailRow';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { SignOutOthersRow } from '../../components/account/SignOutOthersRow';
import { useEmailConfirmation } from '../../components/account/useEmailConfirmation';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Group } from '../../components/ui/Group';
import { ScreenLinkRow } from '../../components/ui/ScreenLinkRow';

export function SecurityScreen() {
  const { t } = useTranslation();
  const { unconfirmedEmail } = useEmailConfirmation();

  return (
    <Screen header={<BackHeader title={t('profile.security.title')} />}>
      <ScrollContent>
        <Group title={t('profile.security.phone')}>
          <AppLockRow />
        </Group>
        <Group title={t('profile.security.signIn')}>
          {unconfirmedEmail && (
            <ScreenLinkRow
              routeName="ConfirmEmail"
              icon="mail-unread-outline"
              label={t('auth.confirmEmail.title')}
              description={unconfirmedEmail}
            />
          )}
          <ChangeEmailRow />
          <ScreenLinkRow
            routeName="ChangePassword"
            icon="key-outline"
            label={t('auth.changePassword.title')}
          />
          <SignOutOthersRow />
        </Group>
        <Group title={t('profile.security.privacy')}>
          <ScreenLinkRow
            routeName="BlockedUsers"
            icon="ban-outline"
            label={t('profile.blocked.title')}
          />
          <ExportDataRow />
        </Group>
      </ScrollContent>
    </Screen>
  );
}
