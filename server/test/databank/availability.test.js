import { beforeAll, describe, expect, it } from 'vitest';
import {
  findRelatedAdvice,
  listItemIds,
  requestEntryUpdate,
  searchDataBank,
  UNAVAILABLE_ENTRY_CASES,
} from '../support/databank.js';
import { expectError } from '../support/errors.js';
import { createResolvedQuery } from '../support/queries.js';
import { decideReports, eraseTarget, hideTarget, reportTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { listTablesContaining } from '../support/stored-text.js';

setUpTestServer();

describe.each(UNAVAILABLE_ENTRY_CASES)('when %s', (_description, makeUnavailable) => {
  let author;
  let reply;

  beforeAll(async () => {
    ({ author, reply } = await createResolvedQuery({ title: 'Warfarin and clarithromycin' }));
    await makeUnavailable(reply);
  });

  it.each(['warfarin', 'wa', ''])('a search for %j omits the entry', async (q) => {
    expect(listItemIds(await searchDataBank({ q }))).not.toContain(reply.queryId);
  });

  it('its words are not suggested', async () => {
    expect((await searchDataBank({ q: 'warfrin' })).suggestions).toEqual([]);
  });

  it.each(['warfarin', 'warfrin'])('related advice for %j omits it', async (searchText) => {
    expect(await findRelatedAdvice({ searchText })).toEqual({ items: [], otherNames: [] });
  });

  it('GET /databank/:id returns 404', async () => {
    expectError(await requestAs(author).get(`/databank/${reply.queryId}`), 404, 'not_found');
  });
});

describe('a decision on the reports of a resolved query', () => {
  async function createTarget(title) {
    const { query } = await createResolvedQuery({ title });
    return { targetType: 'query', targetId: query.id };
  }

  it('lists the entry again on dismissal', async () => {
    const target = await createTarget('Starting allopurinol');
    await hideTarget(target);

    await decideReports(target, { decision: 'dismiss' });

    expect(listItemIds(await searchDataBank({ q: 'allopurinol' }))).toEqual([target.targetId]);
  });

  it("does not undo a moderator's hiding on dismissal", async () => {
    const target = await createTarget('Starting febuxostat');
    await requestEntryUpdate(target.targetId, { hidden: true });
    await hideTarget(target);

    await decideReports(target, { decision: 'dismiss' });

    expect(listItemIds(await searchDataBank({ q: 'febuxostat' }))).toEqual([]);
  });

  it('erases the words of the query from every search index with eraseText', async () => {
    const target = await createTarget('Digoxin for Quillfork');
    await reportTarget(target);

    await eraseTarget(target);

    expect(await listTablesContaining('quillfork')).toEqual([]);
  });

  it('keeps the words that another entry shares with eraseText', async () => {
    const target = await createTarget('Lithium and ibuprofen');
    const { targetId: otherEntryId } = await createTarget('Lithium and ramipril');
    await reportTarget(target);

    await eraseTarget(target);

    expect((await searchDataBank({ q: 'lithum' })).suggestions).toEqual(['lithium']);
    expect(listItemIds(await findRelatedAdvice({ searchText: 'lithium' }))).toEqual([otherEntryId]);
  });
});
