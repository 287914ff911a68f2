import { beforeAll, describe, expect, it } from 'vitest';
import { createEntryId, listItemIds, searchDataBank } from '../support/databank.js';
import { expectFieldError } from '../support/errors.js';
import { createRows } from '../support/lists.js';
import { createNotice } from '../support/notices.js';
import { createResolvedQuery } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

// Each list is newest first.
let titleMatchIds;
let keywordMatchIds;
let prefixMatchIds;
let withdrawnId;

async function createTier(entryCount, options) {
  const entryIds = await createRows(entryCount, () => createEntryId(options));
  return entryIds.toReversed();
}

function listPages(q, pageNumbers) {
  return Promise.all(pageNumbers.map((page) => searchDataBank({ q, page })));
}

beforeAll(async () => {
  titleMatchIds = await createTier(20, { title: 'Rate control in AF' });
  keywordMatchIds = await createTier(3, { body: 'Which anticoagulant suits a patient with AF?' });
  prefixMatchIds = await createTier(22, { title: 'Driving after a seizure' });
  const { query, adviser } = await createResolvedQuery({ title: 'Cardioversion for AF' });
  withdrawnId = query.id;
  await createNotice({ entryId: withdrawnId, author: adviser, kind: 'withdrawn' });
});

describe('GET /databank paging', () => {
  it('lists each match once, in tier order, across pages', async () => {
    const pages = await listPages('AF', [1, 2, 3]);

    expect(pages.flatMap(listItemIds)).toEqual([
      ...titleMatchIds,
      ...keywordMatchIds,
      ...prefixMatchIds,
      withdrawnId,
    ]);
  });

  it('pages a tier that follows empty tiers', async () => {
    const pages = await listPages('dri', [1, 2]);

    expect(pages.flatMap(listItemIds)).toEqual(prefixMatchIds);
  });

  it('pages a blank search by date', async () => {
    const pages = await listPages('', [1, 2, 3]);

    expect(pages.flatMap(listItemIds)).toEqual([
      ...prefixMatchIds,
      ...keywordMatchIds,
      ...titleMatchIds,
      withdrawnId,
    ]);
  });

  it.each([
    { q: 'AF', page: 1, itemCount: 20, nextPage: 2 },
    { q: 'AF', page: 2, itemCount: 20, nextPage: 3 },
    { q: 'AF', page: 3, itemCount: 6, nextPage: null },
    { q: 'AF', page: 10_000, itemCount: 0, nextPage: null },
    { q: 'rate control', page: 1, itemCount: 20, nextPage: null },
  ])(
    'returns $itemCount items and nextPage $nextPage for page $page of $q',
    async ({ q, page, itemCount, nextPage }) => {
      const result = await searchDataBank({ q, page });

      expect(result.items).toHaveLength(itemCount);
      expect(result.nextPage).toBe(nextPage);
    },
  );

  it.each([
    ['page', '0'],
    ['page', '1.5'],
    ['page', '10001'],
    ['category', 'cardiology'],
  ])('returns 400 when %s is %s', async (name, value) => {
    const agent = requestAs(await createVerifiedUser());

    expectFieldError(await agent.get('/databank').query({ [name]: value }), name);
  });

  it('returns 400 when q has over 200 characters', async () => {
    const agent = requestAs(await createVerifiedUser());

    expectFieldError(await agent.get('/databank').query({ q: 'x'.repeat(201) }), 'q');
  });
});
