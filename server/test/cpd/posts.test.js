import { describe, expect, it } from 'vitest';
import { isCopiedTitle } from '../../src/modules/cpd/copied-titles.js';
import { createCpdRecord, requestCpdRecord } from '../support/cpd.js';
import { expectError } from '../support/errors.js';
import { getResource, listAllItems } from '../support/lists.js';
import { createNotice } from '../support/notices.js';
import { createResolvedQuery } from '../support/queries.js';
import {
  createReportTarget,
  decideReports,
  eraseTarget,
  removeTarget,
  reportTarget,
} from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

function buildCopiedFields({ targetType, targetId, content }) {
  return { targetType, targetId, title: content.title };
}

async function listTitles(user) {
  return (await listAllItems(user, '/cpd-records')).map(({ title }) => title);
}

async function createLinkedRecord(targetType, overrides) {
  const [user, target] = await Promise.all([createVerifiedUser(), createReportTarget(targetType)]);
  const record = await createCpdRecord(user, { ...buildCopiedFields(target), ...overrides });
  return { user, target, record };
}

describe('isCopiedTitle', () => {
  it.each([
    ['Warfarin for the mayor of Ambridge', true],
    ['Reflection: THE MAYOR OF Ambridge.', true],
    ['Ambridge', true],
    ['Notes on warfarin dosing', false],
    ['War', false],
  ])('for %s returns %s', (title, expected) => {
    expect(isCopiedTitle(title, 'Warfarin for the mayor of Ambridge')).toBe(expected);
  });
});

describe('a record of a post', () => {
  it.each(['query', 'hub'])(
    'has its copied title cleared when the %s is erased',
    async (targetType) => {
      const { user, target, record } = await createLinkedRecord(targetType);

      await eraseTarget(target);

      expect(await listAllItems(user, '/cpd-records')).toEqual([
        { ...record, title: '', isTitleCopied: false },
      ]);
    },
  );

  it("has an entry's title cleared when the entry's query is erased", async () => {
    const { adviser, query } = await createResolvedQuery();
    await createCpdRecord(adviser, {
      targetType: 'databank',
      targetId: query.id,
      title: query.title,
    });

    await eraseTarget({ targetType: 'query', targetId: query.id });

    expect(await listTitles(adviser)).toEqual(['']);
  });

  it('has its copied title cleared when the post and the record were edited before the erasure', async () => {
    const { user, target, record } = await createLinkedRecord('query');
    await requestAs(target.author)
      .patch(target.path)
      .send({ title: 'A different heading' })
      .expect(200);
    await requestAs(user)
      .patch(`/cpd-records/${record.id}`)
      .send({ durationMinutes: 5 })
      .expect(200);

    await eraseTarget(target);

    expect(await listTitles(user)).toEqual(['']);
  });

  it("keeps the user's own title when the post is erased", async () => {
    const { user, target } = await createLinkedRecord('query', { title: 'My own heading' });

    await eraseTarget(target);

    expect(await listTitles(user)).toEqual(['My own heading']);
  });

  it('is unchanged when the author deletes the post', async () => {
    const { user, target, record } = await createLinkedRecord('hub');

    await requestAs(target.author).delete(target.path).expect(204);

    expect(await listAllItems(user, '/cpd-records')).toEqual([record]);
  });

  it('has its copied title cleared when a deleted post is removed and then erased', async () => {
    const { user, target } = await createLinkedRecord('hub');
    await reportTarget(target);
    await requestAs(target.author).delete(target.path).expect(204);
    await decideReports(target, { decision: 'remove' });

    await eraseTarget(target);

    expect(await listTitles(user)).toEqual(['']);
  });

  it('returns 200 without the title for a repeated create after the erasure', async () => {
    const { user, target, record } = await createLinkedRecord('query');
    await eraseTarget(target);

    const response = await requestCpdRecord(user, { id: record.id, ...buildCopiedFields(target) });

    expect([response.status, response.body.title]).toEqual([200, '']);
  });

  it('returns 404 for a removed post', async () => {
    const target = await createReportTarget('query');
    await removeTarget(target);

    expectError(await requestCpdRecord(target.author, buildCopiedFields(target)), 404, 'not_found');
  });
});

describe('GET /cpd-records/evidence', () => {
  it.each([
    ['author', ['asked', 'resolved']],
    ['adviser', ['replied', 'advice_accepted']],
    ['reader', []],
  ])('lists the actions of the %s', async (role, expectedActions) => {
    const thread = { ...(await createResolvedQuery()), reader: await createVerifiedUser() };

    const { evidence } = await getResource(
      thread[role],
      `/cpd-records/evidence/databank/${thread.query.id}`,
    );

    expect(evidence.map(({ action }) => action)).toEqual(expectedActions);
  });
});

describe('GET /cpd-records/suggestions', () => {
  const listSuggestions = (user) => listAllItems(user, '/cpd-records/suggestions');

  it.each([
    ['author', 'resolved'],
    ['adviser', 'advice_accepted'],
  ])('suggests a resolved query to its %s', async (role, action) => {
    const thread = await createResolvedQuery();

    expect(await listSuggestions(thread[role])).toMatchObject([
      { targetId: thread.query.id, action },
    ]);
  });

  it('omits a query whose entry has a record', async () => {
    const { adviser, query } = await createResolvedQuery();
    await createCpdRecord(adviser, { targetType: 'databank', targetId: query.id });

    expect(await listSuggestions(adviser)).toEqual([]);
  });

  it('omits withdrawn advice', async () => {
    const { adviser, query } = await createResolvedQuery();
    await createNotice({ entryId: query.id, author: adviser, kind: 'withdrawn' });

    expect(await listSuggestions(adviser)).toEqual([]);
  });
});
