import { executeSql } from '../support/database';
import { device, launchAppAs } from '../support/device';
import { createEntry, createMember, createModerator, createPharmacist } from '../support/factories';
import { openEntry, openNotifications } from '../support/flows';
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

let adviser;
let entry;
let member;

beforeEach(async () => {
  [adviser, member] = await Promise.all([createPharmacist(), createMember()]);
  entry = await createEntry({ adviser, adviceBody: 'Doxycycline interacts less than macrolides.' });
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

  test('its related advice opens, and Back returns to the entry', async () => {
    const relatedEntry = await createEntry({ title: 'Warfarin and erythromycin' });
    await launchAndOpenEntry();

    await pressButton(relatedEntry.title);
    await expectControl('heading', relatedEntry.title);
    await pressButton('Back');

    await expectControl('heading', entry.title);
  });

  test('its related advice can be reloaded after a failure', async () => {
    const relatedEntry = await createEntry({ title: 'Warfarin and erythromycin' });
    const removeFault = device.network.rejectRequests(/related/);
    await launchAndOpenEntry();
    await expectControl('button', 'Reload related advice');
    removeFault();

    await pressButton('Reload related advice');

    await expectText(relatedEntry.title);
  });

  test('a condition tag searches for the condition', async () => {
    entry = await createEntry({ title: 'Choosing a rate control drug', conditionCodes: ['I48'] });
    const [{ title }] = entry.conditionTags;
    await launchAndOpenEntry();

    await pressButton(`Search for I48 ${title}`);

    await expectInputValue('Search advice', title);
    await expectControl('button', entry.title);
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

  describe('with advice over two years old', () => {
    beforeEach(async () => {
      await executeSql(`UPDATE data_bank_entries SET accepted_at = now() - interval '25 months'`);
      await launchAndOpenEntry();
    });

    test('it shows a warning', async () => {
      await expectText('Accepted over two years ago');
      await expectText(/^Guidance may have changed/);
    });

    test('it offers a report whose reason is outdated', async () => {
      await pressButtons('Report as out of date', 'Send report');

      await expectText(/^Report sent/);
      const { items } = await sendRequest(await createModerator(), 'GET /moderation/reports');
      expect(items).toMatchObject([{ targetId: entry.replyId, reports: [{ reason: 'outdated' }] }]);
    });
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
