import { device, launchAppAs } from '../support/device';
import { cycleAppState } from '../support/deviceEvents';
import {
  createMember,
  createQuery,
  createReply,
  removeContent,
  REPLY_BODY,
} from '../support/factories';
import { expectUnreadCount, openNotifications } from '../support/flows';
import { launchAndSynchronize, waitUntilIdle } from '../support/network';
import { expectText, pressButton, pressButtons } from '../support/screen';

let member;
let query;

beforeEach(async () => {
  member = await createMember();
  query = await createQuery({ author: member });
});

describe('the bell and the list', () => {
  test('the bell counts a new notification at once', async () => {
    await launchAndSynchronize(member);

    await createReply({ query });

    await expectUnreadCount(1);
  });

  test('without a socket, the bell refreshes when the app regains focus', async () => {
    device.network.blockSockets();
    await launchAppAs(member);
    await waitUntilIdle();
    await createReply({ query });

    cycleAppState();

    await expectUnreadCount(1);
  });

  test('tapping a notification opens its target', async () => {
    await createReply({ query });
    await launchAppAs(member);
    await expectUnreadCount(1);
    await openNotifications();

    await pressButton('Ben Carter replied to your query');

    await expectText(REPLY_BODY);
  });

  test('tapping a notification marks it read', async () => {
    await createReply({ query });
    await launchAppAs(member);
    await expectUnreadCount(1);
    await openNotifications();

    await pressButtons('Ben Carter replied to your query', 'Back', 'Back');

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

  test('a notification whose target was removed can be marked read', async () => {
    const reply = await createReply({ query });
    await removeContent({ targetType: 'reply', targetId: reply.id });
    await launchAppAs(member);
    await expectUnreadCount(1);
    await openNotifications();

    await pressButtons('No longer available', 'Back');

    await expectUnreadCount(0);
  });
});
