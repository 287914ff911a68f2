import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it } from 'vitest';
import {
  createEntryId,
  createEntryIds,
  findRelatedAdvice,
  hideAllEntries,
  listItemIds,
  searchDataBank,
} from '../support/databank.js';
import { expectError } from '../support/errors.js';
import { getResource } from '../support/lists.js';
import { createNotice } from '../support/notices.js';
import { createResolvedQuery } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();
afterEach(hideAllEntries);

async function createEndorsedEntry(title) {
  const { query, reply, adviser } = await createResolvedQuery({ title });
  await requestAs(await createVerifiedUser())
    .put(`/replies/${reply.id}/endorsement`)
    .send({ replyVersion: reply.version });
  return { entryId: query.id, author: adviser };
}

describe.each([
  ['GET /databank', (q) => searchDataBank({ q })],
  ['POST /databank/related', (searchText) => findRelatedAdvice({ searchText })],
])('a result of %s', (_route, search) => {
  it('has the endorsementCount of the advice', async () => {
    await createEndorsedEntry('Starting gabapentin');

    expect((await search('gabapentin')).items).toMatchObject([
      { endorsementCount: 1, notices: [] },
    ]);
  });

  it('has the newest notice in place of its excerpt and endorsementCount', async () => {
    const entry = await createEndorsedEntry('Starting gabapentin');
    await createNotice({ ...entry, kind: 'correction', body: 'It is given at night.' });
    await createNotice({ ...entry, kind: 'correction', body: 'It is 100 mg, not 1000 mg.' });

    expect((await search('gabapentin')).items).toMatchObject([
      {
        excerpt: 'It is 100 mg, not 1000 mg.',
        notices: [{ body: 'It is 100 mg, not 1000 mg.' }, { body: 'It is given at night.' }],
        endorsementCount: 0,
      },
    ]);
  });

  it('keeps a more severe notice as its excerpt after a later correction', async () => {
    const entry = await createEndorsedEntry('Starting zonisamide');
    await createNotice({ ...entry, kind: 'superseded', body: 'See the new guideline.' });
    await createNotice({ ...entry, kind: 'correction', body: 'It is 25 mg, not 250 mg.' });

    expect((await search('zonisamide')).items).toMatchObject([
      { excerpt: 'See the new guideline.' },
    ]);
  });
});

describe('withdrawn advice', () => {
  async function createWithdrawnEntryId(title) {
    const { query, adviser } = await createResolvedQuery({ title });
    await createNotice({ entryId: query.id, author: adviser, kind: 'withdrawn' });
    return query.id;
  }

  it.each(['AF', ''])('is listed after every other match for %j', async (q) => {
    const entryIds = [
      await createEntryId({ title: 'Driving after a seizure' }),
      await createWithdrawnEntryId('Rate control in AF'),
    ];

    expect(listItemIds(await searchDataBank({ q }))).toEqual(entryIds);
  });

  it('is not related advice', async () => {
    await createWithdrawnEntryId('Starting gabapentin');

    expect(listItemIds(await findRelatedAdvice({ searchText: 'gabapentin' }))).toEqual([]);
  });
});

describe('GET /databank/:id/related', () => {
  it('lists only the other entries on the same subject', async () => {
    const [entryId, relatedId] = await createEntryIds([
      'Switching from warfarin to apixaban',
      'Eliquis before a dental extraction',
    ]);
    await createEntryId({
      title: 'Scabies in a care home',
      body: 'Do all of the residents need it?',
    });

    const result = await getResource(await createVerifiedUser(), `/databank/${entryId}/related`);

    expect(listItemIds(result)).toEqual([relatedId]);
  });

  it('returns 404 when the entry does not exist', async () => {
    const agent = requestAs(await createVerifiedUser());

    expectError(await agent.get(`/databank/${randomUUID()}/related`), 404, 'not_found');
  });
});

describe('GET /databank/newest', () => {
  it('lists the id and revision of each available entry, newest first', async () => {
    await createEntryId();
    await hideAllEntries();
    await createEntryIds(['Gout in pregnancy', 'Gout and diuretics']);
    const { items } = await searchDataBank({});

    expect(await getResource(await createVerifiedUser(), '/databank/newest')).toEqual({
      items: items.map(({ id, revision }) => ({ id, revision })),
    });
  });
});
