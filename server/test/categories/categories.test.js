import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { requestEntryUpdate } from '../support/databank.js';
import { expectError } from '../support/errors.js';
import { createRows, getIds, listAllItems } from '../support/lists.js';
import { createCategory, createQuery, createResolvedQuery } from '../support/queries.js';
import { listTargetAuditEvents, removeTarget } from '../support/reports.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createModerator, createVerifiedUser } from '../support/users.js';

setUpTestServer();

let moderator;

beforeEach(async () => {
  await testServer.pool.query('TRUNCATE categories CASCADE');
  moderator = await createModerator();
});

function postCategory(fields) {
  return requestAs(moderator).post('/categories').send(fields);
}

function patchCategory({ id }, fields) {
  return requestAs(moderator).patch(`/categories/${id}`).send(fields);
}

function deleteCategory({ id }) {
  return requestAs(moderator).delete(`/categories/${id}`);
}

function putCategoryOrder(categories) {
  return requestAs(moderator)
    .put('/moderation/category-order')
    .send({ categoryIds: getIds(categories) });
}

async function listCategoryNames() {
  const categories = await listAllItems(await createVerifiedUser(), '/categories');
  return categories.map(({ name }) => name);
}

describe('POST /categories', () => {
  it('adds the category last by default', async () => {
    await postCategory({ name: 'Renal' }).expect(201);
    await postCategory({ name: 'Cardiology' }).expect(201);

    expect(await listCategoryNames()).toEqual(['Renal', 'Cardiology']);
  });

  it('uses a submitted sortOrder', async () => {
    await postCategory({ name: 'Cardiology', sortOrder: 5 });
    await postCategory({ name: 'Renal', sortOrder: 0 });

    expect(await listCategoryNames()).toEqual(['Renal', 'Cardiology']);
  });

  it('returns 409 for an existing name, whatever its case and spacing', async () => {
    await postCategory({ name: 'Wound care' });

    expectError(await postCategory({ name: ' WOUND  CARE ' }), 409, 'duplicate_category_name');
  });
});

describe('PATCH /categories/:id', () => {
  it.each([{ name: 'Kidney' }, { sortOrder: 7 }])('changes only %j', async (fields) => {
    const { body: category } = await postCategory({ name: 'Renal' });

    const response = await patchCategory(category, fields);

    expect(response.body).toEqual({ ...category, ...fields });
  });

  it("returns 409 for another category's name", async () => {
    const [first, second] = await createRows(2, createCategory);

    expectError(await patchCategory(second, { name: first.name }), 409, 'duplicate_category_name');
  });

  it('returns 404 for an unknown id', async () => {
    expectError(await patchCategory({ id: randomUUID() }, { name: 'Renal' }), 404, 'not_found');
  });
});

describe('DELETE /categories/:id', () => {
  it('deletes an unused category', async () => {
    await deleteCategory(await createCategory()).expect(204);

    expect(await listCategoryNames()).toEqual([]);
  });

  it('returns 409 for a category that a query uses', async () => {
    const category = await createCategory();
    await createQuery({ categoryId: category.id });

    expectError(await deleteCategory(category), 409, 'category_in_use');
  });

  it('returns 409 for a category that only a Data Bank entry uses', async () => {
    const { query } = await createResolvedQuery();
    const category = await createCategory();
    await requestEntryUpdate(query.id, { categoryId: category.id });
    await testServer.pool.query('UPDATE queries SET category_id = NULL');

    expectError(await deleteCategory(category), 409, 'category_in_use');
  });

  it('deletes the previous category of a recategorised entry', async () => {
    const [previousCategory, category] = await createRows(2, createCategory);
    const { query } = await createResolvedQuery({ categoryId: previousCategory.id });
    await requestEntryUpdate(query.id, { categoryId: category.id });

    await deleteCategory(previousCategory).expect(204);

    expect(await listAllItems(moderator, '/queries')).toMatchObject([{ categoryId: category.id }]);
  });

  it('deletes a category that format version 1 left on a source query', async () => {
    const [previousCategory, category] = await createRows(2, createCategory);
    await createResolvedQuery({ categoryId: category.id });
    await testServer.pool.query('UPDATE queries SET category_id = $1', [previousCategory.id]);

    await deleteCategory(previousCategory).expect(204);

    expect(await listAllItems(moderator, '/queries')).toMatchObject([{ categoryId: category.id }]);
  });

  it('deletes a category that only a removed query uses', async () => {
    const category = await createCategory();
    const { query } = await createResolvedQuery();
    await removeTarget({ targetType: 'query', targetId: query.id });

    await deleteCategory(category).expect(204);

    expect(await listCategoryNames()).toEqual([]);
  });

  it('returns 404 for an unknown id', async () => {
    expectError(await deleteCategory({ id: randomUUID() }), 404, 'not_found');
  });
});

describe('PUT /moderation/category-order', () => {
  it('sets the order of all categories', async () => {
    const [first, second, third] = await createRows(3, createCategory);

    await putCategoryOrder([third, first, second]).expect(200);

    expect(await listCategoryNames()).toEqual([third.name, first.name, second.name]);
  });

  it('returns version_conflict when a category was added since the list was loaded', async () => {
    const [first, second] = await createRows(3, createCategory);

    expectError(await putCategoryOrder([second, first]), 409, 'version_conflict');
  });
});

describe('the audit log', () => {
  it("keeps a deleted category's names at the time of each action", async () => {
    const { body: category } = await postCategory({ name: 'Renal' });
    await patchCategory(category, { name: 'Kidney' });
    await deleteCategory(category);

    expect(await listTargetAuditEvents({ targetId: category.id })).toMatchObject([
      { targetName: 'Kidney' },
      { categoryName: 'Kidney', previousCategoryName: 'Renal' },
      { targetName: 'Renal' },
    ]);
  });

  it('records one event for a reordering', async () => {
    const [first, second] = await createRows(2, createCategory);

    await putCategoryOrder([second, first]);

    const events = await listAllItems(moderator, '/moderation/audit-log');
    expect(events.filter(({ moderatorId }) => moderatorId === moderator.id)).toHaveLength(1);
  });

  it('records no event for an update that changes nothing', async () => {
    const category = await createCategory({ name: 'Renal' });

    await patchCategory(category, { name: 'Renal' }).expect(200);

    expect(await listTargetAuditEvents({ targetId: category.id })).toEqual([]);
  });

  it('records each change to a category with its moderator', async () => {
    const otherCategory = await createCategory();
    const { body: category } = await postCategory({ name: 'Renal' });
    await patchCategory(category, { name: 'Kidney' });
    await putCategoryOrder([category, otherCategory]);
    await deleteCategory(category);

    expect(await listTargetAuditEvents({ targetId: category.id })).toMatchObject(
      ['category_deleted', 'category_updated', 'category_updated', 'category_created'].map(
        (action) => ({ action, moderatorId: moderator.id }),
      ),
    );
  });
});
