import { useTranslation } from 'react-i18next';
import { useSetPushEnabled } from '../../api/writes/account';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { usePushPermission } from '../../hooks/usePush';
import { useCurrentUser } from '../../store/sessionStore';
import { NavigationRow } from '../ui/ActionRow';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { TextButton } from '../ui/TextButton';

function PushSwitch({ settingName, ...props }) {
  const { pushEnabled } = useCurrentUser();
  const setPushEnabled = useSetPushEnabled(settingName);
  const { runAction: changeSetting, isPending, pendingVariables } = useAction(setPushEnabled);

  return (
    <SwitchRow
      isOn={isPending ? pendingVariables : (pushEnabled[settingName] ?? true)}
      isWrite
      onChange={changeSetting}
      {...props}
    />
  );
}

export function PushSettings() {
  const { t } = useTranslation();
  const { externalLinks } = useServices();
  const { canRequest, isDenied, requestPermission } = usePushPermission();

  return (
    <>
      <Group title={t('profile.push.title')}>
        <PushSwitch
          settingName="replies"
          icon="chatbubble-outline"
          label={t('profile.push.replies')}
          description={t('profile.push.repliesHint')}
        />
        <PushSwitch
          settingName="accepted"
          icon="checkmark-circle-outline"
          label={t('profile.push.accepted')}
        />
        <PushSwitch
          settingName="helpRequests"
          icon="help-circle-outline"
          label={t('helpRequests.push.settingLabel')}
          description={t('helpRequests.push.settingHint')}
        />
        {canRequest && (
          <NavigationRow
            icon="notifications-outline"
            label={t('profile.push.allow')}
            description={t('profile.push.allowHint')}
            onPress={requestPermission}
          />
        )}
      </Group>
      {isDenied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title={t('profile.push.deniedTitle')}
          message={t('profile.push.deniedMessage')}
        >
          <TextButton
            label={t('profile.push.openSettings')}
            icon="settings-outline"
            color="warning"
            alignSelf="flex-start"
            onPress={externalLinks.openSettings}
          />
        </Notice>
      )}
    </>
  );
}
