import { screen, within } from '@testing-library/react-native';
import { insertReplies } from '../support/bulkRows';
import { device, launchAppAs, restartApp } from '../support/device';
import { tapPush } from '../support/deviceEvents';
import {
  createMember,
  createPharmacist,
  createQuery,
  createReply,
  REPLY_BODY,
} from '../support/factories';
import { expectUnreadCount, openNotifications, openQuery, sendReply } from '../support/flows';
import { expectRows } from '../support/lists';
import { setAirplaneMode, waitForSocket, waitUntilIdle } from '../support/network';
import {
  expectNoControl,
  expectNoText,
  expectText,
  pressButton,
  waitUntil,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

let member;
let query;

beforeEach(async () => {
  member = await createMember();
  query = await createQuery({ author: member });
});

async function insertReadReplies(replyCount) {
  const author = await createPharmacist();
  await insertReplies({ query, author, rowCount: replyCount, textPrefix: 'Advice' });
}

function expectServerUnreadCount(expectedCount) {
  return waitUntil(async () => {
    expect((await sendRequest(member, 'GET /notifications')).unreadCount).toBe(expectedCount);
  });
}

describe('scrolling', () => {
  test('a notification opens its reply, highlighted, in a thread of 26', async () => {
    await insertReadReplies(25);
    await createReply({ query });
    await launchAppAs(member);
    await openNotifications();

    await pressButton(/replied to your query/);

    await waitUntil(() => {
      expect(
        within(screen.queryByLabelText('Highlighted reply')).queryByText(REPLY_BODY),
      ).not.toBeNull();
    });
  });

  test('a sent reply is shown in a thread of 45', async () => {
    await insertReadReplies(45);
    await launchAppAs(member);
    await openQuery(query);

    await sendReply();

    await expectText('Asked this');
    await expectText(REPLY_BODY);
  });

  test('"Go to new replies" shows the first new reply on a later page', async () => {
    await insertReadReplies(25);
    await createReply({ query });
    await launchAppAs(member);
    await openQuery(query);

    await pressButton('Go to new replies');

    await expectText(REPLY_BODY);
  });
});

describe('new replies', () => {
  test('the divider precedes the first new reply, and stays once it is read', async () => {
    await insertReadReplies(1);
    await createReply({ query, body: 'Advice that is new' });
    await launchAppAs(member);

    await openQuery(query);

    await expectServerUnreadCount(0);
    await expectRows(/^(New$|Advice)/, ['Advice 1', 'New', 'Advice that is new']);
  });

  test('reading from the list clears the row’s count and the bell', async () => {
    await createReply({ query });
    await launchAppAs(member);
    await expectText('1 new');

    await openQuery(query);
    await expectText(REPLY_BODY);
    await pressButton('Back');

    await expectUnreadCount(0);
    await expectNoText('1 new');
  });

  test('a reply that arrives in the open thread is read', async () => {
    await launchAppAs(member);
    await waitForSocket();
    await openQuery(query);
    await waitUntilIdle();

    await createReply({ query });

    await expectServerUnreadCount(0);
  });

  async function openNotificationOffline() {
    await createReply({ query });
    await launchAppAs(member);
    await expectUnreadCount(1);
    await waitUntilIdle();
    await setAirplaneMode(true);

    await openNotifications();
    await pressButton(/replied to your query/);
    await expectText(query.body);
    await pressButton('Back');
    await expectText('Today');
    await pressButton('Back');
  }

  test('a notification tapped offline is read', async () => {
    await openNotificationOffline();

    await expectUnreadCount(0);
  });

  test('a receipt from offline reaches the server after a restart', async () => {
    await openNotificationOffline();

    await restartApp();
    await setAirplaneMode(false);

    await expectServerUnreadCount(0);
  });
});

test('Back returns to the open query after a push for another query', async () => {
  const otherQuery = await createQuery({
    title: 'Lithium monitoring',
    body: 'How often should levels be checked once stable?',
  });
  await launchAppAs(member);
  await openQuery(query);
  tapPush({ targetType: 'query', targetId: otherQuery.id });
  await expectText(otherQuery.body);

  await pressButton('Back');

  await expectText(query.body);
});

test('the asker’s reply is labelled, and has no Agree', async () => {
  await createReply({ query, author: member });
  await launchAppAs(await createPharmacist());

  await openQuery(query);

  await expectText('Asked this');
  await expectNoControl('checkbox', 'Agree');
});

test('Share sends a link without clinical text', async () => {
  const { shareText } = device.services.shareService;
  await launchAppAs(member);
  await openQuery(query);

  await pressButton('Share');

  const pattern = `^A query on Conferwell, for verified members:\\s+\\S+queries/${query.id}$`;
  await waitUntil(() => expect(shareText).toHaveBeenCalledWith(expect.stringMatching(pattern)));
});
