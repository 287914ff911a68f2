import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const deviceLock = {
  async isAvailable() {
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
    return securityLevel !== LocalAuthentication.SecurityLevel.NONE;
  },

  /** Asks for biometrics, with the device passcode as the fallback. */
  async authenticateOwner(promptMessage) {
    const { success } = await LocalAuthentication.authenticateAsync({ promptMessage });
    return success;
  },

  /** Covers the app switcher's preview. On Android, that also prevents screenshots. */
  setPreviewHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // expo-screen-capture skips a repeated preventScreenCaptureAsync, but the window of a recreated
    // activity has no FLAG_SECURE. allowScreenCaptureAsync resets the library's state.
    return Promise.all([
      ScreenCapture.allowScreenCaptureAsync(),
      isHidden && ScreenCapture.preventScreenCaptureAsync(),
    ]);
  },
};
