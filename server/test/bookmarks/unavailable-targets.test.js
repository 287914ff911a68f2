import { beforeEach, describe, expect, it } from 'vitest';
import { requestBookmark } from '../support/bookmarks.js';
import { requestEntryUpdate } from '../support/databank.js';
import { listAllItems } from '../support/lists.js';
import { createResolvedQuery } from '../support/queries.js';
import { createReportTarget, hideTarget, removeTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

let member;

beforeEach(async () => {
  member = await createVerifiedUser();
});

async function listBookmarkTargets() {
  const bookmarks = await listAllItems(member, '/bookmarks');
  return bookmarks.map(({ target }) => target);
}

describe.each(['query', 'hub'])('a bookmark with targetType %s', (targetType) => {
  it.each([
    ['removed', removeTarget],
    ['hidden by reports', hideTarget],
    ['deleted', ({ author, path }) => requestAs(author).delete(path)],
  ])('stays with a null target once the target is %s', async (_state, makeUnavailable) => {
    const target = await createReportTarget(targetType);
    await requestBookmark(member, target).expect(201);

    await makeUnavailable(target);

    expect(await listBookmarkTargets()).toEqual([null]);
  });
});

describe('a bookmark with targetType databank', () => {
  it.each(['query', 'reply'])(
    "stays with a null target once the entry's %s is removed",
    async (targetType) => {
      const resolved = await createResolvedQuery();
      await requestBookmark(member, { targetType: 'databank', targetId: resolved.query.id }).expect(
        201,
      );

      await removeTarget({ targetType, targetId: resolved[targetType].id });

      expect(await listBookmarkTargets()).toEqual([null]);
    },
  );

  it('stays with a null target once a moderator hides the entry', async () => {
    const { query } = await createResolvedQuery();
    await requestBookmark(member, { targetType: 'databank', targetId: query.id }).expect(201);

    await requestEntryUpdate(query.id, { hidden: true });

    expect(await listBookmarkTargets()).toEqual([null]);
  });
});
