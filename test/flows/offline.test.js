import { device, launchAppAs } from '../support/device';
import {
  createBookmark,
  createEntry,
  createHubItem,
  createMember,
  createQuery,
  createReply,
  QUERY_TEXT,
  REPLY_BODY,
} from '../support/factories';
import { fillNewQuery, openBookmarks, openQuery } from '../support/flows';
import { expectRows, pullToRefresh } from '../support/lists';
import { restartInAirplaneMode, setAirplaneMode, waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectNoText,
  expectText,
  pressButton,
  pressButtons,
  toggleCheckbox,
} from '../support/screen';
import { waitUntilStored } from '../support/storage';

let member;
let query;

beforeEach(async () => {
  member = await createMember();
  query = await createQuery({ author: member, title: 'Digoxin in renal impairment' });
});

test('a launch in airplane mode keeps the session and the loaded lists', async () => {
  await launchAppAs(member);
  await waitUntilStored(query.title);

  await restartInAirplaneMode();

  await expectText(/^Offline · Last updated/);
  await openQuery(query);
});

test('a refetch that fails offline does not empty the saved cache', async () => {
  await launchAppAs(member);
  await waitUntilStored(query.title);
  await restartInAirplaneMode();
  await pullToRefresh();
  await waitUntilIdle();

  await restartInAirplaneMode();

  await expectText(query.title);
});

test('bookmarks that were never opened are readable in full after an offline launch', async () => {
  const [entry, hubItem] = await Promise.all([createEntry(), createHubItem()]);
  const reply = await createReply({ query, body: 'Halve the dose and check a level.' });
  await createBookmark({ user: member, targetType: 'query', target: query });
  await createBookmark({ user: member, targetType: 'databank', target: entry });
  await createBookmark({ user: member, targetType: 'hub', target: hubItem });
  const bookmarks = [
    { segmentName: 'Queries', title: query.title, text: reply.body },
    { segmentName: 'Data Bank', title: entry.title, text: entry.adviceBody },
    { segmentName: 'Learning Hub', title: hubItem.title, text: hubItem.summary },
  ];
  await launchAppAs(member);
  for (const { text } of bookmarks) {
    await waitUntilStored(text);
  }

  await restartInAirplaneMode();

  for (const { segmentName, title, text } of bookmarks) {
    await openBookmarks(segmentName);
    await pressButton(title);
    await expectText(text);
    await pressButton('Back');
  }
});

test.each(['Accept', 'Bookmark'])('%s is disabled offline, with a reason', async (buttonName) => {
  await createReply({ query });
  await launchAppAs(member);
  await openQuery(query);
  await expectText(REPLY_BODY);
  await waitUntilIdle();
  await setAirplaneMode(true);
  await expectControl('button', buttonName, { disabled: true });

  await pressButton(buttonName);

  await expectText('You can do this when you’re back online.');
  await waitUntilIdle();
  expect(device.network.listRequests(/^POST .*(accept|bookmarks)$/)).toEqual([]);
});

test('posting is disabled offline, with a reason', async () => {
  await launchAppAs(member);
  await setAirplaneMode(true);

  await fillNewQuery();

  await expectControl('button', 'Post query', { disabled: true });
  await expectText('You can do this when you’re back online.');
});

test('a draft written offline can be posted once online', async () => {
  await launchAppAs(member);
  await setAirplaneMode(true);
  await fillNewQuery();

  await setAirplaneMode(false);
  await expectControl('button', 'Post query', { disabled: false });
  await pressButton('Post query');

  await expectControl('heading', QUERY_TEXT.title);
});

test('a server that cannot be reached counts as offline', async () => {
  await launchAppAs(member);
  await expectText(query.title);

  device.network.setReachable(false);
  await pullToRefresh();

  await expectText(/^Offline/);
  await expectText(query.title);
});

test('reconnecting removes the bar and refreshes the list', async () => {
  await launchAppAs(member);
  await expectText(query.title);
  await setAirplaneMode(true);
  await expectText(/^Offline/);
  const newQuery = await createQuery();

  await setAirplaneMode(false);

  await expectText(newQuery.title);
  await expectNoText(/^Offline/);
});

test('a filter that was never loaded lists the saved queries that match it', async () => {
  const otherQuery = await createQuery();
  await launchAppAs(member);
  await expectText(otherQuery.title);
  await setAirplaneMode(true);

  await toggleCheckbox('Mine');

  await expectText('Saved on this phone');
  await expectRows(/^(Digoxin|Warfarin)/, [query.title]);
});

test.each([
  ['is saved', /^GET \/queries\//],
  ['was never loaded', /^GET \/queries/],
])(
  'a bookmarked entry supplies the advice of a source query that %s',
  async (_state, failingRoutes) => {
    const entry = await createEntry();
    await createBookmark({ user: member, targetType: 'databank', target: entry });
    device.network.rejectRequests(failingRoutes);
    await launchAppAs(member);
    await waitUntilIdle();
    await restartInAirplaneMode();

    await openBookmarks('Data Bank');
    await pressButtons(entry.title, /^Open source query/);

    await expectText('Saved on this phone');
    await expectText(entry.queryBody);
    await expectText(entry.adviceBody);
  },
);
