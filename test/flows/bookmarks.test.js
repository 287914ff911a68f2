import { fireEvent, screen } from '@testing-library/react-native';
import { device, launchAppAs } from '../support/device';
import {
  createBookmark,
  createEntry,
  createMember,
  createNotice,
  createPharmacist,
  createQuery,
  createSequence,
  removeContent,
} from '../support/factories';
import { openQuery, sendReply } from '../support/flows';
import { expectRows, pullToRefresh } from '../support/lists';
import { waitForRequest, waitUntilIdle, waitUntilRequestsSent } from '../support/network';
import {
  expectControl,
  expectNoControl,
  expectText,
  openTab,
  pressButton,
  pressButtons,
  waitUntil,
} from '../support/screen';
import { tapButton } from '../support/taps';
import { sendRequest } from '../support/workerServer';

let member;
let query;

beforeEach(async () => {
  [member, query] = await Promise.all([createMember(), createQuery()]);
});

async function countBookmarks() {
  const { items } = await sendRequest(member, 'GET /bookmarks?targetType=query');
  return items.length;
}

describe('the bookmark button', () => {
  beforeEach(async () => {
    await launchAppAs(member);
    await openQuery(query);
  });

  test('it changes before the server responds', async () => {
    device.network.holdResponses(/^POST \/bookmarks/);

    await pressButton('Bookmark');

    await expectControl('button', 'Remove bookmark');
  });

  test('it rolls back on failure', async () => {
    device.network.rejectRequests(/bookmarks|queries/);

    await pressButton('Bookmark');

    await expectText(/^Conferwell is briefly unavailable/);
    await expectControl('button', 'Bookmark');
  });

  test('Retry saves a bookmark whose request failed', async () => {
    const removeFault = device.network.rejectRequests(/bookmarks/);
    await pressButton('Bookmark');
    await expectText(/^Conferwell is briefly unavailable/);
    removeFault();

    await pressButton('Retry');

    await waitUntil(async () => expect(await countBookmarks()).toBe(1));
  });

  test('a later toggle removes the Retry of a failed one', async () => {
    const removeFault = device.network.rejectRequests(/bookmarks/);
    await pressButton('Bookmark');
    await expectControl('button', 'Retry');
    removeFault();

    await pressButton('Bookmark');

    await expectNoControl('button', 'Retry');
  });

  test('quick toggles reach the server in order', async () => {
    const releaseResponses = device.network.holdResponses(/^POST \/bookmarks/);

    await pressButtons('Bookmark', 'Remove bookmark');
    await waitForRequest(/^POST \/bookmarks/);
    await waitUntilRequestsSent();
    expect(device.network.listRequests(/^DELETE/)).toEqual([]);
    releaseResponses();

    await waitForRequest(/^DELETE \/bookmarks/);
    expect(await countBookmarks()).toBe(0);
  });
});

describe('the Bookmarks tab', () => {
  beforeEach(async () => {
    await createBookmark({ user: member, targetType: 'query', target: query });
    await launchAppAs(member);
    await openTab('Bookmarks');
    await expectText(query.title);
    await waitUntilIdle();
  });

  // Reanimated cannot measure a view in Jest, so e2e/smoke.spec.js performs the drag itself.
  test('swiping a row removes its bookmark', async () => {
    fireEvent(screen.getByText(query.title), 'swipeableOpen');

    await expectText('No saved queries');
    await waitUntil(async () => expect(await countBookmarks()).toBe(0));
  });

  test('Undo restores a removed bookmark', async () => {
    await pressButton(`Remove bookmark: ${query.title}`);
    await expectText('No saved queries');

    await pressButton('Undo');

    await expectText(query.title);
    await waitUntilIdle();
    expect(await countBookmarks()).toBe(1);
  });

  test('a failed removal restores the row', async () => {
    device.network.rejectRequests(/bookmarks/);

    await pressButton(`Remove bookmark: ${query.title}`);

    await expectText(/^Conferwell is briefly unavailable/);
    await expectText(query.title);
  });

  test('a row shows the new reply count after the member replies', async () => {
    await openQuery(query);

    await sendReply();
    await expectControl('heading', '1 reply');
    await pressButton('Back');

    await expectControl('button', /^Warfarin.*, 1 reply,/);
  });

  test('a removed target shows "No longer available"', async () => {
    await removeContent({ targetType: 'query', targetId: query.id });

    await pullToRefresh();

    await expectText('No longer available');
  });

  test('the bookmark of a removed target can be removed', async () => {
    await removeContent({ targetType: 'query', targetId: query.id });
    await pullToRefresh();

    await pressButtons('No longer available', 'Remove bookmark');

    await expectText('No saved queries');
  });
});

describe('a list of several bookmarks', () => {
  beforeEach(() =>
    createSequence(3, async (rowNumber) => {
      const target = await createQuery({ author: member, title: `Row number ${rowNumber}` });
      await createBookmark({ user: member, targetType: 'query', target });
    }),
  );

  async function removeMiddleRow() {
    await launchAppAs(member);
    await openTab('Bookmarks');
    await tapButton('Remove bookmark: Row number 2');
    await expectRows(/^Row number/, ['Row number 3', 'Row number 1']);
  }

  test('Undo returns a row to its position', async () => {
    await removeMiddleRow();

    await pressButton('Undo');

    await expectRows(/^Row number/, ['Row number 3', 'Row number 2', 'Row number 1']);
  });

  test('the second tap of a double tap does not remove the row that moved under it', async () => {
    await removeMiddleRow();

    await tapButton('Remove bookmark: Row number 1');
    await waitUntilIdle();

    expect(await countBookmarks()).toBe(2);
  });
});

test('the card of a query whose advice is withdrawn shows "Withdrawn"', async () => {
  const adviser = await createPharmacist();
  const entry = await createEntry({ adviser });
  const notice = { kind: 'withdrawn', body: 'The dose is wrong.' };
  await createNotice({ entry, author: adviser, ...notice });
  await createBookmark({ user: member, targetType: 'query', target: entry });
  await launchAppAs(member);

  await openTab('Bookmarks');

  await expectControl('button', /^Warfarin.*, Resolved, Withdrawn,/);
});
