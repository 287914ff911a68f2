import { Text } from '../../components/ui/Text';
import { insertQueries, insertReplies } from '../support/bulkRows';
import { device, launchApp, launchAppAs, quitApp } from '../support/device';
import {
  createEntry,
  createHubItem,
  createMember,
  createModerator,
  createQuery,
} from '../support/factories';
import { openNotifications, openQuery } from '../support/flows';
import { scrollToRow } from '../support/lists';
import {
  API_ROUTES,
  waitForRequest,
  waitUntilIdle,
  waitUntilRequestsSent,
  waitUntilSynchronized,
} from '../support/network';
import {
  expectText,
  getControl,
  listTexts,
  openTab,
  pressButton,
  pressButtons,
  typeText,
  waitUntil,
} from '../support/screen';
import { waitUntilStored } from '../support/storage';

jest.mock('../../components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('../../components/ui/Text').Text),
}));

const MAX_MOUNTED_ROW_COUNT = 20;

let member;

beforeEach(async () => {
  member = await createMember();
});

function holdAllResponses() {
  return device.network.holdResponses(API_ROUTES);
}

// No screen waits for the synchronization, which follows the reads.
function listRoutes() {
  return new Set(
    device.network.listRequests(/^(?!POST \/posts\/changes)/).map(({ route }) => route),
  );
}

describe('on a slow connection', () => {
  test('a returning member sees cached Queries without waiting for any request', async () => {
    const query = await createQuery();
    await launchAppAs(member);
    await waitUntilStored(query.title);
    await waitUntilSynchronized();
    await quitApp();
    const earlierRequestCount = device.network.listRequests().length;
    device.network.holdResponses(/./);

    await launchApp();

    await expectText(query.title);
    const launchRequests = device.network.listRequests().slice(earlierRequestCount);
    expect(launchRequests.filter(({ state }) => state !== 'pending')).toEqual([]);
  });

  test.each([
    ['Queries', createQuery],
    ['Data Bank', createEntry],
    ['Learning Hub', createHubItem],
  ])('a detail in %s renders from its list row', async (tabName, createContent) => {
    const { title } = await createContent();
    await launchAppAs(member);
    await openTab(tabName);
    await expectText(title);
    holdAllResponses();

    await pressButton(title);

    expect(getControl('heading', title)).toBeOnTheScreen();
  });

  test('a member’s details render from the search row', async () => {
    await launchAppAs(await createModerator());
    await openTab('Profile');
    await pressButtons('Moderation', 'Members');
    await expectText(member.name);
    holdAllResponses();

    await pressButton(member.name);

    expect(listTexts(member.email)).toHaveLength(1);
  });

  test('no screen waits on two requests in sequence', async () => {
    const moderator = await createModerator();
    const [entry, hubItem] = await Promise.all([createEntry(), createHubItem()]);
    const navigationSteps = [
      () => launchAppAs(moderator),
      () => pressButton(entry.title),
      () => pressButton('Open in the Data Bank'),
      () => pressButtons('Back', 'Back').then(() => openTab('Data Bank')),
      () => typeText('Search advice', 'warfarin').then(() => waitForRequest(/q=warfarin/)),
      () => openTab('Learning Hub'),
      () => pressButton(hubItem.title),
      () => pressButton('Back').then(() => openTab('Bookmarks')),
      () => openNotifications(),
      () => pressButton('Back').then(() => openTab('Profile')),
      () => pressButton('My posts'),
      () => pressButtons('Back', 'Moderation'),
      () => pressButton('Members'),
      () => pressButton('Ben Carter'),
    ];

    for (const openScreen of navigationSteps) {
      const releaseResponses = holdAllResponses();
      await openScreen();
      await waitUntilRequestsSent();
      const routesBeforeResponses = listRoutes();

      releaseResponses();
      await waitUntilIdle();

      expect(listRoutes()).toEqual(routesBeforeResponses);
    }
  });
});

describe('search', () => {
  const listSearches = () => device.network.listRequests(/^GET \/databank\?q=/);

  beforeEach(async () => {
    await launchAppAs(member);
    await openTab('Data Bank');
  });

  test('it sends one request for a burst of typing', async () => {
    await typeText('Search advice', 'w', 'wa', 'war', 'warf');

    await expectText(/^No advice matches/);
    await waitUntilIdle();
    expect(listSearches()).toMatchObject([{ route: 'GET /databank?q=warf&page=1' }]);
  });

  test('it cancels a request that newer text supersedes', async () => {
    const releaseResponses = holdAllResponses();
    await typeText('Search advice', 'warf');
    await waitForRequest(/q=warf&/);

    await typeText('Search advice', 'warfarin');
    await waitForRequest(/q=warfarin&/);
    releaseResponses();
    await waitUntilIdle();

    expect(listSearches()).toMatchObject([{ state: 'aborted' }, { state: 'completed' }]);
  });
});

describe('rendering', () => {
  // Each save serializes every loaded page, and these tests read no storage.
  beforeEach(() => {
    device.services.durations.cacheSaveThrottleMs = 3_600_000;
  });

  const createNumberedQueries = (rowCount) =>
    insertQueries({ author: member, rowCount, textPrefix: 'Row number' });

  async function openNumberedThread(replyCount) {
    const query = await createQuery();
    await insertReplies({ query, author: member, rowCount: replyCount, textPrefix: 'Row number' });
    await launchAppAs(member);
    await openQuery(query);
    await expectText('Row number 1');
  }

  /** Returns a function that lists the title or body of each row that has rendered since. */
  async function watchRowRenders() {
    await waitUntilSynchronized();
    Text.mockClear();
    return () => {
      const texts = new Set(Text.mock.calls.flatMap(([{ children }]) => children));
      return [...texts].filter((text) => /^Row number/.test(text));
    };
  }

  async function loadAllPages(rowCount, getRowText) {
    for (let lastIndex = 19; lastIndex < rowCount; lastIndex += 20) {
      await waitUntil(() => {
        scrollToRow(lastIndex - 2);
        expect(listTexts(getRowText(lastIndex))).toHaveLength(1);
      });
    }
  }

  test('typing in the composer re-renders no reply row', async () => {
    await openNumberedThread(3);
    const listRenderedRows = await watchRowRenders();

    await typeText('Your reply', 'C', 'Ch', 'Check');

    await expectText('5 / 3,000');
    expect(listRenderedRows()).toEqual([]);
  });

  test('bookmarking a query re-renders no reply row', async () => {
    await openNumberedThread(3);
    const listRenderedRows = await watchRowRenders();

    await pressButton('Bookmark');
    await waitForRequest(/^POST \/bookmarks/);
    await waitUntilIdle();

    expect(listRenderedRows()).toEqual([]);
  });

  test('bookmarking a query re-renders no other row of Queries', async () => {
    await createNumberedQueries(3);
    await launchAppAs(member);
    await expectText('Row number 1');
    const listRenderedRows = await watchRowRenders();

    await pressButtons('Row number 2', 'Bookmark');
    await waitForRequest(/^POST \/bookmarks/);
    await waitUntilIdle();
    await pressButton('Back');

    expect(listRenderedRows()).toEqual(['Row number 2']);
  });

  test('a list of 1,000 queries mounts only the rows near the screen', async () => {
    await createNumberedQueries(1000);
    await launchAppAs(member);

    await loadAllPages(1000, (rowIndex) => `Row number ${1000 - rowIndex}`);

    expect(listTexts(/^Row number/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('a thread of 300 replies mounts only the rows near the screen', async () => {
    await openNumberedThread(300);

    await loadAllPages(300, (rowIndex) => `Row number ${rowIndex + 1}`);

    expect(listTexts(/^Row number/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
});
