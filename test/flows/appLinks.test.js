import { Linking } from 'react-native';
import { createFakePushService } from '../../dev/fakePushService';
import { device, launchApp, launchAppAs } from '../support/device';
import { openAppLink, tapPush } from '../support/deviceEvents';
import {
  createApplicant,
  createEntry,
  createHubItem,
  createMember,
  createQuery,
  createReply,
  REPLY_BODY,
} from '../support/factories';
import { signIn } from '../support/flows';
import { waitForRequest, waitUntilIdle } from '../support/network';
import { expectControl, expectText, pressButton } from '../support/screen';
import { sendRequest } from '../support/workerServer';

let member;
let query;

beforeEach(async () => {
  member = await createMember();
  query = await createQuery({ author: member });
});

describe('app links and push taps', () => {
  test('a link opens its target in the running app', async () => {
    const hubItem = await createHubItem();
    await launchAppAs(member);

    openAppLink(`conferwell://hub/${hubItem.id}`);

    await expectText(hubItem.summary);
  });

  test('a link that launches the app opens its target', async () => {
    const entry = await createEntry();
    Linking.getInitialURL.mockResolvedValueOnce(`conferwell://databank/${entry.id}`);

    await launchAppAs(member);

    await expectText(entry.adviceBody);
  });

  test('Back from a link that launched the app shows the tabs', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(`conferwell://queries/${query.id}`);
    await launchAppAs(member);

    await pressButton('Back');

    await expectControl('tab', 'Queries');
  });

  test('a link never bypasses sign-in', async () => {
    await launchApp();

    openAppLink(`conferwell://queries/${query.id}`);
    await waitUntilIdle();

    expect(device.network.listRequests(/queries/)).toEqual([]);
  });

  test('a link that arrives while signed out opens after sign-in', async () => {
    await launchApp();
    openAppLink(`conferwell://queries/${query.id}`);

    await signIn(member);

    await expectText(query.body);
  });

  test('a link opens nothing for a user who is not verified', async () => {
    await launchAppAs(await createApplicant());

    openAppLink(`conferwell://queries/${query.id}`);
    await waitUntilIdle();

    await expectText('Verification pending');
    expect(device.network.listRequests(/queries/)).toEqual([]);
  });

  test('a push tapped while the app is closed opens its target and marks it read', async () => {
    await createReply({ query });
    const { items } = await sendRequest(member, 'GET /notifications');
    device.services.pushService = createFakePushService({
      launchPush: { notificationId: items[0].id, targetType: 'query', targetId: query.id },
    });

    await launchAppAs(member);

    await expectText(REPLY_BODY);
    await waitForRequest(/\/read$/);
    expect(await sendRequest(member, 'GET /notifications')).toMatchObject({ unreadCount: 0 });
  });

  test('a push that is not tapped opens nothing', async () => {
    const data = { targetType: 'query', targetId: query.id };
    await launchAppAs(member);

    device.services.pushService.emitPush({ data, isTapped: false });
    await waitUntilIdle();

    await expectControl('tab', 'Queries');
  });

  test('a tapped push opens its target', async () => {
    await launchAppAs(member);

    tapPush({ targetType: 'query', targetId: query.id });

    await expectText(query.body);
  });
});

describe('a link that is opened before the app detects a revoked session', () => {
  async function openLinkInEndedSession() {
    device.network.blockSockets();
    await launchAppAs(member);
    await waitUntilIdle();
    await sendRequest(member, 'POST /auth/logout');
    openAppLink(`conferwell://queries/${query.id}`);
  }

  test('opens its target after that member signs in', async () => {
    await openLinkInEndedSession();

    await signIn(member);

    await expectText(query.body);
  });

  test('opens its target after sign-in when it launched the app', async () => {
    await sendRequest(member, 'POST /auth/logout');
    Linking.getInitialURL.mockResolvedValueOnce(`conferwell://queries/${query.id}`);
    await launchAppAs(member);

    await signIn(member);

    await expectText(query.body);
  });

  test('opens nothing for another member', async () => {
    await openLinkInEndedSession();

    await signIn(await createMember());

    await expectText(query.title);
    await waitUntilIdle();
    await expectControl('tab', 'Queries');
  });
});
