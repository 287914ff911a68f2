import { afterEach, describe, expect, it } from 'vitest';
import {
  createEntryId,
  createEntryIds,
  hideAllEntries,
  searchDataBank,
} from '../support/databank.js';
import { setUpTestServer } from '../support/server.js';

setUpTestServer();
afterEach(hideAllEntries);

async function listSuggestions(q) {
  const { suggestions } = await searchDataBank({ q });
  return suggestions;
}

describe('GET /databank suggestions', () => {
  it.each([
    ['Warfarin and clarithromycin', 'warfrin', 'warfarin'],
    ['Warfarin and clarithromycin', 'warfarin clarithromicin', 'warfarin clarithromycin'],
    ['Warfarin and clarithromycin', ' WAFRARIN  clarythromicin', 'warfarin clarithromycin'],
    ['Warfarin and clarithromycin', 'clarythro', 'clarithromycin'],
    ['Colchicine in acute gout', 'guot', 'gout'],
    ['Cough on ramipril 2.5mg', 'ramapril 2.5mg', 'ramipril 2.5mg'],
    ['Co-amoxiclav rash in glandular fever', 'co-amoxyclav', 'co-amoxiclav'],
    ['Coamoxiclav with bisoprolol', 'co amoxiclav', 'coamoxiclav'],
    ['Sertraline while breastfeeding', 'breast feeding', 'breastfeeding'],
    ['Iron infusions for anaemia', 'anemia', 'anaemia'],
    ['Ankle oedema on amlodipine', 'edema', 'oedema'],
    ['Dry eyes in Sjögren syndrome', 'sjörgen', 'sjogren'],
  ])('with the entry %j, respells %j as %j first', async (title, q, expected) => {
    await createEntryId({ title });

    expect((await listSuggestions(q))[0]).toBe(expected);
  });

  it('does not apply a suggestion', async () => {
    await createEntryId({ title: 'Warfarin and clarithromycin' });

    expect(await searchDataBank({ q: 'warfrin' })).toEqual({
      items: [],
      nextPage: null,
      suggestions: ['warfarin'],
    });
  });

  it('does not suggest one medicine for another', async () => {
    await createEntryId({ title: 'Duloxetine and sweating' });

    expect(await listSuggestions('fluoxetine')).toEqual([]);
  });

  it('returns at most three', async () => {
    await createEntryId({ title: 'Pain, gain, main, rain and vain' });

    expect(await listSuggestions('zain')).toHaveLength(3);
  });

  it('lists the closest spelling first', async () => {
    await createEntryIds(['Prednisone in gout', 'Prednisolone in gout']);

    expect(await listSuggestions('prednisolne')).toEqual(['prednisolone', 'prednisone']);
  });

  it('lists the spelling with more results first when two are equally close', async () => {
    await createEntryIds(['Weight gain on insulin', 'Knee pain at rest', 'Hip pain at night']);

    expect(await listSuggestions('zain')).toEqual(['pain', 'gain']);
  });

  it('omits a spelling that has no results with the other words', async () => {
    await createEntryIds(['Weight gain on insulin', 'Knee pain at rest']);

    expect(await listSuggestions('knee zain')).toEqual(['knee pain']);
  });

  it('respells a word that another entry also misspells', async () => {
    await createEntryIds(['Warfarin and miconazole', 'Miconazole in infants', 'Warfrin and diet']);

    expect(await listSuggestions('warfrin miconazole')).toEqual(['warfarin miconazole']);
  });

  it('omits the word of a hidden entry that is a prefix of an available word', async () => {
    await createEntryId({ title: 'Advice for Parkin' });
    await hideAllEntries();
    await createEntryId({ title: 'Drug-induced parkinsonism' });

    expect(await listSuggestions('parkim')).toEqual(['parkinsonism']);
  });

  it.each([
    ['has results', 'ramipril'],
    ['differs only in a dose', 'ramipril 25mg'],
    ['resembles no keyword', 'insulin'],
    ['resembles only a word of the advice', 'candesarten'],
    ['has no words', '%'],
  ])('returns none for a search that %s', async (_description, q) => {
    await createEntryId({ title: 'Cough on ramipril 2.5mg', adviceBody: 'Switch to candesartan.' });

    expect(await listSuggestions(q)).toEqual([]);
  });
});
