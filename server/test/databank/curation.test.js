import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createEntryId,
  findRelatedAdvice,
  hideAllEntries,
  listItemIds,
  requestEntryUpdate,
  searchDataBank,
} from '../support/databank.js';
import { expectError, expectFieldError } from '../support/errors.js';
import { createRows, getIds, listAllItems } from '../support/lists.js';
import { createCategory } from '../support/queries.js';
import { listTargetAuditEvents, removeTarget } from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

setUpTestServer();

async function createHiddenEntryId(options) {
  const entryId = await createEntryId(options);
  await requestEntryUpdate(entryId, { hidden: true });
  return entryId;
}

async function listHiddenEntryIds() {
  return getIds(await listAllItems(await createModerator(), '/moderation/hidden-entries'));
}

describe('PATCH /databank/:id', () => {
  it('moves the entry to categoryId in search and related advice', async () => {
    const entryId = await createEntryId({ title: 'Starting allopurinol' });
    const { id: categoryId } = await createCategory();

    await requestEntryUpdate(entryId, { categoryId });

    expect(listItemIds(await searchDataBank({ category: categoryId }))).toEqual([entryId]);
    expect(listItemIds(await findRelatedAdvice({ searchText: 'allopurinol', categoryId }))).toEqual(
      [entryId],
    );
  });

  it('keeps the entry hidden when only categoryId changes', async () => {
    const entryId = await createHiddenEntryId();
    const { id: categoryId } = await createCategory();

    const response = await requestEntryUpdate(entryId, { categoryId });

    expect(response.body).toMatchObject({ id: entryId, categoryId, hidden: true });
  });

  it('lists the entry again when hidden is false', async () => {
    const entryId = await createHiddenEntryId({ title: 'Starting febuxostat' });

    await requestEntryUpdate(entryId, { hidden: false });

    expect(listItemIds(await searchDataBank({ q: 'febuxostat' }))).toEqual([entryId]);
  });

  it('records one audit event for each change, and none for a repeat', async () => {
    const entryId = await createHiddenEntryId();
    const { id: categoryId } = await createCategory();

    await requestEntryUpdate(entryId, { hidden: true, categoryId });
    await requestEntryUpdate(entryId, { hidden: false, categoryId });

    expect(await listTargetAuditEvents({ targetId: entryId })).toMatchObject([
      { action: 'entry_unhidden' },
      { action: 'entry_category_changed' },
      { action: 'entry_hidden' },
    ]);
  });

  it.each([
    ['title', 'A title that a moderator wrote'],
    ['adviceBody', 'Advice that a moderator wrote'],
  ])('returns 400 for a change to %s', async (name, value) => {
    expectFieldError(await requestEntryUpdate(await createEntryId(), { [name]: value }), name);
  });

  it('returns 400 when categoryId does not exist', async () => {
    const response = await requestEntryUpdate(await createEntryId(), { categoryId: randomUUID() });

    expectFieldError(response, 'categoryId');
  });

  it('returns 404 when the entry does not exist', async () => {
    expectError(await requestEntryUpdate(randomUUID(), { hidden: true }), 404, 'not_found');
  });

  it("returns 404 when the entry's query is removed", async () => {
    const entryId = await createHiddenEntryId();
    await removeTarget({ targetType: 'query', targetId: entryId });

    expectError(await requestEntryUpdate(entryId, { hidden: false }), 404, 'not_found');
  });
});

describe('GET /moderation/hidden-entries', () => {
  it('lists hidden entries newest first, across pages', async () => {
    const entryIds = await createRows(21, createEntryId);
    await hideAllEntries();

    expect((await listHiddenEntryIds()).slice(0, 21)).toEqual(entryIds.toReversed());
  });

  it('omits an available entry', async () => {
    const entryId = await createEntryId();

    expect(await listHiddenEntryIds()).not.toContain(entryId);
  });

  it('omits a hidden entry whose query is removed', async () => {
    const entryId = await createHiddenEntryId();
    await removeTarget({ targetType: 'query', targetId: entryId });

    expect(await listHiddenEntryIds()).not.toContain(entryId);
  });
});
