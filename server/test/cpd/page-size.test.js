import { beforeAll, describe, expect, it } from 'vitest';
import { createCpdRecord } from '../support/cpd.js';
import { expectFieldError } from '../support/errors.js';
import { createRows, getResource } from '../support/lists.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

describe('GET /cpd-records', () => {
  let user;

  beforeAll(async () => {
    user = await createVerifiedUser();
    await createRows(22, () => createCpdRecord(user));
  });

  it.each([
    { params: {}, itemCount: 20, hasNextPage: true },
    { params: { pageSize: 21 }, itemCount: 21, hasNextPage: true },
    { params: { pageSize: 22 }, itemCount: 22, hasNextPage: false },
  ])('returns $itemCount of 22 records for $params', async ({ params, itemCount, hasNextPage }) => {
    const { items, nextCursor } = await getResource(user, '/cpd-records', params);

    expect(items).toHaveLength(itemCount);
    expect(nextCursor !== null).toBe(hasNextPage);
  });

  it('continues from the cursor of a page with another pageSize', async () => {
    const { items: expectedItems } = await getResource(user, '/cpd-records', { pageSize: 200 });
    const { items, nextCursor: cursor } = await getResource(user, '/cpd-records', { pageSize: 1 });

    const nextPage = await getResource(user, '/cpd-records', { cursor, pageSize: 200 });

    expect([...items, ...nextPage.items]).toEqual(expectedItems);
  });

  it.each([0, 201, 1.5, 'all'])('returns 400 when pageSize is %s', async (pageSize) => {
    expectFieldError(await requestAs(user).get('/cpd-records').query({ pageSize }), 'pageSize');
  });
});
