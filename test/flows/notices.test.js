import { device, launchAppAs, restartApp } from '../support/device';
import {
  createBookmark,
  createEntry,
  createMember,
  createModerator,
  createNotice,
  createPharmacist,
  hideEntry,
  removeContent,
} from '../support/factories';
import { fillNewQuery, openBookmarks, openEntry, openNotifications } from '../support/flows';
import { expectRows } from '../support/lists';
import { setAirplaneMode, waitUntilIdle, waitUntilSynchronized } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectNoText,
  expectText,
  openTab,
  pressButton,
  pressButtons,
  selectRadio,
  typeText,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

const ADVICE_BODY = 'Take 1000 mg at night.';
const NOTICE_BODY = 'Take 100 mg, not 1000 mg.';
const BODY_LABEL = 'What should colleagues know?';

let asker;
let adviser;
let entry;

beforeEach(async () => {
  [asker, adviser] = await Promise.all([createMember(), createPharmacist()]);
  entry = await createEntry({ author: asker, adviser, adviceBody: ADVICE_BODY });
});

function addNotice(kind) {
  return createNotice({ entry, author: adviser, kind, body: NOTICE_BODY });
}

async function expectNoticeBeforeAdvice() {
  await expectRows(/^Take/, [NOTICE_BODY, ADVICE_BODY]);
  await expectNoText('Accepted advice');
  await expectNoControl('checkbox', 'Agree');
}

describe('adding a notice', () => {
  async function fillNotice() {
    await launchAppAs(adviser);
    await openEntry(entry);
    await pressButton('Add a notice');
    await selectRadio('Superseded');
    await typeText(BODY_LABEL, NOTICE_BODY);
  }

  test('the adviser’s notice precedes the advice even if the refetch fails', async () => {
    device.network.blockSockets();
    await fillNotice();
    device.network.rejectRequests(/^GET/);

    await pressButton('Add notice');

    await expectText('Superseded by the adviser');
    await expectNoticeBeforeAdvice();
  });

  test('a draft keeps its kind and body after the form closes', async () => {
    await fillNotice();

    await pressButtons('Close', 'Add a notice');

    await expectInputValue(BODY_LABEL, NOTICE_BODY);
    await expectControl('radio', 'Superseded', { checked: true });
  });

  test('a retry after a lost response adds one notice', async () => {
    device.network.blockSockets();
    await fillNotice();
    const removeFault = device.network.dropResponses(/databank/);
    await pressButton('Add notice');
    await expectControl('button', 'Retry');
    await waitUntilIdle();
    removeFault();

    await pressButton('Retry');

    await expectText('Notice added');
    expect((await sendRequest(asker, `GET /databank/${entry.id}`)).notices).toHaveLength(1);
  });

  test('the asker is not offered it', async () => {
    await launchAppAs(asker);

    await openEntry(entry);

    await expectText('No other replies');
    await expectNoControl('button', 'Add a notice');
  });
});

describe('advice with a notice', () => {
  beforeEach(() => addNotice());

  test('follows the notice in its thread', async () => {
    await launchAppAs(asker);

    await pressButton(entry.title);

    await expectNoticeBeforeAdvice();
  });

  test('is replaced by the notice in a search result', async () => {
    await launchAppAs(asker);

    await openTab('Data Bank');

    await expectText(`Correction: ${NOTICE_BODY}`);
    await expectNoText(ADVICE_BODY);
  });

  test('shows the notice in the related advice of a new query', async () => {
    await launchAppAs(asker);

    await fillNewQuery();

    await expectText(`Correction: ${NOTICE_BODY}`);
  });

  test('follows the notice in the adviser’s replies', async () => {
    await launchAppAs(adviser);
    await openTab('Profile');
    await pressButton('My posts');

    await selectRadio('Replies');

    await expectRows(/Take/, [`Correction: ${NOTICE_BODY}`, ADVICE_BODY]);
  });

  test('is current again after a moderator erases the notice', async () => {
    await launchAppAs(await createModerator());
    await openEntry(entry);

    await pressButtons('Notice options', 'Erase notice', 'Erase notice');

    await expectText('Accepted advice');
    await expectNoText(NOTICE_BODY);
  });

  test('opens from its notification', async () => {
    await launchAppAs(asker);
    await openNotifications();

    await pressButton('Advice you accepted was corrected');

    await expectNoticeBeforeAdvice();
  });
});

describe('a notice that is added while the app is connected', () => {
  test.each([
    ['entry', () => openEntry(entry)],
    ['thread', () => pressButton(entry.title)],
  ])('appears in the open %s', async (_screenName, openScreen) => {
    await launchAppAs(asker);
    await openScreen();
    await waitUntilSynchronized();

    await addNotice();

    await expectNoticeBeforeAdvice();
  });

  test('is in the bookmark and its offline copy after a restart', async () => {
    await createBookmark({ user: asker, targetType: 'databank', target: entry });
    await launchAppAs(asker);
    await openBookmarks('Data Bank');
    await waitUntilSynchronized();
    await addNotice();
    await expectText(`Correction: ${NOTICE_BODY}`);
    await waitUntilIdle();

    await setAirplaneMode(true);
    await restartApp();
    await openBookmarks('Data Bank');
    await pressButton(entry.title);

    await expectNoticeBeforeAdvice();
  });
});

test('a hidden entry’s thread does not present its advice as accepted', async () => {
  await hideEntry(entry);
  await launchAppAs(asker);

  await pressButton(entry.title);

  await expectText('No longer in the Data Bank');
  await expectNoText('Accepted advice');
  await expectNoControl('checkbox', 'Agree');
});

test.each([
  ['withdrawn', () => addNotice('withdrawn')],
  ['removed', () => removeContent({ targetType: 'reply', targetId: entry.replyId })],
])('"Ask again" prefills a query whose advice was %s', async (_status, changeAdvice) => {
  await changeAdvice();
  await launchAppAs(asker);

  await pressButtons(entry.title, 'Ask again');

  await expectInputValue('Title', entry.title);
  await expectInputValue('Your query', entry.queryBody);
});
