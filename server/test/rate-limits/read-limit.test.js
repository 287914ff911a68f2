import { describe, expect, it } from 'vitest';
import { READ_POINTS_BY_COST } from '../../src/middleware/rate-limit.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { requestAs, setUpTestServer, startSecondInstance } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

const POINT_LIMIT = 20;

setUpTestServer({ environment: { READ_RATE_LIMIT_PER_MINUTE: String(POINT_LIMIT) } });

async function createLimitedUser() {
  const user = await createVerifiedUser();
  await countParallelStatuses(POINT_LIMIT, () => requestAs(user).get('/me').expect(200));
  return user;
}

describe('READ_RATE_LIMIT_PER_MINUTE', () => {
  it.each([
    ['get', '/queries', 'read'],
    ['get', '/conditions?q=gout', 'search'],
    ['get', '/databank?page=200', 'search'],
    ['post', '/databank/related', 'search', { searchText: 'warfarin' }],
    ['get', '/me/export', 'export'],
  ])('counts %s %s with the cost %s', async (method, path, cost, body = undefined) => {
    const user = await createVerifiedUser();
    const allowedCount = POINT_LIMIT / READ_POINTS_BY_COST[cost];

    const statusCounts = await countParallelStatuses(allowedCount + 1, () =>
      requestAs(user)[method](path).send(body),
    );

    expect(statusCounts).toEqual({ 200: allowedCount, 429: 1 });
  });

  it('is shared by all read routes', async () => {
    const response = await requestAs(await createLimitedUser()).get('/hub');

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('counts each user separately', async () => {
    await createLimitedUser();

    const response = await requestAs(await createVerifiedUser()).get('/me');

    expect(response.status).toBe(200);
  });

  it('does not apply to sign-out', async () => {
    const response = await requestAs(await createLimitedUser()).post('/auth/logout');

    expect(response.status).toBe(204);
  });

  it('delays a 429 by rejectionDelayMs', async () => {
    const environment = { READ_RATE_LIMIT_PER_MINUTE: '1' };
    const server = await startSecondInstance({ environment, rejectionDelayMs: 50 });
    const agent = requestAs(await createVerifiedUser(), server);
    await agent.get('/me').expect(200);
    const startMs = performance.now();

    await agent.get('/me').expect(429);

    expect(performance.now() - startMs).toBeGreaterThan(45);
  });
});
