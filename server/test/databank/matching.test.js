import { afterEach, describe, expect, it } from 'vitest';
import { createEntryId, hideAllEntries, listItemIds, searchDataBank } from '../support/databank.js';
import { setUpTestServer } from '../support/server.js';

setUpTestServer();
afterEach(hideAllEntries);

// Invented, model-labelled cases: an entry's title, and the searches for it.
const MATCHES = {
  'Warfarin and clarithromycin': [
    'clarith',
    'CLARITH warf',
    'Warfarin and clarithromycin',
    ' warfarin? ',
    'warfarin with the clarithromycin',
    'warfarin+clarithromycin',
    '"warfarin" & !clarith:*',
  ],
  'Co-amoxiclav rash in glandular fever': [
    'co-amoxiclav',
    'coamoxiclav',
    'co amoxiclav',
    'amoxiclav',
    'co\u2011amox',
    'a rash',
  ],
  'Sick-day rules for SGLT-2 inhibitors': ['SGLT2', 'SGLT-2', 'sglt 2'],
  'Nausea on a GLP1 agonist': ['GLP-1', 'glp1'],
  'Dry eyes in Sjögren’s syndrome': ['sjogren', "Sjogren's", 'sjogrens', 'Sjo\u0308gren'],
  'Vertigo in Meniere disease': ['Ménière’s'],
  'Digoxin/amiodarone interaction': ['amiodarone', 'digoxin', 'amiodarone/digoxin'],
  'β-blocker choice in asthma': ['beta blocker', 'betablocker', 'ß-blocker'],
  'Screening before a TNF alpha inhibitor': ['TNFα', 'TNF-α'],
  'Vaccines after treatment for ALL': ['ALL'],
  'Thyroid checks in Down syndrome': ['down syndrome'],
  'Repeat U&E after ramipril 2.5mg': ['u&e', 'U & E', '2.5 mg', '2.5mg'],
  'Coamoxiclav with bisoprolol 2.5 mg': ['co-amoxiclav', '2.5mg'],
  'Theophylline levels in smokers': ['the'],
  'Levothyroxine 25µg in frailty': ['25μg', '25 ug', '25mcg'],
  'Fentanyl 12 mcg/hour patch': ['12µg'],
  'Colecalciferol 50,000 units weekly': ['50000', '50,000'],
  'Low B₁₂ with metformin': ['b12', 'B-12'],
  'V/Q scan or i.v. contrast': ['VQ', 'v/q', 'IV'],
  'Ankle œdema on amlodipine': ['oedema'],
  'Atrial ﬁbrillation on Eliquis™': ['fibrillation', 'eliquis'],
  'Starting ｒａｍｉｐｒｉｌ ２．５ｍｇ': ['ramipril 2.5mg', '2·5\u202fmg', '２．５㎎'],
  'Coamoxiclav in Crohns disease': [
    'ｃｏ－ａｍｏｘｉｃｌａｖ',
    'crohn＇s',
    'crohn′s',
    'coamoxi\u00adclav',
  ],
  'Vaccines in non-Hodgkin’s lymphoma': ['hodgkins', 'non hodgkins', 'nonhodgkin'],
  'Guillain–Barré after influenza': ['guillain-barre', 'GUILLAIN\u00a0BARRE'],
  'Slowly rising ßhCG': ['beta hcg', 'β-hCG'],
  'Deranged U+E in A+E': ['U&E', 'A&E', 'ue'],
  'Statin rhabdo-\nmyolysis': ['rhabdomyolysis'],
  'Heparin thrombo\u00ad\r\ncytopenia': ['thrombocytopenia'],
  'LEVOTHYROXINE 25ΜG': ['25mcg'],
};

const NON_MATCHES = {
  'Warfarin and clarithromycin': ['insulin', 'warfarin insulin', 'farin', '%', '_', "'", '\\'],
  'Repeat U&E after ramipril 2.5mg': ['ramipril 25mg', 'ramipril 5mg'],
  'Starting ｒａｍｉｐｒｉｌ ２．５ｍｇ': ['5mg', '25mg'],
  'Diazepam 2-5 mg for spasm': ['25 mg'],
  'Sertraline 50 mg in pregnancy': ['5mg'],
  'Neutrophils under 1 × 10⁹/L': ['109'],
  'Hydralazine in heart failure': ['hydroxyzine'],
};

function listCases(searchesByTitle) {
  return Object.entries(searchesByTitle).flatMap(([title, searches]) =>
    searches.map((q) => ({ title, q })),
  );
}

describe('GET /databank matching', () => {
  it.each(listCases(MATCHES))('finds $title by $q', async ({ title, q }) => {
    const entryId = await createEntryId({ title });

    expect(listItemIds(await searchDataBank({ q }))).toEqual([entryId]);
  });

  it.each(listCases(NON_MATCHES))('does not find $title by $q', async ({ title, q }) => {
    await createEntryId({ title });

    expect(listItemIds(await searchDataBank({ q }))).toEqual([]);
  });

  it.each([
    { field: 'body', options: { body: 'Is apixaban a suitable choice for fibrillation?' } },
    { field: 'condition tag', options: { conditionCodes: ['I48'] } },
  ])('matches a word of the $field', async ({ options }) => {
    const entryId = await createEntryId(options);

    expect(listItemIds(await searchDataBank({ q: 'fibrill' }))).toEqual([entryId]);
  });

  it('does not match a word that only the advice holds', async () => {
    await createEntryId({ adviceBody: 'Switch to doxycycline.' });

    expect(listItemIds(await searchDataBank({ q: 'doxycycline' }))).toEqual([]);
  });

  it.each(['x', '語', '𠀀', 'x1', 'x-'])('indexes one word of 2,500 times %s', async (fragment) => {
    const entryId = await createEntryId({ body: fragment.repeat(2500) });

    expect(listItemIds(await searchDataBank({ q: fragment.repeat(100) }))).toEqual([entryId]);
  });

  it.each([
    [1, '10'],
    [0, 'zz'],
  ])('finds %i entries when the last of 66 search words is %s', async (expectedCount, lastWord) => {
    const words = Array.from({ length: 65 }, (_, index) => String(index + 10));
    await createEntryId({ body: words.join(' then ') });

    expect(listItemIds(await searchDataBank({ q: `${words.join(' ')} ${lastWord}` }))).toHaveLength(
      expectedCount,
    );
  });
});
