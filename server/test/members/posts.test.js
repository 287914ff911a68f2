import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createHubItem } from '../support/hub.js';
import { listAllItems } from '../support/lists.js';
import { suspendUser } from '../support/members.js';
import { createQuery, createResolvedQuery } from '../support/queries.js';
import { createReportTarget, eraseTarget, hideTarget, removeTarget } from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

setUpTestServer();

async function listUserPosts({ id }) {
  return listAllItems(await createModerator(), `/moderation/users/${id}/posts`);
}

describe('GET /moderation/users/:id/posts', () => {
  it("lists a suspended member's posts of every type, newest first", async () => {
    const { adviser, query, reply } = await createResolvedQuery();
    const ownQuery = await createQuery({ author: adviser });
    const hubItem = await createHubItem({ author: adviser });
    await suspendUser(adviser);

    expect(await listUserPosts(adviser)).toMatchObject([
      { type: 'hub', id: hubItem.id },
      { type: 'query', id: ownQuery.id },
      { type: 'reply', queryId: query.id, body: reply.body, isAcceptedAdvice: true },
    ]);
  });

  it.each([
    ['hidden', hideTarget],
    ['removed', removeTarget],
    ['erased', eraseTarget],
  ])('lists a post with visibility %s', async (visibility, moderateTarget) => {
    const target = await createReportTarget('hub');

    await moderateTarget(target);

    expect(await listUserPosts(target.author)).toMatchObject([{ visibility }]);
  });

  it('is empty for an unknown id', async () => {
    expect(await listUserPosts({ id: randomUUID() })).toEqual([]);
  });
});
