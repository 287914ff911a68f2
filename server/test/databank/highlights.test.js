import { afterEach, describe, expect, it } from 'vitest';
import {
  createEntryId,
  findRelatedAdvice,
  hideAllEntries,
  searchDataBank,
} from '../support/databank.js';
import { setUpTestServer } from '../support/server.js';

setUpTestServer();
afterEach(hideAllEntries);

function listHighlights({ items: [item] }, field) {
  return item.highlightRanges[field].map(({ start, end }) => item[field].slice(start, end));
}

describe('GET /databank highlights', () => {
  it('marks the matched prefixes in the title', async () => {
    await createEntryId({ title: 'Warfarin and clarithromycin' });

    const result = await searchDataBank({ q: 'CLARITH and warf' });

    expect(listHighlights(result, 'title')).toEqual(['Warf', 'clarith']);
  });

  it('takes the excerpt from the passage of the advice that matches', async () => {
    const adviceBody = `${'Check the INR first. '.repeat(20)}Then reduce the warfarin.`;
    await createEntryId({ title: 'Warfarin and clarithromycin', adviceBody });

    const result = await searchDataBank({ q: 'warfarin' });

    expect(result.items[0].excerpt).toMatch(/^….*Then reduce the warfarin\.$/);
    expect(listHighlights(result, 'excerpt')).toEqual(['warfarin']);
  });

  it('takes the excerpt from the query when only its body matches', async () => {
    const body = 'Is apixaban suitable at this weight?';
    await createEntryId({ body });

    const result = await searchDataBank({ q: 'apix' });

    expect(result.items[0].excerpt).toBe(body);
    expect(listHighlights(result, 'excerpt')).toEqual(['apix']);
  });

  it('shows the start of the advice without highlights for a blank search', async () => {
    await createEntryId({ title: 'Dry eyes in Sjögren’s', adviceBody: 'Try a lubricant first.' });

    expect((await searchDataBank({})).items).toMatchObject([
      { excerpt: 'Try a lubricant first.', highlightRanges: { title: [], excerpt: [] } },
    ]);
  });
});

describe('POST /databank/related highlights', () => {
  it('marks the phrase that an abbreviation stands for, and no common word', async () => {
    await createEntryId({ title: 'Best dose in atrial fibrillation' });

    const result = await findRelatedAdvice({ searchText: 'best dose in AF' });

    expect(listHighlights(result, 'title')).toEqual(['atrial fibrillation']);
  });
});
