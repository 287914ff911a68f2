import { expoModules, linkingModule, reactNativeModules } from './nativeModules';

import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../services/deviceServices';

const {
  ExpoClipboard,
  ExpoHaptics,
  ExpoLocalAuthentication,
  ExpoScreenCapture,
  ExpoSecureStore,
  ExpoSharing,
} = expoModules;
const { clipboard, deviceLock, durations, externalLinks, haptics, shareService, tokenStorage } =
  createDeviceServices('https://api.invalid');

describe('tokenStorage', () => {
  beforeEach(() => {
    const values = new Map();
    ExpoSecureStore.getValueWithKeyAsync.mockImplementation(async (key) => values.get(key) ?? null);
    ExpoSecureStore.setValueWithKeyAsync.mockImplementation(async (value, key) =>
      values.set(key, value),
    );
    ExpoSecureStore.deleteValueWithKeyAsync.mockImplementation(async (key) => values.delete(key));
  });

  test('getToken returns the saved token', async () => {
    await tokenStorage.setToken('token');

    expect(await tokenStorage.getToken()).toBe('token');
  });

  test('the token is saved for this device only', async () => {
    await tokenStorage.setToken('token');

    expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('token', 'conferwell.token', {
      keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('deleteToken keeps the signed-out tokens', async () => {
    await tokenStorage.setToken('token');
    await tokenStorage.setSignedOutTokens(['signed-out-token']);

    await tokenStorage.deleteToken();

    expect(await tokenStorage.getToken()).toBeNull();
    expect(await tokenStorage.getSignedOutTokens()).toEqual(['signed-out-token']);
  });

  test('a new installation has no signed-out tokens', async () => {
    expect(await tokenStorage.getSignedOutTokens()).toEqual([]);
  });
});

describe('deviceLock', () => {
  let nativeWindow;

  beforeEach(() => {
    const [hidePreview, showPreview] = Platform.select({
      ios: [
        ExpoScreenCapture.enableAppSwitcherProtection,
        ExpoScreenCapture.disableAppSwitcherProtection,
      ],
      android: [ExpoScreenCapture.preventScreenCapture, ExpoScreenCapture.allowScreenCapture],
    });
    nativeWindow = { isPreviewHidden: false };
    hidePreview.mockImplementation(async () => {
      nativeWindow.isPreviewHidden = true;
    });
    showPreview.mockImplementation(async () => {
      nativeWindow.isPreviewHidden = false;
    });
  });

  test.each([
    ['no passcode', false, 0],
    ['only a passcode', true, 1],
  ])('with %s, isAvailable is %s', async (_description, isAvailable, securityLevel) => {
    ExpoLocalAuthentication.getEnrolledLevelAsync.mockResolvedValueOnce(securityLevel);

    expect(await deviceLock.isAvailable()).toBe(isAvailable);
  });

  test.each([true, false])('authenticateOwner returns the native result %s', async (success) => {
    ExpoLocalAuthentication.authenticateAsync.mockResolvedValueOnce({ success });

    expect(await deviceLock.authenticateOwner('Unlock')).toBe(success);
  });

  test('setPreviewHidden hides the window of a recreated activity', async () => {
    await deviceLock.setPreviewHidden(true);
    nativeWindow = { isPreviewHidden: false };

    await deviceLock.setPreviewHidden(true);

    expect(nativeWindow.isPreviewHidden).toBe(true);
  });

  test('the later of two concurrent setPreviewHidden calls applies', async () => {
    await Promise.all([deviceLock.setPreviewHidden(true), deviceLock.setPreviewHidden(false)]);

    expect(nativeWindow.isPreviewHidden).toBe(false);
  });
});

describe('shareService', () => {
  const getSharedFile = () => new File(ExpoSharing.shareAsync.mock.lastCall[0]);

  test('shareText passes the text to the share sheet', async () => {
    const showShareSheet = Platform.select({
      ios: reactNativeModules.ActionSheetManager.showShareActionSheetWithOptions,
      android: reactNativeModules.ShareModule.share,
    });

    await shareService.shareText('Summary');

    expect(showShareSheet.mock.lastCall[0]).toEqual({ message: 'Summary' });
  });

  test.each([
    ['shareJsonFile', 'application/json', '{"dose":"5 µg"}'],
    ['sharePdfFile', 'application/pdf', new Uint8Array([0x25, 0x50, 0xff, 0x00])],
  ])('%s shares the content as %s', async (methodName, mimeType, content) => {
    await shareService[methodName]({ fileName: methodName, content });

    expect([...(await getSharedFile().bytes())]).toEqual([...Buffer.from(content)]);
    expect(ExpoSharing.shareAsync.mock.lastCall[1]).toMatchObject({ mimeType });
  });

  test('a second file replaces the first of its fileName', async () => {
    await shareService.shareJsonFile({ fileName: 'export.json', content: '[1]' });
    await shareService.shareJsonFile({ fileName: 'export.json', content: '[]' });

    expect(await getSharedFile().text()).toBe('[]');
  });

  test('deleteSharedFiles deletes a shared file', async () => {
    await shareService.shareJsonFile({ fileName: 'export.json', content: '[]' });

    shareService.deleteSharedFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  test('deleteSharedFiles is idempotent', () => {
    shareService.deleteSharedFiles();

    expect(() => shareService.deleteSharedFiles()).not.toThrow();
  });
});

describe('externalLinks', () => {
  test('openUrl passes the URL to the system', async () => {
    await externalLinks.openUrl('https://example.org/guidance');

    expect(linkingModule.openURL).toHaveBeenCalledWith('https://example.org/guidance');
  });

  test('openUrl rejects when no app handles the URL', async () => {
    linkingModule.openURL.mockRejectedValueOnce(new Error('no handler'));

    await expect(externalLinks.openUrl('mailto:support@example.org')).rejects.toThrow('no handler');
  });

  test('openSettings opens the app’s settings', async () => {
    await externalLinks.openSettings();

    expect(linkingModule.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('clipboard.setText copies plain text', async () => {
  await clipboard.setText('eGFR <30');

  expect(ExpoClipboard.setStringAsync).toHaveBeenCalledWith('eGFR <30', {});
});

test('haptics.playLightImpact uses the light style', async () => {
  await haptics.playLightImpact();

  expect(ExpoHaptics.impactAsync).toHaveBeenCalledWith('light');
});

test('requestTimeoutMs is 10 seconds', () => {
  expect(durations.requestTimeoutMs).toBe(10_000);
});
