import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUserRefresh } from '../../api/account';
import { AboutGroup } from '../../components/about/AboutGroup';
import { ContactRow } from '../../components/about/ContactRow';
import { ChangeEmailRow } from '../../components/account/ChangeEmailRow';
import { ConfirmEmailPrompt } from '../../components/account/ConfirmEmailPrompt';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { RegistrationDetails } from '../../components/account/RegistrationDetails';
import { SignOutOthersRow } from '../../components/account/SignOutOthersRow';
import { StatusReasonNotice } from '../../components/account/StatusReasonNotice';
import { useRequestSignOut } from '../../components/account/useRequestSignOut';
import { ExportCpdRow } from '../../components/cpd/ExportCpdRow';
import { Header, HeaderTextButton } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { NavigationRow } from '../../components/ui/ActionRow';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Icon } from '../../components/ui/Icon';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { usePushPermission } from '../../hooks/usePush';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useCurrentUser } from '../../store/sessionStore';
import { getRegulatorName } from '../../utils/labels';

const APPEARANCE_BY_STATUS = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  suspended: { icon: 'pause-circle-outline', tone: 'danger' },
};

function VerificationHeader() {
  const { t } = useTranslation();
  const requestSignOut = useRequestSignOut();
  const shieldIcon = (
    <View style={styles.headerIcon}>
      <Icon name="shield-outline" size={24} color="primary" />
    </View>
  );

  return (
    <Header title={t('auth.verification.title')} leading={shieldIcon}>
      <HeaderTextButton label={t('auth.signOut.action')} onPress={requestSignOut} />
    </Header>
  );
}

export function VerificationStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { status } = user;
  const pushPermission = usePushPermission();
  const { durations } = useServices();
  const userResult = useCurrentUserRefresh({ refetchInterval: durations.statusPollIntervalMs });
  useRefetchOnFocus(userResult);

  return (
    <Screen header={<VerificationHeader />}>
      <ScrollContent result={userResult}>
        <StatusMessage
          {...APPEARANCE_BY_STATUS[status]}
          title={t(`auth.verification.${status}.title`)}
          message={t(`auth.verification.${status}.message`, { regulator: getRegulatorName(user) })}
          isCompact
        />
        <StatusReasonNotice user={user} />
        <ConfirmEmailPrompt />
        <RegistrationDetails user={user} />
        {status !== 'suspended' && (
          <Button
            label={t(`auth.verification.${status}.edit`)}
            variant={status === 'rejected' ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('EditApplication')}
          />
        )}
        <Group>
          {status === 'pending' && pushPermission.canRequest && (
            <NavigationRow
              icon="notifications-outline"
              label={t('auth.verification.notifyMe')}
              onPress={pushPermission.requestPermission}
            />
          )}
          {status !== 'pending' && <ContactRow />}
        </Group>
        <AboutGroup />
        <Group title={t('profile.account')}>
          <ChangeEmailRow />
          <SignOutOthersRow />
          {status === 'suspended' && <ExportCpdRow />}
          <ExportDataRow />
          <DeleteAccountRow />
        </Group>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ headerIcon: { width: MIN_TOUCH_SIZE, alignItems: 'center' } });
