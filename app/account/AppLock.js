import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestSignOut } from '../../components/account/useRequestSignOut';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { SheetProvider } from '../../components/sheets/SheetProvider';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Flex';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { TextButton } from '../../components/ui/TextButton';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { setPreferences, usePreferenceStore } from '../../store/preferenceStore';
import { setSessionLocked, useIsSessionLocked } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';

function LockScreen() {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const isForeground = useIsForeground();
  const requestSignOut = useRequestSignOut();
  const hasPromptedRef = useRef(false);

  async function unlockApp() {
    if (await deviceLock.authenticateOwner(t('auth.lock.prompt'))) {
      setSessionLocked(false);
    } else if (!(await deviceLock.isAvailable())) {
      // authenticateOwner always fails once the owner has removed the device passcode.
      setPreferences({ isAppLockEnabled: false });
      setSessionLocked(false);
      showToast(t('auth.lock.turnedOff'));
    }
  }

  // Android's passcode prompt toggles isForeground, so prompting on each change would loop.
  const showInitialPrompt = useEffectEvent(() => {
    if (!hasPromptedRef.current) {
      hasPromptedRef.current = true;
      unlockApp();
    }
  });

  useEffect(() => {
    if (isForeground) {
      showInitialPrompt();
    }
  }, [isForeground]);

  return (
    <CenteredScreen>
      <StatusMessage
        icon="lock-closed-outline"
        title={t('auth.lock.title')}
        message={t('auth.lock.message')}
        isCompact
      >
        <Button label={t('auth.lock.unlock')} icon="finger-print" onPress={unlockApp} />
        <TextButton label={t('auth.signOut.action')} onPress={requestSignOut} />
      </StatusMessage>
    </CenteredScreen>
  );
}

/** Covers `children` while the session is locked. They stay mounted, so that no input is lost. */
export function AppLock({ children }) {
  const isLocked = useIsSessionLocked();
  const isAppLockEnabled = usePreferenceStore((state) => state.isAppLockEnabled);
  const { deviceLock } = useServices();

  useEffect(() => {
    deviceLock.setPreviewHidden(isAppLockEnabled);
  }, [deviceLock, isAppLockEnabled]);

  return (
    <>
      <Column isFlexible collapsable={false} aria-hidden={isLocked}>
        {children}
      </Column>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <SheetProvider>
            <LockScreen />
          </SheetProvider>
        </View>
      )}
    </>
  );
}
