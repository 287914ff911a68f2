import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { UNAVAILABLE_ENTRY_CASES } from '../support/databank.js';
import { createHubItem } from '../support/hub.js';
import { getResource } from '../support/lists.js';
import { listPostChanges, requestPostChanges } from '../support/posts.js';
import { createQuery, createReply, createResolvedQuery } from '../support/queries.js';
import { requestAs, setUpTestServer, startSecondInstance } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

function buildTarget(targetType, { id, revision }) {
  return { targetType, targetId: id, revision };
}

describe('POST /posts/changes', () => {
  it('returns only the posts whose revision differs, as their detail route does', async () => {
    const user = await createVerifiedUser();
    const [changedQuery, unchangedQuery] = [await createQuery(), await createQuery()];
    await createReply({ query: changedQuery });

    const items = await listPostChanges(user, [
      buildTarget('query', changedQuery),
      buildTarget('query', unchangedQuery),
      buildTarget('hub', await createHubItem()),
    ]);

    const target = await getResource(user, `/queries/${changedQuery.id}`);
    expect(items).toEqual([{ targetType: 'query', targetId: changedQuery.id, target }]);
  });

  it.each(['query', 'databank', 'hub'])(
    'returns null for a %s id that never existed',
    async (targetType) => {
      const targetId = randomUUID();

      const items = await listPostChanges(await createVerifiedUser(), [
        { targetType, targetId, revision: 1 },
      ]);

      expect(items).toEqual([{ targetType, targetId, target: null }]);
    },
  );

  it.each(UNAVAILABLE_ENTRY_CASES)(
    'returns null for an entry after %s',
    async (_name, makeUnavailable) => {
      const { author, query, reply } = await createResolvedQuery();
      await makeUnavailable(reply);

      const items = await listPostChanges(author, [buildTarget('databank', query)]);

      expect(items).toEqual([{ targetType: 'databank', targetId: query.id, target: null }]);
    },
  );

  it('returns one item for a target that is repeated in upper case', async () => {
    const { id } = await createHubItem();

    const items = await listPostChanges(await createVerifiedUser(), [
      buildTarget('hub', { id, revision: 0 }),
      buildTarget('hub', { id: id.toUpperCase(), revision: 0 }),
    ]);

    expect(items).toMatchObject([{ targetId: id, target: { id } }]);
  });

  it.each([
    [200, 0],
    [200, 200],
    [400, 201],
  ])('returns %i for %i targets', async (expectedStatus, length) => {
    const targets = Array.from({ length }, () =>
      buildTarget('query', { id: randomUUID(), revision: 1 }),
    );

    const response = await requestPostChanges(await createVerifiedUser(), targets);

    expect(response.status).toBe(expectedStatus);
  });

  it('does not count towards the write rate limit', async () => {
    const server = await startSecondInstance({ environment: { WRITE_RATE_LIMIT_PER_MINUTE: '1' } });
    const agent = requestAs(await createVerifiedUser(), server);
    await agent.post('/posts/changes').send({ targets: [] });

    const response = await agent.post('/posts/changes').send({ targets: [] });

    expect(response.status).toBe(200);
  });
});
