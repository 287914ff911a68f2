import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSubscriber, requestCategorySubscriptions } from '../support/help-requests.js';
import { createRows, getIds, getResource, listAllItems } from '../support/lists.js';
import { createCategory, createQuery, createReply } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator, createVerifiedUser } from '../support/users.js';

setUpTestServer();

let categoryIds;
let user;

beforeEach(async () => {
  categoryIds = getIds(await createRows(3, createCategory));
  user = await createSubscriber(categoryIds[0], categoryIds[1]);
});

async function getSubscribedIds() {
  return (await getResource(user, '/me/category-subscriptions')).categoryIds;
}

describe('PUT /me/category-subscriptions', () => {
  it('replaces the categories', async () => {
    await requestCategorySubscriptions(user, categoryIds.slice(1)).expect(200);

    expect(await getSubscribedIds()).toEqual(categoryIds.slice(1));
  });

  it('stores a repeated id once, in either case', async () => {
    const [id] = categoryIds;

    const response = await requestCategorySubscriptions(user, [id, id.toUpperCase()]);

    expect(response.body).toEqual({ categoryIds: [id] });
  });

  it('returns 400 and changes nothing for an unknown category', async () => {
    await requestCategorySubscriptions(user, [categoryIds[2], randomUUID()]).expect(400);

    expect(await getSubscribedIds()).toEqual(categoryIds.slice(0, 2));
  });
});

it('deletes the subscriptions of a deleted category', async () => {
  const moderator = await createModerator();

  await requestAs(moderator).delete(`/categories/${categoryIds[0]}`).expect(204);

  expect(await getSubscribedIds()).toEqual([categoryIds[1]]);
});

it('exports the subscriptions', async () => {
  expect((await getResource(user, '/me/export')).categorySubscriptions).toHaveLength(2);
});

it('exports the help requests', async () => {
  const query = await createQuery({ categoryId: categoryIds[0] });

  const { helpRequests } = await getResource(user, '/me/export');

  expect(helpRequests).toMatchObject([{ queryId: query.id }]);
});

describe('GET /queries?subscribedCategories=true', () => {
  let queries;

  beforeEach(async () => {
    queries = [];
    for (const categoryId of categoryIds) {
      queries.push(await createQuery({ categoryId }));
    }
  });

  async function listQueryIds(viewer, params) {
    return getIds(
      await listAllItems(viewer, '/queries', { subscribedCategories: true, ...params }),
    );
  }

  it('lists the queries of the subscribed categories, newest first', async () => {
    expect(await listQueryIds(user)).toEqual([queries[1].id, queries[0].id]);
  });

  it('combines with another filter', async () => {
    await createReply({ query: queries[1] });

    expect(await listQueryIds(user, { unanswered: true })).toEqual([queries[0].id]);
  });

  it('is empty without a subscription', async () => {
    expect(await listQueryIds(await createVerifiedUser())).toEqual([]);
  });
});
