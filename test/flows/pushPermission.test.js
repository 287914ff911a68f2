import { createFakePushService } from '../../dev/fakePushService';
import { executeSql } from '../support/database';
import { device, launchAppAs } from '../support/device';
import { createApplicant, createMember, createPharmacist, createQuery } from '../support/factories';
import { openQuery, sendReply, signIn, signOut } from '../support/flows';
import { setAirplaneMode, waitForRequest, waitUntilIdle } from '../support/network';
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

describe('push permission and registration', () => {
  function expectDeviceOwners(users) {
    return waitUntil(async () => {
      const owners = await executeSql(
        'SELECT user_id AS id FROM device_tokens JOIN sessions ON sessions.id = session_id',
      );
      expect(owners).toEqual(users.map(({ id }) => ({ id })));
    });
  }

  test('permission is not requested at launch', async () => {
    await launchAppAs(member);
    await waitUntilIdle();

    expect(device.services.pushService.calls).toEqual([]);
  });

  test('permission is requested after the first post', async () => {
    await launchAppAs(member);
    await openQuery(query);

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
    device.services.pushService = createFakePushService({ permissionStatus: 'denied' });
    await launchAppAs(member);
    await openTab('Profile');

    await pressButtons('Allow notifications', 'Open Settings');

    await expectText('Notifications are off on this phone');
    expect(device.services.externalLinks.openSettings).toHaveBeenCalledTimes(1);
    await expectDeviceOwners([]);
  });

  test('a toggle changes only its own push setting', async () => {
    await launchAppAs(member);
    await openTab('Profile');

    await toggleSwitch('My advice is accepted');

    await waitForRequest(/^PATCH \/me/);
    const { pushEnabled } = await sendRequest(member, 'GET /me');
    expect(pushEnabled).toEqual({ replies: true, accepted: false, helpRequests: true });
  });

  test('a slow read of the profile does not undo a toggle that was saved after it', async () => {
    const releaseResponses = device.network.holdResponses(/^GET \/me$/);
    await launchAppAs(member);
    await openTab('Profile');
    await waitForRequest(/^GET \/me$/);

    await toggleSwitch('My advice is accepted');
    await waitUntilStored('"accepted":false');
    releaseResponses();
    await waitUntilIdle();

    await expectControl('switch', 'My advice is accepted', { checked: false });
  });

  test('a tapped push for another account opens nothing', async () => {
    const recipient = await createPharmacist();
    device.services.pushService = createFakePushService({
      launchPush: { userId: recipient.id, targetType: 'query', targetId: query.id },
    });

    await launchAppAs(member);
    await waitUntilIdle();

    await expectControl('tab', 'Queries');
  });

  test('after an offline sign-out, the device token belongs only to the next account', async () => {
    const nextMember = await createPharmacist();
    device.services.pushService = createFakePushService({ permissionStatus: 'granted' });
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
