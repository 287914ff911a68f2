import { device, launchAppAs, restartApp } from '../support/device';
import {
  createCategory,
  createEntry,
  createMember,
  createQuery,
  createReply,
  createSequence,
  listQueryTitles,
  QUERY_TEXT,
} from '../support/factories';
import { fillNewQuery, openQuery } from '../support/flows';
import { expectRows, scrollThroughList, scrollToRow } from '../support/lists';
import { waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectText,
  pickOption,
  pressButton,
  pressButtons,
  toggleCheckbox,
  typeText,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('the Queries list', () => {
  test('open queries come first, newest first', async () => {
    await createQuery({ title: 'Warfarin, older and open' });
    await createQuery({ title: 'Warfarin, newer and open' });
    await createEntry({ title: 'Warfarin, resolved' });

    await launchAppAs(member);

    await expectRows(/^Warfarin/, [
      'Warfarin, newer and open',
      'Warfarin, older and open',
      'Warfarin, resolved',
    ]);
  });

  test.each([
    ['Mine', ['Warfarin, mine']],
    ['Open', ['Warfarin, unanswered', 'Warfarin, mine']],
    ['Resolved', ['Warfarin, resolved']],
    ['Unanswered', ['Warfarin, unanswered']],
  ])('the %s filter lists only its queries', async (filterName, expectedTitles) => {
    await createReply({ query: await createQuery({ author: member, title: 'Warfarin, mine' }) });
    await createQuery({ title: 'Warfarin, unanswered' });
    await createEntry({ title: 'Warfarin, resolved', adviser: member });
    await launchAppAs(member);

    await (filterName === 'Mine' ? toggleCheckbox('Mine') : pickOption('Status', filterName));

    await expectRows(/^Warfarin/, expectedTitles);
  });

  test('a category without queries shows the empty message', async () => {
    await createCategory('Renal');
    await launchAppAs(member);

    await pickOption('Category', 'Renal');

    await expectText('No queries match these filters');
  });

  test('"Clear filters" lists every query', async () => {
    const query = await createQuery();
    await launchAppAs(member);
    await toggleCheckbox('Mine');

    await pressButton('Clear filters');

    await expectText(query.title);
  });

  test('a query posted between page loads repeats and skips no row', async () => {
    const queries = await createSequence(45, (rowNumber) =>
      createQuery({ author: member, title: `Question number ${rowNumber}` }),
    );
    await launchAppAs(member);
    await expectText('Question number 45');

    await createQuery();
    const titles = await scrollThroughList({ pattern: /^Question/, lastText: 'Question number 1' });

    expect(titles).toEqual(queries.map(({ title }) => title).reverse());
  });

  test('a failed load offers Retry', async () => {
    const query = await createQuery();
    const removeFault = device.network.dropResponses(/^GET \/queries/);
    await launchAppAs(member);
    await expectText("Can't reach the server");

    removeFault();
    await pressButton('Retry');

    await expectText(query.title);
  });

  test('a failed later page keeps the rows and offers Retry', async () => {
    await createSequence(21, (rowNumber) =>
      createQuery({ author: member, title: `Question number ${rowNumber}` }),
    );
    const removeFault = device.network.rejectRequests(/cursor=/);
    await launchAppAs(member);
    await scrollThroughList({ pattern: /^Question/, lastText: 'Question number 2' });
    await expectText(/^Conferwell is briefly unavailable/);

    removeFault();
    await pressButton('Retry');

    await expectNoControl('button', 'Retry');
    scrollToRow(19);
    await expectText('Question number 1');
  });
});

describe('posting a query', () => {
  beforeEach(() => launchAppAs(member));

  test('clinical symbols in a body are shown unchanged', async () => {
    const body = 'eGFR <30 and K+ >5.5, 2*3*4 mg &amp; <b>{{dose}}</b> $t(common.no)';
    await fillNewQuery({ body });

    await pressButton('Post query');

    await expectText(body);
  });

  test('a possible identifier is quoted', async () => {
    const body = 'She lives at SW1A 1AA and cannot travel to the INR clinic.';
    await fillNewQuery({ body });

    await pressButton('Post query');

    await expectText('“SW1A 1AA” looks like a postcode.');
  });

  test('Edit on an identifier warning returns to the unposted text', async () => {
    const body = 'She lives at SW1A 1AA and cannot travel to the INR clinic.';
    await fillNewQuery({ body });

    await pressButtons('Post query', 'Edit');

    await expectInputValue('Your query', body);
    expect(await listQueryTitles(member)).toEqual([]);
  });

  test('a possible identifier is posted once the member says that it is not one', async () => {
    const body = 'Does the INR clinic at SW1A 1AA take direct referrals?';
    await fillNewQuery({ body });

    await pressButtons('Post query', "It's not patient information");

    await expectText(body);
  });

  test('a condition found by its abbreviation tags the query', async () => {
    await fillNewQuery();

    await pressButton('Add a condition');
    await typeText('Search conditions', ' copd');
    const { items } = await sendRequest(member, 'GET /conditions?q=COPD');
    await pressButtons(items[0].title, 'Post query');

    await expectText(QUERY_TEXT.body);
    await expectText(/J44.*Chronic obstructive pulmonary disease/);
  });

  test('a draft is restored after a restart', async () => {
    await fillNewQuery();

    await restartApp();
    await pressButton('New query');

    await expectInputValue('Title', QUERY_TEXT.title);
    await expectInputValue('Your query', QUERY_TEXT.body);
  });

  test('posting leaves no draft', async () => {
    await fillNewQuery();

    await pressButtons('Post query', 'Back', 'New query');

    await expectInputValue('Title', '');
  });

  test('a discarded draft does not return', async () => {
    await fillNewQuery();

    await pressButtons('Discard draft', 'Discard');
    await expectInputValue('Title', '');
    await pressButtons('Close', 'New query');

    await expectInputValue('Your query', '');
  });

  test('the first category, added while the form is open, can be chosen', async () => {
    await fillNewQuery();
    await waitUntilIdle();
    await createCategory('Cardiology');

    await pressButton('Post query');
    await pickOption('Category', 'Cardiology');
    await pressButton('Post query');

    await expectText(QUERY_TEXT.body);
  });
});

describe('changing a query', () => {
  test('an edit shows in the detail and the list', async () => {
    const query = await createQuery({ author: member });
    await launchAppAs(member);
    await openQuery(query);

    await pressButtons('Query options', 'Edit query');
    await typeText('Title', 'Warfarin and erythromycin');
    await pressButton('Save changes');

    await expectText(/Edited/);
    await pressButton('Back');
    await expectRows(/^Warfarin/, ['Warfarin and erythromycin']);
  });

  test('a deleted query is removed from the list', async () => {
    const query = await createQuery({ author: member });
    await launchAppAs(member);
    await openQuery(query);

    await pressButtons('Query options', 'Delete query', 'Delete query');

    await expectText('No queries yet — ask the first');
  });

  test('a query with a reply cannot be deleted', async () => {
    const query = await createQuery({ author: member });
    await createReply({ query });
    await launchAppAs(member);
    await openQuery(query);

    await pressButton('Query options');

    await expectControl('button', 'Edit query');
    await expectNoControl('button', 'Delete query');
  });

  describe('once it is resolved', () => {
    beforeEach(async () => {
      await createEntry({ author: member });
      await launchAppAs(member);
      await openQuery(QUERY_TEXT);
      await expectText('Accepted advice');
    });

    test('it has no Accept or Send reply', async () => {
      await expectNoControl('button', /^(Accept|Send reply)$/);
    });

    test('it cannot be edited or deleted', async () => {
      await pressButton('Query options');

      await expectControl('button', 'Add to CPD log');
      await expectNoControl('button', /^(Edit|Delete) query$/);
    });
  });
});
