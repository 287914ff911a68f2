import { launchAppAs } from '../support/device';
import { cycleAppState } from '../support/deviceEvents';
import {
  createBookmark,
  createEntry,
  createMember,
  createModerator,
  createQuery,
  createReply,
  createReports,
  QUERY_TEXT,
  removeContent,
  REPLY_BODY,
} from '../support/factories';
import {
  launchAndOpenHubItem,
  openBookmarks,
  openEntry,
  openNotifications,
  openQuery,
  searchDataBank,
} from '../support/flows';
import { expectRows } from '../support/lists';
import {
  expectControl,
  expectText,
  openTab,
  pressButton,
  pressButtons,
  selectRadio,
  typeText,
} from '../support/screen';
import { waitUntilErased, waitUntilStored } from '../support/storage';
import { sendRequest } from '../support/workerServer';

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('reporting', () => {
  async function openReportSheet() {
    await launchAndOpenHubItem(member);
    await pressButtons('Item options', 'Report item');
  }

  test('a report needs a reason', async () => {
    await openReportSheet();

    await pressButton('Send report');

    await expectText('Choose one to continue');
  });

  test('a report reaches the moderators with its note', async () => {
    await openReportSheet();

    await selectRadio('Advertising');
    await typeText('Note (optional)', 'Written by the manufacturer');
    await pressButton('Send report');

    await expectText(/^Report sent/);
    const { items } = await sendRequest(await createModerator(), 'GET /moderation/reports');
    expect(items[0].reports).toMatchObject([
      { reason: 'advertising', note: 'Written by the manufacturer' },
    ]);
  });

  test('the third report hides a query from its reporter at once', async () => {
    const query = await createQuery();
    await createReports(2, { targetType: 'query', targetId: query.id });
    await launchAppAs(member);
    await openQuery(query);

    await pressButtons('Query options', 'Report query');
    await selectRadio('Patient details');
    await pressButtons('Send report', 'Go back');

    await expectText('No queries yet — ask the first');
  });

  test('when reports hide one of two replies, the detail and the list both count one', async () => {
    const query = await createQuery();
    const reply = await createReply({ query, body: 'Check nothing, it is safe.' });
    await createReply({ query });
    await launchAppAs(member);
    await expectControl('button', /, 2 replies,/);

    await createReports(3, { targetType: 'reply', targetId: reply.id });
    await openQuery(query);

    await expectControl('heading', '1 reply');
    await expectRows(/^Check/, [REPLY_BODY]);
    await pressButton('Back');
    await expectControl('button', /, 1 reply,/);
  });
});

describe('removed content', () => {
  async function cacheEntry(entry) {
    await launchAppAs(member);
    await openEntry(entry);
    await pressButton('Back');
    await waitUntilStored(entry.adviceBody);
  }

  test('a search excludes removed advice', async () => {
    const entry = await createEntry();
    await cacheEntry(entry);

    await removeContent({ targetType: 'reply', targetId: entry.replyId });
    cycleAppState();

    await searchDataBank('warfarin');
    await expectText(/^No advice matches/);
  });

  test('the text of removed advice is erased from its bookmark', async () => {
    const entry = await createEntry();
    await createBookmark({ user: member, targetType: 'databank', target: entry });
    await cacheEntry(entry);

    await removeContent({ targetType: 'reply', targetId: entry.replyId });
    cycleAppState();

    await openBookmarks('Data Bank');
    await expectText('No longer available');
    await waitUntilErased(entry.adviceBody);
  });

  test('a query is erased from its reporter’s cache when they are notified of its removal', async () => {
    const query = await createQuery();
    await launchAppAs(member);
    await openQuery(query);
    await pressButton('Back');
    await waitUntilStored(query.body);

    await removeContent({ targetType: 'query', targetId: query.id, reporter: member });

    await openNotifications();
    await expectText('A query you reported was removed');
    await waitUntilErased(query.body);
  });

  test('accepted advice is erased from its reporter’s cache, with its entry', async () => {
    const entry = await createEntry();
    await cacheEntry(entry);

    await removeContent({ targetType: 'reply', targetId: entry.replyId, reporter: member });

    await waitUntilErased(entry.adviceBody);
  });

  test('a source query that says its entry was withdrawn erases the cached entry', async () => {
    const entry = await createEntry();
    await cacheEntry(entry);
    await removeContent({ targetType: 'reply', targetId: entry.replyId });

    await openTab('Queries');
    await openQuery(QUERY_TEXT);

    await expectText(/advice that resolved this query/);
    await waitUntilErased(entry.adviceBody);
  });

  test('a removed reply does not make its query unavailable', async () => {
    const query = await createQuery({ author: member });
    const reply = await createReply({ query });
    await launchAppAs(member);
    await openQuery(query);
    await waitUntilStored(reply.body);
    await pressButton('Back');

    await removeContent({ targetType: 'reply', targetId: reply.id });
    await openNotifications();
    await expectText('No longer available');
    await pressButton('Back');

    await waitUntilErased(reply.body);
    await expectText(query.title);
  });
});
