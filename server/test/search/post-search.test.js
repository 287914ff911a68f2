import { beforeAll, describe, expect, it } from 'vitest';
import { listPostTexts } from '../../src/modules/search/documents.repository.js';
import { listItemIds } from '../support/databank.js';
import { createHubItem } from '../support/hub.js';
import { createRows, getIds, getResource, listAllItems } from '../support/lists.js';
import { createQuery, createReply, createResolvedQuery } from '../support/queries.js';
import { decideReports, eraseTarget, hideTarget } from '../support/reports.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { listTablesContaining } from '../support/stored-text.js';
import { blockUser, createVerifiedUser } from '../support/users.js';

setUpTestServer();

let member;

beforeAll(async () => {
  member = await createVerifiedUser();
});

async function listMatchIds(path, q, params) {
  return listItemIds(await getResource(member, path, { q, ...params }));
}

describe.each([
  { path: '/queries', targetType: 'query', bodyField: 'body', createPost: createQuery },
  { path: '/hub', targetType: 'hub', bodyField: 'summary', createPost: createHubItem },
])('GET $path with q', ({ path, targetType, bodyField, createPost }) => {
  const body = 'She takes sertraline, and had rhabdo-\nmyolysis after a fall.';
  let post;

  beforeAll(async () => {
    post = await createPost({ title: 'Apixaban in atrial fibrillation', [bodyField]: body });
    await createPost({ title: 'Driving after a seizure' });
  });

  it.each([
    'APIX',
    'eliquis',
    'apixiban',
    'AF',
    'SSRI and DOAC',
    'falls',
    'rhabdomyolysis',
    'what is the best option for AF?',
  ])('finds the post by %j', async (q) => {
    expect(await listMatchIds(path, q)).toEqual([post.id]);
  });

  it.each(['apixaban seizure', 'rivaroxaban', 'citalopram', '%', "'", '\\'])(
    'finds nothing by %j',
    async (q) => {
      expect(await listMatchIds(path, q)).toEqual([]);
    },
  );

  it('ignores a blank q', async () => {
    expect(await listMatchIds(path, ' ')).toEqual(await listMatchIds(path));
  });

  it.each([
    ['eliquis', { excerpt: null, highlightRanges: { title: [{ start: 0, end: 8 }] } }],
    ['SSRI', { highlightRanges: { title: [], excerpt: [{ start: 10, end: 20 }] } }],
  ])('highlights the match of %j', async (q, searchMatch) => {
    expect((await getResource(member, path, { q })).items).toMatchObject([{ searchMatch }]);
  });

  it('matches the new text and not the old after an edit', async () => {
    const { id } = await createPost({ author: member, title: 'Starting allopurinol' });

    await requestAs(member).patch(`${path}/${id}`).send({ title: 'Starting ramipril' });

    expect(await listMatchIds(path, 'ramipril')).toEqual([id]);
    expect(await listMatchIds(path, 'allopurinol')).toEqual([]);
  });

  it('omits a hidden post', async () => {
    const { id: targetId } = await createPost({ title: 'Starting lithium' });

    await hideTarget({ targetType, targetId });

    expect(await listMatchIds(path, 'lithium')).toEqual([]);
  });

  it("omits a blocked author's post", async () => {
    const { authorId } = await createPost({ title: 'Starting digoxin' });

    await blockUser(member, authorId);

    expect(await listMatchIds(path, 'digoxin')).toEqual([]);
  });

  it('stores no word of an erased post', async () => {
    const { id: targetId } = await createPost({ title: 'Advice for Quillfork' });

    await eraseTarget({ targetType, targetId });

    expect(await listTablesContaining('quillfork')).toEqual([]);
  });
});

describe('GET /queries with q', () => {
  it('pages open queries first, then newest first', async () => {
    const fields = { author: member, title: 'Starting metformin' };
    const openQueries = await createRows(20, () => createQuery(fields));
    const { query } = await createResolvedQuery(fields);

    const queries = await listAllItems(member, '/queries', { q: 'metformin' });

    expect(getIds(queries)).toEqual(getIds([...openQueries.toReversed(), query]));
  });

  it('combines q with state', async () => {
    await createQuery({ title: 'Starting gliclazide' });
    const { query } = await createResolvedQuery({ title: 'Starting gliclazide' });

    expect(await listMatchIds('/queries', 'gliclazide', { state: 'resolved' })).toEqual([query.id]);
  });

  it('does not relax q because a filter excludes its matches', async () => {
    await createResolvedQuery({ title: 'Starting omeprazole' });
    await createQuery({ title: 'Stopping a PPI slowly' });

    expect(await listMatchIds('/queries', 'Losec', { state: 'open' })).toEqual([]);
  });

  it('finds the class of a medicine that no query names, but not a sibling', async () => {
    const { id } = await createQuery({ title: 'Stopping a statin at 90' });
    await createQuery({ title: 'Is simvastatin the right statin?' });

    expect(await listMatchIds('/queries', 'pravastatin')).toEqual([id]);
  });

  it('requires a common word when a query holds every word', async () => {
    await createQuery({ title: 'Starting bisoprolol' });
    const { id } = await createQuery({ title: 'Stopping bisoprolol' });

    expect(await listMatchIds('/queries', 'stop bisoprolol')).toEqual([id]);
  });
});

describe('the replies of a query', () => {
  async function createReplyTarget(body) {
    const query = await createQuery({ title: 'Itch in a care home' });
    const reply = await createReply({ query, author: member, body });
    return { queryId: query.id, targetType: 'reply', targetId: reply.id };
  }

  it('are reindexed up to a total of 100,000 characters', async () => {
    const query = await createQuery();
    await testServer.pool.query(
      `INSERT INTO replies (id, query_id, author_profession, body)
       SELECT gen_random_uuid(), $1, 'doctor', repeat('x', 2500) FROM generate_series(1, 41)`,
      [query.id],
    );

    const [{ bodies }] = await listPostTexts(testServer.pool, 'query', [query.id]);

    expect(bodies.slice(1).join('')).toHaveLength(100_000);
  });

  it('match together with its title', async () => {
    const { queryId } = await createReplyTarget('Try permethrin first.');

    expect(await listMatchIds('/queries', 'itch permethrin')).toEqual([queryId]);
  });

  it.each([
    [
      'edited',
      ({ targetId }) =>
        requestAs(member).patch(`/replies/${targetId}`).send({ body: 'Refer her today.' }),
    ],
    ['deleted', ({ targetId }) => requestAs(member).delete(`/replies/${targetId}`)],
    ['hidden', ({ targetType, targetId }) => hideTarget({ targetType, targetId })],
  ])('stop matching once %s', async (_description, changeReply) => {
    await changeReply(await createReplyTarget('Try ivermectin first.'));

    expect(await listMatchIds('/queries', 'ivermectin')).toEqual([]);
  });

  it('match again once their reports are dismissed', async () => {
    const { queryId, ...target } = await createReplyTarget('Try malathion first.');
    await hideTarget(target);

    await decideReports(target, { decision: 'dismiss' });

    expect(await listMatchIds('/queries', 'malathion')).toEqual([queryId]);
  });

  it('leave no stored word once erased', async () => {
    const { targetType, targetId } = await createReplyTarget('Ask about Marrowgate.');

    await eraseTarget({ targetType, targetId });

    expect(await listTablesContaining('marrowg')).toEqual([]);
  });
});

describe('POST /queries/related', () => {
  async function listRelatedIds(draft) {
    const response = await requestAs(member).post('/queries/related').send(draft).expect(200);
    return listItemIds(response.body);
  }

  it('lists open queries that match searchText, then those that match bodyText', async () => {
    const queries = [
      await createQuery({ title: 'Starting ivabradine' }),
      await createQuery({ title: 'Starting ranolazine' }),
    ];
    await createResolvedQuery({ title: 'Starting ivabradine' });

    const queryIds = await listRelatedIds({
      searchText: 'Is Procoralan suitable?',
      bodyText: 'He already takes ranolazine.',
    });

    expect(queryIds).toEqual(getIds(queries));
  });

  it.each([
    ['a hidden query', ({ id }) => hideTarget({ targetType: 'query', targetId: id })],
    ["a blocked author's query", ({ authorId }) => blockUser(member, authorId)],
  ])('omits %s', async (_description, excludeQuery) => {
    const [query, excludedQuery] = await createRows(2, () =>
      createQuery({ title: 'Starting clozapine' }),
    );
    await excludeQuery(excludedQuery);

    const queryIds = await listRelatedIds({ searchText: 'clozapine' });

    expect(queryIds).toContain(query.id);
    expect(queryIds).not.toContain(excludedQuery.id);
  });
});
