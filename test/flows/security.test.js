import { device, launchAppAs, restartApp } from '../support/device';
import { cycleAppState } from '../support/deviceEvents';
import { createMember, createQuery, PASSWORD } from '../support/factories';
import { openSecurity } from '../support/flows';
import {
  expectControl,
  expectNoControl,
  expectText,
  pressButton,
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

  test('a changed email is shown in its normal form', async () => {
    await pressButton('Change email');
    await typeText('Email', ' Amara.Okafor@Example.org');
    await typeText('Password', PASSWORD);

    await pressButton('Save');

    await expectControl('button', 'Change email, amara.okafor@example.org');
  });

  test('a changed password signs in, and this phone stays signed in', async () => {
    const password = 'meadow biscuit compass';

    await submitPasswordChange({ currentPassword: PASSWORD, password });

    await expectControl('button', 'Change password');
    const session = await sendRequest(null, 'POST /auth/login', { email: member.email, password });
    expect(await sendRequest(member, 'GET /me')).toEqual(session.user);
  });

  test('a wrong current password shows under its field and signs no one out', async () => {
    await submitPasswordChange({ currentPassword: 'wrong', password: 'meadow biscuit compass' });

    await expectText('That isn’t your current password');
    expect(await device.services.tokenStorage.getToken()).toBe(member.token);
  });

  test('a common password is refused', async () => {
    await submitPasswordChange({ currentPassword: PASSWORD, password: 'password123' });

    await expectText('This password is too common');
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
      device.services.deviceLock.authenticateOwner.mockResolvedValue(true);

      await pressButton('Unlock');

      await expectControl('switch', 'App lock');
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
