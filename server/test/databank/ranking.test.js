import { afterEach, describe, expect, it } from 'vitest';
import {
  createEntryId,
  createEntryIds,
  hideAllEntries,
  listItemIds,
  searchDataBank,
} from '../support/databank.js';
import { setUpTestServer } from '../support/server.js';

setUpTestServer();
afterEach(hideAllEntries);

describe('GET /databank ranking', () => {
  it('lists a whole short word before a newer word that starts with it', async () => {
    const entryIds = await createEntryIds(['Rate control in AF', 'Driving after a seizure']);

    expect(listItemIds(await searchDataBank({ q: 'AF' }))).toEqual(entryIds);
  });

  it('lists title matches, then keyword matches, then the other matches', async () => {
    const entryIds = [
      await createEntryId({ title: 'Rate control in AF' }),
      await createEntryId({ body: 'Which anticoagulant suits a frail patient with AF?' }),
      await createEntryId({ title: 'Driving after a seizure' }),
    ];

    expect(listItemIds(await searchDataBank({ q: 'AF' }))).toEqual(entryIds);
  });

  it('sets isPrefixOnly when a short word only starts a longer one', async () => {
    await createEntryIds(['Rate control in AF', 'Driving after a seizure']);

    expect((await searchDataBank({ q: 'AF' })).items).toMatchObject([
      { title: 'Rate control in AF', isPrefixOnly: false },
      { title: 'Driving after a seizure', isPrefixOnly: true },
    ]);
  });

  it('counts a title match only when the title holds every word', async () => {
    const entryIds = [
      await createEntryId({ title: 'Warfarin and clarithromycin' }),
      await createEntryId({
        title: 'Warfarin and a chest infection',
        body: 'Is clarithromycin suitable for a short course?',
      }),
    ];

    expect(listItemIds(await searchDataBank({ q: 'warf clarith' }))).toEqual(entryIds);
  });

  it.each([{ q: 'gout' }, {}, { q: '' }, { q: ' \u00a0 ' }])(
    'lists equally relevant entries newest first for %j',
    async (params) => {
      const entryIds = await createEntryIds([
        'Gout in pregnancy',
        'Gout and diuretics',
        'Gout in CKD',
      ]);

      expect(listItemIds(await searchDataBank(params))).toEqual(entryIds.toReversed());
    },
  );
});
