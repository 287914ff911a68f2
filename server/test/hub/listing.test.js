import { beforeEach, describe, expect, it } from 'vitest';
import { createHubItem } from '../support/hub.js';
import { createRows, getIds, listAllItems } from '../support/lists.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

let viewer;

beforeEach(async () => {
  await testServer.pool.query('DELETE FROM hub_items');
  viewer = await createVerifiedUser();
});

async function listHubItemIds(params) {
  return getIds(await listAllItems(viewer, '/hub', params));
}

describe('GET /hub', () => {
  it('lists items newest first across pages', async () => {
    const hubItems = await createRows(21, () => createHubItem({ author: viewer }));

    expect(await listHubItemIds()).toEqual(getIds(hubItems).toReversed());
  });

  it('filters by therapeutic area', async () => {
    const hubItem = await createHubItem({ therapeuticArea: 'cardiology' });
    await createHubItem({ therapeuticArea: 'respiratory' });

    expect(await listHubItemIds({ therapeuticArea: 'cardiology' })).toEqual([hubItem.id]);
  });

  it('combines the type and therapeutic area filters with AND', async () => {
    const params = { type: 'research', therapeuticArea: 'cardiology' };
    const hubItem = await createHubItem(params);
    await createHubItem({ ...params, type: 'guideline' });
    await createHubItem({ ...params, therapeuticArea: 'respiratory' });

    expect(await listHubItemIds(params)).toEqual([hubItem.id]);
  });

  it('filters by author', async () => {
    const hubItem = await createHubItem({ author: viewer });
    await createHubItem();

    expect(await listHubItemIds({ authorId: viewer.id })).toEqual([hubItem.id]);
  });
});
