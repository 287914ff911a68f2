import { afterEach, describe, expect, it } from 'vitest';
import {
  createEntryId,
  createEntryIds,
  findRelatedAdvice,
  hideAllEntries,
  listItemIds,
} from '../support/databank.js';
import { expectFieldError } from '../support/errors.js';
import { createRows } from '../support/lists.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();
afterEach(hideAllEntries);

// Invented, model-labelled cases: an entry's title, and a searchText that must find it.
const RELATED_CASES = [
  ['Anticoagulation in atrial fibrillation', 'AF'],
  ['Recurrent UTI in a care home', 'urinary tract infection'],
  ['Recurrent UTIs in a care home', 'urinary tract infection'],
  ['Stopping long-term PPIs', 'proton pump inhibitor'],
  ['Iron infusions for anaemia', 'anemia'],
  ['Paracetamol dose under 50 kg', 'acetaminophen'],
  ['Warfarin and clarithromycin', 'Which antibiotic is safe for a patient on warfarin?'],
  ['Apixaban before a dental extraction', 'Eliquis'],
  ['Coamoxiclav and jaundice', 'co amoxiclav'],
  ['Repeat U&E after ramipril', 'U&Es'],
  ['Raised HbA1c on steroids', 'A1c'],
  ['Relapse of C. diff', 'cdiff'],
  ['Eradicating H. pylori', 'hpylori'],
  ['Sick-day rules for SGLT-2 inhibitors', 'gliflozins'],
  ['Tapering prednisolone slowly', 'tapered'],
  ['Vaccines after treatment for ALL', 'acute lymphoblastic leukemia'],
  ['Vertigo in Ménière’s disease', 'menieres'],
  ['Cough on an ACE inhibitor', 'ＡＣＥｉ'],
];

async function listRelatedIds(searchText) {
  return listItemIds(await findRelatedAdvice({ searchText }));
}

describe('POST /databank/related', () => {
  it.each(RELATED_CASES)('finds %j by %j', async (title, searchText) => {
    const entryId = await createEntryId({ title });

    expect(await listRelatedIds(searchText)).toEqual([entryId]);
  });

  it.each([
    ['body', { body: 'Could this be gout, given the swollen toe?' }],
    ['condition tag', { conditionCodes: ['M10'] }],
    ['accepted advice', { adviceBody: 'Treat it as gout.' }],
  ])('matches a word of the %s', async (_field, options) => {
    const entryId = await createEntryId(options);

    expect(await listRelatedIds('gout')).toEqual([entryId]);
  });

  it.each([
    'What is the best treatment for this patient?',
    'Any advice on a safe dose of insulin?',
    'insulin 10 mg',
    'insulin 10mg twice daily',
    'Can the GP start insulin?',
    'all of the',
    '%',
    '',
  ])('returns nothing when %j shares only common words', async (searchText) => {
    await createEntryId({
      title: 'What is the best treatment for a patient with gout?',
      body: 'Any advice on a safe dose? The GP gave all of the 10 mg twice daily.',
    });

    expect(await listRelatedIds(searchText)).toEqual([]);
  });

  it('does not read the word "all" as the abbreviation ALL', async () => {
    await createEntryId({ title: 'Stopping all antihypertensives' });

    expect(await listRelatedIds('acute lymphoblastic leukaemia')).toEqual([]);
  });

  it('does not apply an alias to a word that only shares its stem', async () => {
    await createEntryId({ title: 'Raised lactate on metformin' });

    expect(await listRelatedIds('breastfeeding')).toEqual([]);
  });

  it('ranks a match on a rare word above a match on a frequent one', async () => {
    const rareMatchId = await createEntryId({ title: 'Monitoring with dronedarone' });
    await createRows(3, () => createEntryId({ title: 'Monitoring with lithium' }));

    expect((await listRelatedIds('lithium or dronedarone'))[0]).toBe(rareMatchId);
  });

  it('ranks an entry with both words above a newer entry with one', async () => {
    const entryIds = await createEntryIds(['Digoxin with verapamil', 'Digoxin with food']);

    expect(await listRelatedIds('digoxin and verapamil')).toEqual(entryIds);
  });

  it('returns the newest five of equally related entries', async () => {
    const entryIds = await createRows(6, () => createEntryId({ title: 'Starting allopurinol' }));

    expect(await listRelatedIds('allopurinol')).toEqual(entryIds.slice(1).toReversed());
  });

  it('returns an available entry that hidden entries outscore', async () => {
    await createRows(6, () => createEntryId({ title: 'Febuxostat and azathioprine' }));
    await hideAllEntries();
    const entryId = await createEntryId({ title: 'Starting febuxostat' });

    expect(await listRelatedIds('febuxostat and azathioprine')).toEqual([entryId]);
  });

  it('returns 400 when searchText has over 500 characters', async () => {
    const response = await requestAs(await createVerifiedUser())
      .post('/databank/related')
      .send({ searchText: 'x'.repeat(501) });

    expectFieldError(response, 'searchText');
  });
});
