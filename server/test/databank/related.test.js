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
  ['Driving after a pulmonary embolism', 'PE'],
  ['Beta blockers in asthma', 'asthmatic'],
  ['Dosing in kidney disease', 'renal'],
  ['Low sodium on citalopram', 'SSRI'],
  ['Stopping an SSRI slowly', 'citalopram'],
  ['Stopping an SSRI slowly', 'antidepressant'],
  ['Sticky eye despite fusidic acid', 'Fucithalmic'],
  ['Rash on piperacillin with tazobactam', 'Tazocin'],
  ['Rash on piperacillin/tazobactam', 'Tazocin'],
  ['Rash on day five of Tazocin', 'piperacillin'],
  ['Oral morphine to a syringe driver', 'opioid conversion'],
  ['Apixaban before a dental extraction', 'eliqis'],
  ['Apixaban before a dental extraction', 'eliq'],
  ['Tick bite with a spreading rash', 'A hiker has a circular rash where he pulled off a tick'],
];

// An entry's title, and a searchText that must not find it.
const UNRELATED_CASES = [
  ['Hydroxyzine for itch', 'hydralazine'],
  ['Prednisolone for gout', 'prednisone'],
  ['Duloxetine and sweating', 'fluoxetine'],
  ['Sertraline and sweating', 'citalopram'],
  ['Is sertraline the best SSRI?', 'citalopram'],
  ['Titrating insulin glargine', 'Levemir'],
  ['Nimodipine by feeding tube', 'nisoldipine'],
  ['Dysphagia after a stroke', 'dysphasia'],
  ['Hyperkalaemia on ramipril', 'hypokalaemia'],
  ['Oral morphine to a syringe driver', 'chest pain'],
  ['Packing a wound cavity', 'parking'],
  ['Head injury on warfarin', 'head lice combing'],
  ['Choosing an antibiotic', 'lymecycline photosensitivity'],
  ['Reversal with vitamin K', 'vitamin A'],
  ['Warfarin and clarithromycin', 'insulin'],
  ['Oxygen for TTN after delivery', 'Does a baby with tongue tie need it snipped?'],
];

async function listRelatedIds(searchText) {
  return listItemIds(await findRelatedAdvice({ searchText }));
}

describe('POST /databank/related', () => {
  it.each(RELATED_CASES)('finds %j by %j', async (title, searchText) => {
    const entryId = await createEntryId({ title });

    expect(await listRelatedIds(searchText)).toEqual([entryId]);
  });

  it.each(UNRELATED_CASES)('does not find %j by %j', async (title, searchText) => {
    await createEntryId({ title });

    expect(await listRelatedIds(searchText)).toEqual([]);
  });

  it.each([
    ['diltia', 'diltiazem'],
    ['doxycyline', 'doxycycline'],
    ['rhabdo', 'rhabdomyolysis'],
    ['encrustaton', 'encrustation'],
    ['Eliquis', 'apixaban'],
  ])('finds advice by %j, and lists %j in otherNames', async (searchText, name) => {
    const id = await createEntryId({ adviceBody: `Consider ${name} here.` });

    expect(await findRelatedAdvice({ searchText })).toMatchObject({
      items: [{ id }],
      otherNames: [name],
    });
  });

  it('joins a word that is hyphenated over a line in otherNames', async () => {
    await createEntryId({ adviceBody: 'The combination risks agranulo-\ncytosis.' });

    const { otherNames } = await findRelatedAdvice({ searchText: 'agranulocyt' });

    expect(otherNames).toEqual(['agranulocytosis']);
  });

  it('omits a form of a typed word from otherNames', async () => {
    await createEntryId({ title: 'Rashes with co-amoxiclav' });

    const { otherNames } = await findRelatedAdvice({ searchText: 'co-amoxiclav rash' });

    expect(otherNames).toEqual([]);
  });

  it('ranks a medicine in the advice above its class in a title', async () => {
    const entryIds = [
      await createEntryId({ adviceBody: 'Change to lansoprazole.' }),
      await createEntryId({ title: 'Stopping a PPI' }),
    ];

    expect(await listRelatedIds('lansoprazole')).toEqual(entryIds);
  });

  it('omits only whole-word keyword matches with excludeKeywordMatches', async () => {
    const [, entryId] = await createEntryIds(['Fast AF at rest', 'Atrial fibrillation after flu']);

    const result = await findRelatedAdvice({ searchText: 'AF', excludeKeywordMatches: true });

    expect(listItemIds(result)).toEqual([entryId]);
  });

  it('ranks a match on searchText above a match on bodyText', async () => {
    const entryIds = await createEntryIds(['Starting ivabradine', 'Starting ranolazine']);

    const result = await findRelatedAdvice({
      searchText: 'Is ivabradine suitable?',
      bodyText: 'He has angina on exertion and already takes ranolazine.',
    });

    expect(listItemIds(result)).toEqual(entryIds);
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
