import { device, launchAppAs, restartApp } from '../support/device';
import {
  acceptReply,
  createMember,
  createQuery,
  listQueryTitles,
  QUERY_TEXT,
  REPLY_BODY,
} from '../support/factories';
import { fillNewQuery, launchAndOpenHubItem, openQuery } from '../support/flows';
import { pullToRefresh } from '../support/lists';
import {
  expectInputValue,
  expectNoText,
  expectText,
  pressButton,
  pressButtons,
  typeText,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';
import { pressWithLostResponse } from '../support/writes';

const SECOND_TITLE = 'Digoxin in renal impairment';

let member;

beforeEach(async () => {
  member = await createMember();
  device.network.blockSockets();
});

describe('a query whose response is lost', () => {
  beforeEach(async () => {
    await launchAppAs(member);
    await fillNewQuery();
    await pressWithLostResponse('Post query');
  });

  test('Retry posts one query', async () => {
    await pressButton('Retry');

    await expectText('Query posted');
    expect(await listQueryTitles(member)).toEqual([QUERY_TEXT.title]);
  });

  test('clearing the form starts a new query', async () => {
    await typeText('Title', '');
    await typeText('Your query', '', 'Is 125 micrograms too much at an eGFR of 28?');
    await typeText('Title', SECOND_TITLE);

    await pressButton('Post query');

    await expectText('Query posted');
    expect(await listQueryTitles(member)).toEqual([SECOND_TITLE, QUERY_TEXT.title]);
  });

  test.each([
    ['Post as new', [SECOND_TITLE, QUERY_TEXT.title]],
    ['Save as an edit', [SECOND_TITLE]],
  ])('a changed draft offers "%s"', async (buttonName, expectedTitles) => {
    await typeText('Title', SECOND_TITLE);

    await pressButtons('Post query', buttonName);

    await expectText('Query posted');
    expect(await listQueryTitles(member)).toEqual(expectedTitles);
  });

  test('its draft is deleted once a list shows the query', async () => {
    await restartApp();
    await expectText(QUERY_TEXT.title);

    await pressButton('New query');

    await expectInputValue('Title', '');
  });
});

test('a form reports success when a refetch returns the post of a lost response', async () => {
  await launchAppAs(member);
  await fillNewQuery();
  device.network.dropResponses(/^POST \/queries$/);

  await pressButton('Post query');

  await expectText('Query posted');
  await expectText('Your colleagues’ advice will appear here.');
});

test('the draft of a reply whose response was lost is deleted when it is accepted', async () => {
  const queryAuthor = await createMember();
  const query = await createQuery({ author: queryAuthor });
  await launchAppAs(member);
  await openQuery(query);
  await typeText('Your reply', REPLY_BODY);
  await pressWithLostResponse('Send reply');
  const { items } = await sendRequest(member, `GET /queries/${query.id}/replies`);
  await acceptReply({ reply: items[0], queryAuthor });

  await pullToRefresh();

  await expectText('Accepted advice');
  await expectNoText('Your reply wasn’t sent');
});

test('Retry reports a deletion that had succeeded', async () => {
  await launchAndOpenHubItem(member, { author: member });
  await pressButtons('Item options', 'Delete item');
  await pressWithLostResponse('Delete item');

  await pressButton('Retry');

  await expectText('Item deleted');
});

describe('an identifier review', () => {
  const body = 'Does the INR clinic at SW1A 1AA take direct referrals?';

  beforeEach(async () => {
    await launchAppAs(member);
    await fillNewQuery({ body });
    await pressButton('Post query');
    await expectText('Could this identify a patient?');
    const removeFault = device.network.rejectRequests(/^POST \/queries$/);
    await pressButton("It's not patient information");
    await expectText(/^Conferwell is briefly unavailable/);
    removeFault();
  });

  test('is remembered across a Retry', async () => {
    await pressButton('Retry');

    await expectText('Query posted');
  });

  test('is repeated when the text changes', async () => {
    await typeText('Your query', `${body} Mrs Hargreaves asked.`);

    await pressButton('Retry');

    await expectText(/Hargreaves” looks like/);
  });
});
