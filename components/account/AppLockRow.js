import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { setPreferences, usePreferenceStore } from '../../store/preferenceStore';
import { setSessionLocked } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { SwitchRow } from '../ui/SwitchRow';

export function AppLockRow() {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const isAppLockEnabled = usePreferenceStore((state) => state.isAppLockEnabled);

  // authenticateOwner must succeed first, so that isAppLockEnabled cannot lock the user out.
  async function handleChange(shouldEnable) {
    if (!(await deviceLock.isAvailable())) {
      showToast(t('profile.security.lockUnavailable'));
      return;
    }
    if (await deviceLock.authenticateOwner(t('profile.security.lockPrompt'))) {
      setPreferences({ isAppLockEnabled: shouldEnable });
      setSessionLocked(false);
    }
  }

  return (
    <SwitchRow
      icon="finger-print"
      label={t('profile.security.lock')}
      description={t('profile.security.lockHint')}
      isOn={isAppLockEnabled}
      onChange={handleChange}
    />
  );
}
