import { Linking } from 'react-native';
import { createFakePushService } from '../../dev/fakePushService';
import { executeSql } from '../support/database';
import { leaveAndReturn, openAppLink } from '../support/deviceEvents';
import {
  createApplicant,
  createEntry,
  createHubItem,
  createMember,
  createPharmacist,
  createQuery,
  createReply,
  removeContent,
  REPLY_BODY,
} from '../support/factories';
import {
  expectUnreadCount,
  openNotifications,
  openQuery,
  sendReply,
  signIn,
  signOut,
} from '../support/flows';
import { setAirplaneMode, waitForRequest, waitForSocket, waitUntilIdle } from '../support/network';
import { launchApp, launchAppAs, phone } from '../support/phone';
import {
  expectControl,
  expectText,
  openTab,
  pressButton,
  pressButtons,
  toggleSwitch,
  waitUntil,
} from '../support/screen';
import { waitUntilStored } from '../support/storage';
import { sendRequest } from '../support/workerServer';

let member;
let query;

beforeEach(async () => {
  member = await createMember();
  query = await createQuery({ author: member });
});

describe('the bell and the list', () => {
  test('the bell counts a new notification at once', async () => {
    await launchAppAs(member);
    await waitForSocket();
    await waitUntilIdle();

    await createReply({ query });

    await expectUnreadCount(1);
  });

  test('without a socket, the bell refreshes when the app regains focus', async () => {
    phone.network.blockSockets();
    await launchAppAs(member);
    await waitUntilIdle();
    await createReply({ query });

    leaveAndReturn();

    await expectUnreadCount(1);
  });

  test('tapping a notification opens its target and marks it read', async () => {
    await createReply({ query });
    await launchAppAs(member);
    await openNotifications();

    await pressButton('Ben Carter replied to your query');

    await expectText(REPLY_BODY);
    await pressButtons('Back', 'Back');
    await expectUnreadCount(0);
  });

  test('"Mark all read" clears the count', async () => {
    await Promise.all([createReply({ query }), createReply({ query })]);
    await launchAppAs(member);
    await expectUnreadCount(2);
    await openNotifications();

    await pressButtons('Mark all read', 'Back');

    await expectUnreadCount(0);
  });

  test('a notification whose target was removed says so, and can still be read', async () => {
    const reply = await createReply({ query });
    await removeContent({ targetType: 'reply', targetId: reply.id });
    await launchAppAs(member);
    await expectUnreadCount(1);
    await openNotifications();

    await pressButtons('No longer available', 'Back');

    await expectUnreadCount(0);
  });
});

describe('app links and push taps', () => {
  test('a link opens its target in the running app', async () => {
    const hubItem = await createHubItem();
    await launchAppAs(member);

    openAppLink(`conferwell://hub/${hubItem.id}`);

    await expectText(hubItem.summary);
  });

  test('a link that launches the app opens its target, above the tabs', async () => {
    const entry = await createEntry();
    Linking.getInitialURL.mockResolvedValueOnce(`conferwell://databank/${entry.id}`);

    await launchAppAs(member);

    await expectText(entry.adviceBody);
    await pressButton('Back');
    await expectControl('tab', 'Queries');
  });

  test('a link never bypasses sign-in, and opens after it', async () => {
    await launchApp();

    openAppLink(`conferwell://queries/${query.id}`);
    await waitUntilIdle();
    expect(phone.network.listRequests(/queries/)).toEqual([]);
    await signIn(member);

    await expectText(query.body);
  });

  test('a link opens nothing for a user who is not verified', async () => {
    await launchAppAs(await createApplicant());

    openAppLink(`conferwell://queries/${query.id}`);
    await waitUntilIdle();

    await expectText('Verification pending');
    expect(phone.network.listRequests(/queries/)).toEqual([]);
  });

  test('a push tapped while the app is closed opens its target and marks it read', async () => {
    await createReply({ query });
    const { items } = await sendRequest(member, 'GET /notifications');
    phone.services.pushService = createFakePushService({
      launchPush: { notificationId: items[0].id, targetType: 'query', targetId: query.id },
    });

    await launchAppAs(member);

    await expectText(REPLY_BODY);
    await waitForRequest(/\/read$/);
    expect(await sendRequest(member, 'GET /notifications')).toMatchObject({ unreadCount: 0 });
  });

  test('a push opens its target only when it is tapped', async () => {
    const data = { targetType: 'query', targetId: query.id };
    await launchAppAs(member);

    phone.services.pushService.emitPush({ data, isTapped: false });
    await waitUntilIdle();
    await expectControl('tab', 'Queries');

    phone.services.pushService.emitPush({ data, isTapped: true });
    await expectText(query.body);
  });
});

describe('push permission and registration', () => {
  function expectDeviceOwners(users) {
    return waitUntil(async () => {
      const owners = await executeSql(
        'SELECT user_id AS id FROM device_tokens JOIN sessions ON sessions.id = session_id',
      );
      expect(owners).toEqual(users.map(({ id }) => ({ id })));
    });
  }

  test('permission is asked after the first post, never at launch', async () => {
    await launchAppAs(member);
    await openQuery(query);
    await waitUntilIdle();
    expect(phone.services.pushService.calls).toEqual([]);

    await sendReply();

    await expectDeviceOwners([member]);
  });

  test('an applicant can ask to be notified of the decision', async () => {
    const applicant = await createApplicant();
    await launchAppAs(applicant);

    await pressButton('Notify me when they decide');

    await expectDeviceOwners([applicant]);
  });

  test('after a denial, Profile shows how to enable notifications', async () => {
    phone.services.pushService = createFakePushService({ permissionStatus: 'denied' });
    await launchAppAs(member);
    await openTab('Profile');

    await pressButtons('Allow notifications', 'Open Settings');

    await expectText('Notifications are off on this phone');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    await expectDeviceOwners([]);
  });

  test('a toggle changes only its own push setting', async () => {
    await launchAppAs(member);
    await openTab('Profile');

    await toggleSwitch('My advice is accepted');

    await waitForRequest(/^PATCH \/me/);
    const { pushEnabled } = await sendRequest(member, 'GET /me');
    expect(pushEnabled).toEqual({ replies: true, accepted: false });
  });

  test('a slow read of the profile does not undo a toggle that was saved after it', async () => {
    const releaseResponses = phone.network.holdResponses(/^GET \/me$/);
    await launchAppAs(member);
    await openTab('Profile');
    await waitForRequest(/^GET \/me$/);

    await toggleSwitch('My advice is accepted');
    await waitUntilStored('"accepted":false');
    releaseResponses();
    await waitUntilIdle();

    await expectControl('switch', 'My advice is accepted', { checked: false });
  });

  test('after an offline sign-out, the device token belongs only to the next account', async () => {
    const nextMember = await createPharmacist();
    phone.services.pushService = createFakePushService({ permissionStatus: 'granted' });
    await launchAppAs(member);
    await expectDeviceOwners([member]);
    await setAirplaneMode(true);
    await signOut();
    await waitUntilIdle();

    await setAirplaneMode(false);
    await signIn(nextMember);

    await expectDeviceOwners([nextMember]);
  });
});
