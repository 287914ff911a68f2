import { Dimensions, StyleSheet } from 'react-native';
import { device, launchAppAs, restartApp } from '../support/device';
import { openAppLink, setAppState, tapPush } from '../support/deviceEvents';
import {
  acceptReply,
  createBookmark,
  createMember,
  createPharmacist,
  createQuery,
  createReply,
  removeContent,
  REPLY_BODY,
} from '../support/factories';
import { openQuery, sendReply } from '../support/flows';
import { expectRows, pullToRefresh } from '../support/lists';
import { disconnectSocket, waitUntilSynchronized } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectText,
  getInput,
  pressButton,
  pressButtons,
  typeText,
} from '../support/screen';
import { waitUntilErased, waitUntilStored } from '../support/storage';
import { sendRequest } from '../support/workerServer';
import { pressWithLostResponse } from '../support/writes';

const LONGEST_BODY = 'µ<💊\nx'.repeat(600);
const DEFAULT_WINDOW = Dimensions.get('window');

let author;
let adviser;
let query;

beforeEach(async () => {
  [author, adviser] = await Promise.all([createMember(), createPharmacist()]);
  query = await createQuery({ author });
});

afterEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

async function openComposer() {
  await launchAppAs(adviser);
  await openQuery(query);
  await waitUntilSynchronized();
}

async function sendWithLostResponse() {
  device.network.blockSockets();
  await typeText('Your reply', REPLY_BODY);
  await pressWithLostResponse('Send reply');
}

/** Without the socket, the app detects a change of the query only from the reply's response. */
async function typeReplyWithoutSocket() {
  await openComposer();
  await disconnectSocket();
  await typeText('Your reply', REPLY_BODY);
}

async function sendToResolvedQuery() {
  const reply = await createReply({ query, body: 'Use doxycycline instead.' });
  await typeReplyWithoutSocket();
  await acceptReply({ reply, queryAuthor: author });
  await pressButton('Send reply');
}

async function listReplyBodies() {
  const { items } = await sendRequest(author, `GET /queries/${query.id}/replies`);
  return items.map(({ body }) => body);
}

test('resending after a lost response gives one reply and one notification', async () => {
  await openComposer();
  await sendWithLostResponse();

  await pressButton('Send reply');

  await expectInputValue('Your reply', '');
  await expectRows(REPLY_BODY, [REPLY_BODY]);
  expect(await listReplyBodies()).toEqual([REPLY_BODY]);
  expect(await sendRequest(author, 'GET /notifications')).toMatchObject({ unreadCount: 1 });
});

test('a reply that changed after a lost response is saved as an edit', async () => {
  await openComposer();
  await sendWithLostResponse();

  await sendReply('Check the INR on day four.');
  await pressButton('Save as an edit');

  await expectRows(/^Check the INR/, ['Check the INR on day four.']);
});

test('a second reply from the same composer is a new reply', async () => {
  await openComposer();
  await sendReply('Check the INR on day three.');
  await expectInputValue('Your reply', '');

  await sendReply('Check the INR after the course.');

  await expectRows(/^Check/, ['Check the INR on day three.', 'Check the INR after the course.']);
});

test('the counter counts the code points of the trimmed text', async () => {
  await openComposer();

  await typeText('Your reply', `${LONGEST_BODY}\n`);

  await expectText('3,000 / 3,000');
});

test('a reply of 3,000 code points is posted', async () => {
  await openComposer();

  await sendReply(LONGEST_BODY);

  await expectInputValue('Your reply', '');
  expect(await listReplyBodies()).toEqual([LONGEST_BODY]);
});

test('a reply of 3,001 code points shows the limit', async () => {
  await openComposer();

  await sendReply(`${LONGEST_BODY}x`);

  await expectText('Use at most 3,000 characters');
});

test('an NHS number in a reply is blocked and quoted, and the text stays', async () => {
  const body = 'I saw 485 777 3456 last week.';
  await openComposer();

  await sendReply(body);

  await expectText('Remove patient identifiers');
  await expectText(/^“485 777 3456” looks like an NHS number\./);
  await expectInputValue('Your reply', body);
});

test('a reply to a query that was resolved meanwhile says why it was not sent', async () => {
  await sendToResolvedQuery();

  await expectText('This query has been resolved, so it takes no new replies.');
});

test('the text of a reply that was not sent can be copied', async () => {
  await sendToResolvedQuery();

  await pressButton('Copy text');

  expect(device.services.clipboard.setText).toHaveBeenCalledWith(REPLY_BODY);
});

test('a reply to a query that was removed meanwhile says why it was not sent', async () => {
  await typeReplyWithoutSocket();
  await removeContent({ targetType: 'query', targetId: query.id });

  await pressButton('Send reply');

  await expectText('This query is no longer available, so it takes no new replies.');
});

test('a 404 for a reply erases the query from saved bookmarks and notifications', async () => {
  await createBookmark({ user: adviser, targetType: 'query', target: query });
  await sendRequest(adviser, `PUT /queries/${query.id}/subscription`);
  await createReply({ query, author, body: 'The last INR was 2.4.' });
  await typeReplyWithoutSocket();
  await waitUntilStored(query.title);
  await removeContent({ targetType: 'query', targetId: query.id });

  await pressButton('Send reply');

  await waitUntilErased(query.title);
});

test('the draft is intact after switching app and refreshing the thread', async () => {
  await openComposer();
  await typeText('Your reply', REPLY_BODY);

  setAppState('background');
  await createReply({ query, body: 'Use doxycycline instead.' });
  setAppState('active');
  await pullToRefresh();

  await expectText('Use doxycycline instead.');
  await expectInputValue('Your reply', REPLY_BODY);
});

test('a draft is restored after a restart', async () => {
  await openComposer();
  await typeText('Your reply', REPLY_BODY);

  await restartApp();
  await openQuery(query);

  await expectInputValue('Your reply', REPLY_BODY);
});

test('a draft does not appear on another query', async () => {
  const otherQuery = await createQuery({ author, title: 'Digoxin in renal impairment' });
  await openComposer();
  await typeText('Your reply', REPLY_BODY);

  openAppLink(`conferwell://queries/${otherQuery.id}`);

  await expectControl('heading', otherQuery.title);
  await expectInputValue('Your reply', '');
});

test('the composer is empty after sending, force-quitting and reopening', async () => {
  await openComposer();
  await sendReply();
  await expectInputValue('Your reply', '');

  await restartApp();
  await openQuery(query);

  await expectText(REPLY_BODY);
  await expectInputValue('Your reply', '');
});

// The test renderer has no layout, so this checks the height that the input may grow to.
test('fifteen lines on a small phone scroll inside the input, beside Send', async () => {
  const smallWindow = { width: 320, height: 568, scale: 2, fontScale: 1 };
  const keyboardHeight = 260;
  Dimensions.set({ window: smallWindow });
  await openComposer();

  await typeText('Your reply', 'Check the INR.\n'.repeat(15));

  const { style, multiline, scrollEnabled = true } = getInput('Your reply').props;
  expect({ multiline, scrollEnabled }).toEqual({ multiline: true, scrollEnabled: true });
  expect(StyleSheet.flatten(style).maxHeight).toBeLessThan(
    (smallWindow.height - keyboardHeight) / 2,
  );
  await expectControl('button', 'Send reply', { disabled: false });
});

test('a composer shows the draft that was typed in a later copy of its screen', async () => {
  await openComposer();
  tapPush({ targetType: 'notifications' });
  await expectControl('heading', 'Notifications');
  openAppLink(`conferwell://queries/${query.id}`);
  await typeText('Your reply', REPLY_BODY);

  await pressButtons('Back', 'Back');

  await expectInputValue('Your reply', REPLY_BODY);
});
