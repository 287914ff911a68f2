import { COLORS } from '../../constants/theme';
import { leaveAndReturn } from '../support/deviceEvents';
import {
  createHubItem,
  createMember,
  createQuery,
  createReply,
  PASSWORD,
  REPLY_BODY,
} from '../support/factories';
import { openSecurity } from '../support/flows';
import { expectRows } from '../support/lists';
import { launchAppAs, phone, restartApp } from '../support/phone';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectText,
  openTab,
  pickOption,
  pressButton,
  pressButtons,
  selectRadio,
  toggleSwitch,
  typeText,
  waitUntil,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

describe('Profile', () => {
  async function editName(name) {
    await openTab('Profile');
    await pressButton('Edit profile');
    await typeText('Full name', name);
  }

  test('saved details show on Profile', async () => {
    await launchAppAs(await createMember());
    await editName('Amara Okafor-Reid');
    await typeText('Specialty', 'Frailty');

    await pressButton('Save changes');

    await expectText('Amara Okafor-Reid');
    await expectText('Doctor · Frailty');
  });

  test('a new name shows in a list that was already loaded', async () => {
    const member = await createMember();
    await createHubItem({ author: member });
    await launchAppAs(member);
    await openTab('Learning Hub');
    await expectText(/Amara Okafor/);
    await editName('Amara Reid');

    await pressButton('Save changes');
    await openTab('Learning Hub');

    await expectText(/Amara Reid/);
  });

  test('leaving a form with unsaved input asks first', async () => {
    await launchAppAs(await createMember());
    await editName('Amara Reid');

    await pressButtons('Back', 'Keep it');
    await expectInputValue('Full name', 'Amara Reid');

    await pressButtons('Back', 'Discard');
    await expectText('Amara Okafor');
  });

  test('My posts lists only my queries, replies and hub items', async () => {
    const member = await createMember();
    const [otherQuery] = await Promise.all([createQuery(), createHubItem()]);
    await createQuery({ author: member, title: 'Warfarin before dental work' });
    await createReply({ query: otherQuery, author: member });
    await createHubItem({ author: member, title: 'Managing asthma' });
    await launchAppAs(member);
    await openTab('Profile');

    await pressButton('My posts');

    await expectRows(/^Warfarin/, ['Warfarin before dental work']);
    await selectRadio('Replies');
    await expectText(REPLY_BODY);
    await selectRadio('Learning Hub');
    await expectRows(/^Managing/, ['Managing asthma']);
  });

  test('the chosen appearance survives a restart', async () => {
    await launchAppAs(await createMember());
    await openTab('Profile');

    await pickOption('Appearance', 'Dark');
    await restartApp();

    expect(await expectControl('heading', 'Queries')).toHaveStyle({ color: COLORS.dark.primary });
  });
});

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
    expect(await phone.services.tokenStorage.getToken()).toBe(member.token);
  });

  test('a common password is refused', async () => {
    await submitPasswordChange({ currentPassword: PASSWORD, password: 'password123' });

    await expectText('This password is too common');
  });

  test('the export is shared as a JSON file', async () => {
    const { shareJsonFile } = phone.services.shareService;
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
      phone.services.deviceLock.authenticateOwner.mockResolvedValue(false);
    }

    test('it hides the app after the background, until the owner authenticates', async () => {
      await enableAppLock();

      leaveAndReturn();
      await expectText('Conferwell is locked');
      await expectNoControl('switch', 'App lock');

      phone.services.deviceLock.authenticateOwner.mockResolvedValue(true);
      await pressButton('Unlock');
      await expectControl('switch', 'App lock');
    });

    test('it covers the app switcher’s preview', async () => {
      await enableAppLock();

      await waitUntil(() =>
        expect(phone.services.deviceLock.setPreviewHidden).toHaveBeenLastCalledWith(true),
      );
    });

    test('it locks a launch, and offers Sign out', async () => {
      await enableAppLock();

      await restartApp();
      await expectText('Conferwell is locked');
      await pressButton('Sign out');

      await expectControl('button', 'Sign in');
    });

    test('it stays off on a phone without a passcode', async () => {
      phone.services.deviceLock.isAvailable.mockResolvedValue(false);

      await toggleSwitch('App lock');

      await expectText('Set a passcode in your phone’s settings first.');
      await expectControl('switch', 'App lock', { checked: false });
    });
  });
});
