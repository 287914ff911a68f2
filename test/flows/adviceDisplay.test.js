import { COLORS } from '../../constants/theme';
import { executeSql } from '../support/database';
import { launchAppAs } from '../support/device';
import { createEntry, createPharmacist } from '../support/factories';
import { fillNewQuery, openEntry } from '../support/flows';
import {
  expectControl,
  expectText,
  listTexts,
  openTab,
  pressButton,
  selectRadio,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

let adviser;

beforeEach(async () => {
  adviser = await createPharmacist();
});

async function createEntryWithNotice(kind) {
  const entry = await createEntry({ adviser });
  await sendRequest(adviser, `POST /databank/${entry.id}/notices`, {
    kind,
    body: 'Use doxycycline instead.',
  });
  return entry;
}

test('the related advice of a new query is not green when an entry has a notice', async () => {
  await createEntryWithNotice('correction');
  await launchAppAs(adviser);

  await fillNewQuery();

  const heading = await expectControl('heading', 'Related advice in the Data Bank');
  expect(heading).toHaveStyle({ color: COLORS.light.textSecondary });
});

test.each([
  { kind: 'correction', warningCount: 1 },
  { kind: 'superseded', warningCount: 0 },
])(
  'an old entry with a $kind notice has $warningCount age warnings',
  async ({ kind, warningCount }) => {
    const entry = await createEntryWithNotice(kind);
    await executeSql(`UPDATE data_bank_entries SET accepted_at = now() - interval '25 months'`);
    await launchAppAs(adviser);

    await openEntry(entry);

    await expectText('Advice as first accepted');
    expect(listTexts(/^Guidance may have changed/)).toHaveLength(warningCount);
  },
);

test('the excerpt of a long reply in My posts ends after a whole number', async () => {
  const excerpt = `${'Check the INR. '.repeat(7)}Stop at eGFR <30`;
  await createEntry({ adviser, adviceBody: `${excerpt}. Review it in a week.` });
  await launchAppAs(adviser);
  await openTab('Profile');
  await pressButton('My posts');

  await selectRadio('Replies');

  await expectText(`${excerpt}…`);
});
