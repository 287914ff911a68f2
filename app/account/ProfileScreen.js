import { useTranslation } from 'react-i18next';
import { useCurrentUserRefresh } from '../../api/account';
import { AboutGroup } from '../../components/about/AboutGroup';
import { AppearanceRow } from '../../components/account/AppearanceRow';
import { ConfirmEmailPrompt } from '../../components/account/ConfirmEmailPrompt';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { ModerationRow } from '../../components/account/ModerationRow';
import { ProfileCard } from '../../components/account/ProfileCard';
import { PushSettings } from '../../components/account/PushSettings';
import { useRequestSignOut } from '../../components/account/useRequestSignOut';
import { CategorySubscriptionsRow } from '../../components/helpRequests/CategorySubscriptionsRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { ActionRow } from '../../components/ui/ActionRow';
import { Group } from '../../components/ui/Group';
import { ScreenLinkRow } from '../../components/ui/ScreenLinkRow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useCurrentUser, useIsModerator } from '../../store/sessionStore';
import { describeRegistration } from '../../utils/labels';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isModerator = useIsModerator();
  const requestSignOut = useRequestSignOut();
  const userResult = useCurrentUserRefresh();
  useRefetchOnFocus(userResult);

  return (
    <Screen header={<TabHeader title={t('profile.title')} />}>
      <ScrollContent result={userResult}>
        <ProfileCard />
        <ConfirmEmailPrompt />
        <Group>
          <ScreenLinkRow
            routeName="MyPosts"
            icon="documents-outline"
            label={t('profile.myPosts.title')}
          />
          <CategorySubscriptionsRow />
          <ScreenLinkRow routeName="CpdLog" icon="ribbon-outline" label={t('cpd.title')} />
          {isModerator && <ModerationRow />}
        </Group>
        <PushSettings />
        <Group title={t('profile.account')}>
          <ScreenLinkRow
            routeName="Registration"
            icon="shield-checkmark-outline"
            label={t('profile.registration.title')}
            description={describeRegistration(user)}
          />
          <AppearanceRow />
          <ScreenLinkRow
            routeName="Security"
            icon="lock-closed-outline"
            label={t('profile.security.title')}
          />
          <ActionRow
            icon="log-out-outline"
            label={t('auth.signOut.action')}
            onPress={requestSignOut}
          />
          <DeleteAccountRow />
        </Group>
        <AboutGroup />
      </ScrollContent>
    </Screen>
  );
}
