import { executeSql } from '../support/database';
import { device, launchAppAs } from '../support/device';
import {
  createCategory,
  createEntry,
  createMember,
  createModerator,
  createPharmacist,
  QUERY_TEXT,
} from '../support/factories';
import { fillNewQuery, openEntry, openNotifications, searchDataBank } from '../support/flows';
import { expectRows } from '../support/lists';
import {
  expectControl,
  expectInputValue,
  expectNoText,
  expectText,
  listTexts,
  pressButton,
  pressButtons,
  toggleCheckbox,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

const NO_MATCHES = 'No advice matches — try another term or ask a query';

let adviser;
let entry;
let member;

beforeEach(async () => {
  [adviser, member] = await Promise.all([createPharmacist(), createMember()]);
  entry = await createEntry({ adviser, adviceBody: 'Doxycycline interacts less than macrolides.' });
});

describe('searching', () => {
  async function searchWithDraft() {
    await launchAppAs(member);
    await fillNewQuery({ title: 'Lithium and ramipril' });
    await pressButton('Close');
    await searchDataBank('insulin');
  }

  test('the category chip and the search text are combined with AND', async () => {
    const category = await createCategory('Dental');
    await createEntry({ title: 'Warfarin before an extraction', categoryId: category.id });
    await createEntry({ title: 'Apixaban before an extraction', categoryId: category.id });
    await launchAppAs(member);

    await searchDataBank(' WARF ');
    await toggleCheckbox('Dental');

    await expectRows(/^(Warfarin|Apixaban) /, ['Warfarin before an extraction']);
  });

  test('a misspelling is not corrected automatically', async () => {
    await launchAppAs(member);

    await searchDataBank('warfrin');

    await expectControl('button', 'Did you mean warfarin?');
    await expectInputValue('Search advice', 'warfrin');
  });

  test('tapping a suggestion searches for it', async () => {
    await launchAppAs(member);
    await searchDataBank('warfrin');

    await pressButton('Did you mean warfarin?');

    await expectInputValue('Search advice', 'warfarin');
    await expectText(entry.title);
  });

  test('an entry whose advice has the word is listed as related advice', async () => {
    await launchAppAs(member);

    await searchDataBank('doxycycline');

    await expectText(NO_MATCHES);
    await expectControl('heading', 'Related advice');
    await expectText(entry.title);
  });

  test('related advice repeats no search result', async () => {
    await createEntry({ title: 'Doxycycline in pregnancy' });
    await launchAppAs(member);

    await searchDataBank('doxycycline');

    await expectControl('heading', 'Related advice');
    await expectControl('button', 'Doxycycline in pregnancy');
  });

  test('"Ask a query" carries the search text into the title', async () => {
    await launchAppAs(member);
    await searchDataBank('insulin before surgery');

    await pressButton('Ask a query');

    await expectInputValue('Title', 'insulin before surgery');
  });

  test('"Ask a query" keeps an earlier draft', async () => {
    await searchWithDraft();

    await pressButton('Ask a query');

    await expectInputValue('Title', 'Lithium and ramipril');
  });

  test('the search text replaces an earlier draft after a confirmation', async () => {
    await searchWithDraft();

    await pressButtons('Ask a query', 'Ask about “insulin” instead', 'Discard');

    await expectInputValue('Title', 'insulin');
  });

  test('opening related advice from New query keeps the draft', async () => {
    await launchAppAs(member);
    await fillNewQuery({ title: 'Is clarithromycin safe with warfarin?' });

    await pressButton(entry.title);
    await expectText(entry.adviceBody);
    await pressButton('Back');

    await expectInputValue('Title', 'Is clarithromycin safe with warfarin?');
    await expectInputValue('Your query', QUERY_TEXT.body);
  });
});

describe('an entry', () => {
  async function launchAndOpenEntry() {
    await launchAppAs(member);
    await openEntry(entry);
  }

  test('it shows the query, the advice, the contributors, the date and the disclaimer', async () => {
    await launchAndOpenEntry();

    expect(listTexts(/./)).toEqual(
      expect.arrayContaining([entry.queryBody, entry.adviceBody, 'Quentin Ash', 'Ben Carter']),
    );
    await expectText(/^Accepted \d+ \w+ \d{4}$/);
    await expectText(/^Peer advice never replaces your clinical judgement/);
    await expectNoText('Accepted over two years ago');
  });

  test('it opens its source query', async () => {
    await launchAndOpenEntry();

    await pressButton('Open source query');

    await expectText('Resolved, and closed to new replies');
  });

  test('its shared and copied summary has the advice, but no names and no query body', async () => {
    await launchAndOpenEntry();

    await pressButtons('Share', 'Copy summary');

    const [summary] = device.services.shareService.shareText.mock.lastCall;
    expect(device.services.clipboard.setText).toHaveBeenCalledWith(summary);
    expect(summary.split('\n\n')).toEqual([
      entry.title,
      entry.adviceBody,
      expect.stringMatching(/^Adviser’s profession: Pharmacist. Accepted on Conferwell, [\w ]+.$/),
      'Peer advice never replaces your clinical judgement. Review it before you act.',
      `conferwell://databank/${entry.id}`,
    ]);
  });

  test('a member can agree with its advice', async () => {
    await launchAndOpenEntry();

    await toggleCheckbox('Agree');

    await expectText('1 doctor agrees');
  });

  test('advice over two years old warns, and offers the "Out of date" report', async () => {
    await executeSql(`UPDATE data_bank_entries SET accepted_at = now() - interval '25 months'`);
    await launchAndOpenEntry();
    await expectText(/^Guidance may have changed/);

    await pressButtons('Report as out of date', 'Send report');

    await expectText(/^Report sent/);
    const { items } = await sendRequest(await createModerator(), 'GET /moderation/reports');
    expect(items).toMatchObject([{ targetId: entry.replyId, reports: [{ reason: 'outdated' }] }]);
  });

  test('a deleted adviser is "Former member"', async () => {
    await sendRequest(adviser, 'DELETE /me');

    await launchAndOpenEntry();

    await expectText('Former member');
  });

  test('no notification names a deleted adviser', async () => {
    await createEntry({ author: member, adviser });
    await sendRequest(adviser, 'DELETE /me');
    await launchAppAs(member);

    await openNotifications();

    await expectText(/replied to your query/);
    await expectNoText(/Ben Carter/);
  });
});
