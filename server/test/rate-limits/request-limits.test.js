import { describe, expect, it } from 'vitest';
import { requestRegistration } from '../support/auth.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { backdateRateLimits } from '../support/rate-limits.js';
import {
  requestAnonymously,
  requestAs,
  setUpTestServer,
  startSecondInstance,
} from '../support/server.js';
import { listTablesContaining } from '../support/stored-text.js';
import { createVerifiedUser } from '../support/users.js';

const LIMIT = 3;
const LIMIT_ENVIRONMENT = {
  WRITE_RATE_LIMIT_PER_MINUTE: String(LIMIT),
  AUTH_RATE_LIMIT_PER_MINUTE: String(LIMIT),
};

setUpTestServer({ environment: { ...LIMIT_ENVIRONMENT, TRUST_PROXY: '1' } });

function requestWrite(user, server) {
  return requestAs(user, server).patch('/me').send({ careSetting: 'both' });
}

async function createLimitedUser() {
  const user = await createVerifiedUser();
  await countParallelStatuses(LIMIT, () => requestWrite(user).expect(200));
  return user;
}

function requestRegistrationFrom(ipAddress) {
  return requestRegistration().set('X-Forwarded-For', ipAddress);
}

function exhaustAuthLimit(ipAddress) {
  return countParallelStatuses(LIMIT, () => requestRegistrationFrom(ipAddress).expect(201));
}

describe('WRITE_RATE_LIMIT_PER_MINUTE', () => {
  it('allows exactly that many of the parallel writes of one user', async () => {
    const user = await createVerifiedUser();

    const statusCounts = await countParallelStatuses(LIMIT + 5, () => requestWrite(user));

    expect(statusCounts).toEqual({ 200: LIMIT, 429: 5 });
  });

  it('sets Retry-After to the rest of the minute', async () => {
    const response = await requestWrite(await createLimitedUser());

    expect(Number(response.headers['retry-after'])).toBeGreaterThanOrEqual(1);
    expect(Number(response.headers['retry-after'])).toBeLessThanOrEqual(60);
  });

  it('allows writes again after a minute', async () => {
    const user = await createLimitedUser();
    await backdateRateLimits({ minutes: 1 });

    expect(await requestWrite(user)).toHaveProperty('status', 200);
  });

  it('counts each user separately', async () => {
    await createLimitedUser();

    expect(await requestWrite(await createVerifiedUser())).toHaveProperty('status', 200);
  });

  it('is shared by instances', async () => {
    const secondInstance = await startSecondInstance({ environment: LIMIT_ENVIRONMENT });

    const response = await requestWrite(await createLimitedUser(), secondInstance);

    expectError(response, 429, 'rate_limited');
  });

  it.each([
    ['get', '/queries', undefined, 200],
    ['post', '/databank/related', { searchText: 'warfarin' }, 200],
    ['post', '/auth/logout', undefined, 204],
  ])('does not apply to %s %s', async (method, path, body, expectedStatus) => {
    const user = await createLimitedUser();

    const response = await requestAs(user)[method](path).send(body);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('AUTH_RATE_LIMIT_PER_MINUTE', () => {
  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['192.0.2.2', '::ffff:192.0.2.2'],
    ['2001:db8:0:1::1', '2001:db8:0:1::2'],
  ])('counts %s and %s together', async (firstAddress, secondAddress) => {
    await exhaustAuthLimit(firstAddress);

    expectError(await requestRegistrationFrom(secondAddress), 429, 'rate_limited');
  });

  it.each([
    ['192.0.2.3', '192.0.2.4'],
    ['2001:db8:0:2::1', '2001:db8:0:3::1'],
  ])('counts %s and %s separately', async (firstAddress, secondAddress) => {
    await exhaustAuthLimit(firstAddress);

    expect(await requestRegistrationFrom(secondAddress)).toHaveProperty('status', 201);
  });

  it('does not apply to sign-out', async () => {
    const user = await createVerifiedUser();
    await exhaustAuthLimit('192.0.2.5');

    const response = await requestAs(user).post('/auth/logout').set('X-Forwarded-For', '192.0.2.5');

    expect(response.status).toBe(204);
  });

  it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const server = await startSecondInstance({ environment: LIMIT_ENVIRONMENT });

    const statusCounts = await countParallelStatuses(LIMIT + 1, (index) =>
      requestAnonymously(server).post('/auth/login').set('X-Forwarded-For', `198.51.100.${index}`),
    );

    expect(statusCounts[429]).toBe(1);
  });

  it('stores no IP address in plain text', async () => {
    await requestRegistrationFrom('192.0.2.6').expect(201);

    expect(await listTablesContaining('192.0.2.6')).toEqual([]);
  });
});
