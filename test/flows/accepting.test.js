import { device, launchAppAs } from '../support/device';
import {
  createMember,
  createPharmacist,
  createQuery,
  createReply,
  removeContent,
  suspendUser,
} from '../support/factories';
import { waitUntilIdle, waitUntilSynchronized } from '../support/network';
import {
  expectControl,
  expectNoControl,
  expectNoText,
  expectText,
  pressButton,
  pressButtons,
} from '../support/screen';
import { tapButton } from '../support/taps';
import { sendRequest } from '../support/workerServer';

const WEEKLY_BODY = 'Give 7.5 mg once WEEKLY.';
const DAILY_BODY = 'Give 25 mg once a DAY.';

let author;
let adviser;
let query;
let reply;

beforeEach(async () => {
  [author, adviser] = await Promise.all([createMember(), createPharmacist()]);
  query = await createQuery({ author });
  reply = await createReply({ query, author: adviser, body: WEEKLY_BODY });
});

function editReply() {
  return sendRequest(adviser, `PATCH /replies/${reply.id}`, { body: DAILY_BODY });
}

// An open sheet hides the thread from queries, so expectText then matches only the sheet.
async function openAcceptSheet() {
  await launchAppAs(author);
  await pressButtons(query.title, 'Accept');
  await expectControl('button', 'Accept advice');
}

test('only the query’s author can accept a reply', async () => {
  await launchAppAs(await createMember({ name: 'Priya Nair' }));

  await pressButton(query.title);

  await expectText(WEEKLY_BODY);
  await waitUntilIdle();
  await expectNoControl('button', 'Accept');
});

test('cancelling the confirmation accepts nothing', async () => {
  await openAcceptSheet();

  await pressButton('Cancel');

  await expectControl('button', 'Send reply');
  await waitUntilIdle();
  expect(device.network.listRequests(/accept/)).toEqual([]);
});

test('the sheet quotes an edited reply and says that it was edited', async () => {
  await editReply();

  await openAcceptSheet();

  await expectText(DAILY_BODY);
  await expectText('This reply was edited just now. Read it again before you accept.');
});

test('an edit that the phone has not received is shown and not accepted', async () => {
  device.network.blockSockets();
  await openAcceptSheet();
  await waitUntilIdle();
  await editReply();

  await pressButton('Accept advice');

  await expectText(DAILY_BODY);
  await expectText(/^This reply was edited after you opened it/);
  expect(await sendRequest(author, `GET /queries/${query.id}`)).toMatchObject({ state: 'open' });
});

describe('while the sheet is open', () => {
  beforeEach(async () => {
    await openAcceptSheet();
    await waitUntilSynchronized();
  });

  test('an edit is accepted under another label', async () => {
    await editReply();

    await pressButtons('Accept the edited advice', 'Open in the Data Bank');

    await expectControl('button', 'Open source query');
    await expectText(DAILY_BODY);
  });

  test('a tap that immediately follows an edit accepts nothing', async () => {
    await editReply();

    await tapButton('Accept the edited advice');

    await waitUntilIdle();
    expect(device.network.listRequests(/accept/)).toEqual([]);
  });

  test('an acceptance whose response is lost closes it', async () => {
    device.network.dropResponses(/accept$/);

    await pressButton('Accept advice');

    await expectControl('button', 'Open in the Data Bank');
  });

  test('a removed reply is no longer quoted', async () => {
    await removeContent({ targetType: 'reply', targetId: reply.id });

    await expectText('No longer available');
    await expectNoText(WEEKLY_BODY);
  });

  test('an edit that fails to load replaces the quotation with an error', async () => {
    device.network.rejectRequests(/replies/);

    await editReply();

    await expectText('This didn’t load');
    await expectNoText(WEEKLY_BODY);
  });
});

describe('a reply that predates the query’s last edit', () => {
  beforeEach(async () => {
    await sendRequest(author, `PATCH /queries/${query.id}`, { body: `${query.body} eGFR is 28.` });
    await openAcceptSheet();
  });

  test('has a warning in the sheet', async () => {
    await expectText(/^This reply was written before you last edited your query/);
  });

  test('has a warning in its entry', async () => {
    await pressButtons('Accept advice', 'Open in the Data Bank');

    await expectText(/^This advice was written before the query was last edited/);
  });
});

test('the sheet warns that a suspended member is not verified', async () => {
  await suspendUser(adviser);

  await openAcceptSheet();

  await expectText(/^Ben Carter is not currently a verified member/);
});
