import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { requestBookmark } from '../support/bookmarks.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { createHubItem } from '../support/hub.js';
import { createRows, getResource, listAllItems } from '../support/lists.js';
import { createResolvedQuery } from '../support/queries.js';
import { hideTarget, removeTarget } from '../support/reports.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

const PATHS_BY_TARGET_TYPE = { query: '/queries', databank: '/databank', hub: '/hub' };
const TARGET_TYPES = Object.keys(PATHS_BY_TARGET_TYPE);

let member;

beforeEach(async () => {
  member = await createVerifiedUser();
});

async function createTarget(targetType) {
  const content =
    targetType === 'hub' ? await createHubItem() : (await createResolvedQuery()).query;
  return { targetType, targetId: content.id };
}

function deleteBookmark({ targetType, targetId }) {
  return requestAs(member).delete(`/bookmarks/${targetType}/${targetId}`);
}

async function bookmarkEachTargetType() {
  for (const targetType of TARGET_TYPES) {
    await requestBookmark(member, await createTarget(targetType)).expect(201);
  }
}

async function countListStatements() {
  const querySpy = vi.spyOn(testServer.pool, 'query');
  await getResource(member, '/bookmarks');
  const statementCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return statementCount;
}

describe.each(TARGET_TYPES)('a bookmark with targetType %s', (targetType) => {
  it('lists the same object as the detail route returns', async () => {
    const target = await createTarget(targetType);
    await requestBookmark(member, target).expect(201);

    const [bookmark] = await listAllItems(member, '/bookmarks');

    const detailPath = `${PATHS_BY_TARGET_TYPE[targetType]}/${target.targetId}`;
    expect(bookmark.target).toEqual(await getResource(member, detailPath));
  });

  it('sets isBookmarked on its target', async () => {
    const response = await requestBookmark(member, await createTarget(targetType));

    expect(response.body.target.isBookmarked).toBe(true);
  });

  it('ignores a duplicate, even a concurrent one', async () => {
    const target = await createTarget(targetType);

    const statusCounts = await countParallelStatuses(2, () => requestBookmark(member, target));

    expect(statusCounts).toEqual({ 200: 1, 201: 1 });
    expect(await listAllItems(member, '/bookmarks')).toHaveLength(1);
  });

  it('is rejected and not stored when the target is unavailable', async () => {
    const target = await createTarget(targetType);
    await hideTarget({ ...target, targetType: targetType === 'hub' ? 'hub' : 'query' });

    expectError(await requestBookmark(member, target), 404, 'not_found');
    expect(await listAllItems(member, '/bookmarks')).toEqual([]);
  });

  it('is the only kind listed under that filter', async () => {
    await bookmarkEachTargetType();

    expect(await listAllItems(member, '/bookmarks', { targetType })).toMatchObject([
      { targetType },
    ]);
  });
});

describe('GET /bookmarks', () => {
  it('lists bookmarks newest first across pages', async () => {
    const responses = await createRows(21, async () =>
      requestBookmark(member, await createTarget('hub')),
    );

    const bookmarks = await listAllItems(member, '/bookmarks');

    expect(bookmarks).toEqual(responses.map(({ body }) => body).toReversed());
  });

  it('distinguishes a query from its entry, which has the same id', async () => {
    const { targetId } = await createTarget('query');
    await requestBookmark(member, { targetType: 'query', targetId });
    await requestBookmark(member, { targetType: 'databank', targetId });

    expect(await listAllItems(member, '/bookmarks')).toMatchObject([
      { targetType: 'databank', target: { queryId: targetId } },
      { targetType: 'query', target: { state: 'resolved' } },
    ]);
  });

  it('runs the same number of statements for 3 bookmarks as for 9', async () => {
    await bookmarkEachTargetType();
    const expectedCount = await countListStatements();

    await createRows(2, bookmarkEachTargetType);

    expect(await countListStatements()).toBe(expectedCount);
  });
});

describe('DELETE /bookmarks/:targetType/:targetId', () => {
  it("removes only the caller's bookmark", async () => {
    const otherMember = await createVerifiedUser();
    const target = await createTarget('hub');
    await requestBookmark(member, target);
    await requestBookmark(otherMember, target);

    await deleteBookmark(target).expect(204);

    expect(await listAllItems(member, '/bookmarks')).toEqual([]);
    expect(await listAllItems(otherMember, '/bookmarks')).toHaveLength(1);
  });

  it('removes the bookmark of an unavailable target', async () => {
    const target = await createTarget('hub');
    await requestBookmark(member, target);
    await removeTarget(target);

    await deleteBookmark(target);

    expect(await listAllItems(member, '/bookmarks')).toEqual([]);
  });

  it('returns 204 when there is no such bookmark', async () => {
    const response = await deleteBookmark({ targetType: 'hub', targetId: randomUUID() });

    expect(response.status).toBe(204);
  });
});

describe('createdAt in POST /bookmarks', () => {
  async function requestDatedBookmark(createdAt) {
    const target = await createTarget('hub');
    return requestAs(member)
      .post('/bookmarks')
      .send({ ...target, createdAt });
  }

  it('is stored when it is in the past', async () => {
    const { body } = await requestDatedBookmark('2020-01-02T03:04:05.678Z');

    expect(body.createdAt).toBe('2020-01-02T03:04:05.678Z');
  });

  it('becomes the current time when it is in the future', async () => {
    const { body } = await requestDatedBookmark('9999-01-01T00:00:00Z');

    expect(Date.parse(body.createdAt)).toBeLessThan(Date.now() + 60_000);
  });

  it.each(['0000-01-01T00:00:00Z', '2016-12-31T23:59:60Z', 'yesterday'])(
    'returns 400 for %s',
    async (createdAt) => {
      expect(await requestDatedBookmark(createdAt)).toHaveProperty('status', 400);
    },
  );
});
