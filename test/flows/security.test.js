import { NEW_PASSWORD } from '../support/accountFlows';
import { device, launchAppAs, restartApp } from '../support/device';
import { cycleAppState } from '../support/deviceEvents';
import {
  createMember,
  createPharmacist,
  createQuery,
  PASSWORD,
  suspendUser,
} from '../support/factories';
import { openSecurity, signIn } from '../support/flows';
import { waitForSocket, waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectNoControl,
  expectText,
  pressButton,
  pressButtons,
  toggleSwitch,
  typeText,
  waitUntil,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

describe('Security and privacy', () => {
  let member;

  beforeEach(async () => {
    member = await createMember();
    await launchAppAs(member);
    await openSecurity();
  });

  async function submitPasswordChange({ currentPassword, password }) {
    await pressButton('Change password');
    await typeText('Current password', currentPassword);
    await typeText('New password', password);
    await pressButton('Save');
  }

  describe('after a password change', () => {
    beforeEach(async () => {
      await submitPasswordChange({ currentPassword: PASSWORD, password: NEW_PASSWORD });
      await expectControl('button', 'Change password');
    });

    test('the new password signs in', async () => {
      const credentials = { email: member.email, password: NEW_PASSWORD };

      const session = await sendRequest(null, 'POST /auth/login', credentials);

      expect(session.user).toEqual(await sendRequest(member, 'GET /me'));
    });

    test('the stored token stays valid', async () => {
      const token = await device.services.tokenStorage.getToken();

      expect(await sendRequest({ token }, 'GET /me')).toMatchObject({ id: member.id });
    });
  });

  test('a wrong current password shows under its field and signs no one out', async () => {
    await submitPasswordChange({ currentPassword: 'wrong', password: NEW_PASSWORD });

    await expectText('That isn’t your current password');
    expect(await device.services.tokenStorage.getToken()).toBe(member.token);
  });

  test('a common password shows an error', async () => {
    await submitPasswordChange({ currentPassword: PASSWORD, password: 'password123' });

    await expectText('This password is too common');
  });

  test('an unchanged password says that nothing changed', async () => {
    await submitPasswordChange({ currentPassword: PASSWORD, password: PASSWORD });

    await expectText('That’s already your password, so nothing changed');
  });

  test('"Sign out other devices" ends only the other sessions', async () => {
    const otherSession = await sendRequest(null, 'POST /auth/login', {
      email: member.email,
      password: PASSWORD,
    });

    await pressButtons('Sign out other devices', 'Sign them out');

    await expectText('Your other devices are signed out');
    await expect(sendRequest(otherSession, 'GET /me')).rejects.toThrow('invalid_token');
    await expect(sendRequest(member, 'GET /me')).resolves.toMatchObject({ id: member.id });
  });

  test('the export is shared as a JSON file', async () => {
    const { shareJsonFile } = device.services.shareService;
    const query = await createQuery({ author: member });

    await pressButton('Export my data');

    await waitUntil(() => expect(shareJsonFile).toHaveBeenCalledTimes(1));
    const [{ content }] = shareJsonFile.mock.lastCall;
    expect(JSON.parse(content).queries).toMatchObject([{ title: query.title }]);
  });

  describe('app lock', () => {
    async function enableAppLock() {
      await toggleSwitch('App lock');
      await expectControl('switch', 'App lock', { checked: true });
      device.services.deviceLock.authenticateOwner.mockResolvedValue(false);
    }

    function unlockApp() {
      device.services.deviceLock.authenticateOwner.mockResolvedValue(true);
      return pressButton('Unlock');
    }

    test('it hides the app after the background', async () => {
      await enableAppLock();

      cycleAppState();

      await expectText('Conferwell is locked');
      await expectNoControl('switch', 'App lock');
    });

    test('it shows the app once the owner authenticates', async () => {
      await enableAppLock();
      cycleAppState();
      await expectText('Conferwell is locked');

      await unlockApp();

      await expectControl('switch', 'App lock');
    });

    test('it turns off when the device passcode has been removed', async () => {
      await enableAppLock();
      device.services.deviceLock.isAvailable.mockResolvedValue(false);

      cycleAppState();

      await expectControl('switch', 'App lock', { checked: false });
    });

    test('it hides a toast until the unlock', async () => {
      await enableAppLock();
      device.network.rejectRequests(/export/);
      await pressButton('Export my data');
      await expectControl('button', 'Retry');

      cycleAppState();

      await expectNoControl('button', 'Retry');
      await unlockApp();
      await expectControl('button', 'Retry');
    });

    test('it delays the share sheet of an export in flight until the unlock', async () => {
      const { shareJsonFile } = device.services.shareService;
      await enableAppLock();
      const releaseResponses = device.network.holdResponses(/export/);
      await pressButton('Export my data');

      cycleAppState();
      releaseResponses();
      await waitUntilIdle();

      expect(shareJsonFile).not.toHaveBeenCalled();
      await unlockApp();
      await waitUntil(() => expect(shareJsonFile).toHaveBeenCalledTimes(1));
    });

    test.each([
      ['stays on for the same member', () => member, true],
      ['is off for another member', createPharmacist, false],
    ])('after a revoked session it %s', async (_description, getNextMember, checked) => {
      await enableAppLock();
      await waitForSocket();
      await sendRequest(member, 'POST /auth/logout');

      await signIn(await getNextMember());

      await openSecurity();
      await expectControl('switch', 'App lock', { checked });
    });

    test('it covers the app switcher’s preview', async () => {
      await enableAppLock();

      await waitUntil(() =>
        expect(device.services.deviceLock.setPreviewHidden).toHaveBeenLastCalledWith(true),
      );
    });

    test('it locks a launch', async () => {
      await enableAppLock();

      await restartApp();

      await expectText('Conferwell is locked');
    });

    test('it offers Sign out', async () => {
      await enableAppLock();
      await restartApp();

      await pressButton('Sign out');

      await expectControl('button', 'Sign in');
    });

    test('it stays off on a phone without a passcode', async () => {
      device.services.deviceLock.isAvailable.mockResolvedValue(false);

      await toggleSwitch('App lock');

      await expectText('Set a passcode in your phone’s settings first.');
      await expectControl('switch', 'App lock', { checked: false });
    });
  });
});

test('a suspended user can export their data', async () => {
  const member = await createMember();
  await suspendUser(member);
  await launchAppAs({ ...member, status: 'suspended' });

  await pressButton('Export my data');

  await waitUntil(() => expect(device.services.shareService.shareJsonFile).toHaveBeenCalled());
});
