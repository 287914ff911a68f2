import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createEntryId,
  findRelatedAdvice,
  listItemIds,
  searchDataBank,
} from '../support/databank.js';
import { createRows } from '../support/lists.js';
import { createCategory } from '../support/queries.js';
import { setUpTestServer } from '../support/server.js';

setUpTestServer();

let category;
let entryId;

beforeAll(async () => {
  category = await createCategory({ name: 'Interactions' });
  entryId = await createEntryId({ title: 'Warfarin and clarithromycin', categoryId: category.id });
  const { id: categoryId } = await createCategory();
  await createRows(6, () => createEntryId({ title: 'Warfarin before cardioversion', categoryId }));
});

describe('GET /databank with a category', () => {
  it.each(['warfarin', 'wa', ''])('lists only the entries of the category for %j', async (q) => {
    const { items } = await searchDataBank({ q, category: category.id });

    expect(items).toMatchObject([
      { id: entryId, categoryId: category.id, categoryName: 'Interactions' },
    ]);
  });

  it('lists nothing when the words match only in another category', async () => {
    const { items } = await searchDataBank({ q: 'cardioversion', category: category.id });

    expect(items).toEqual([]);
  });

  it('lists nothing for a category that does not exist', async () => {
    const { items } = await searchDataBank({ category: randomUUID() });

    expect(items).toEqual([]);
  });

  it('suggests no spelling that has results only in another category', async () => {
    const { suggestions } = await searchDataBank({ q: 'cardioverson', category: category.id });

    expect(suggestions).toEqual([]);
  });
});

describe('POST /databank/related with a categoryId', () => {
  const searchText = 'warfarin before cardioversion';

  it('returns the entry of the category even when others score higher', async () => {
    const result = await findRelatedAdvice({ searchText, categoryId: category.id });

    expect(listItemIds(result)).toEqual([entryId]);
  });

  it('searches every category when categoryId is null', async () => {
    const { items } = await findRelatedAdvice({ searchText, categoryId: null });

    expect(items[0].title).toBe('Warfarin before cardioversion');
  });
});
