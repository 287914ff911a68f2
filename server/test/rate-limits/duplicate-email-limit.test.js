import { describe, expect, it } from 'vitest';
import { requestEmailChange, requestRegistration } from '../support/auth.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { backdateRateLimits } from '../support/rate-limits.js';
import { setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

const LIMIT = 2;
const MINUTES_PER_DAY = 24 * 60;

setUpTestServer({ environment: { AUTH_RATE_LIMIT_PER_MINUTE: String(LIMIT), TRUST_PROXY: '1' } });

function requestRegistrationFrom(ipAddress, overrides) {
  return requestRegistration(overrides).set('X-Forwarded-For', ipAddress);
}

/** Sends LIMIT registrations of an existing email, then expires the per-minute counter. */
async function reachLimit(ipAddress) {
  const { email } = await createVerifiedUser();
  await countParallelStatuses(LIMIT, () =>
    requestRegistrationFrom(ipAddress, { email }).expect(409),
  );
  await backdateRateLimits({ minutes: 1 });
}

describe('after AUTH_RATE_LIMIT_PER_MINUTE duplicate_email responses to one address', () => {
  it('returns 429 for a registration of an existing email', async () => {
    const { email } = await createVerifiedUser();
    await reachLimit('192.0.2.1');

    const response = await requestRegistrationFrom('192.0.2.1', { email });

    expectError(response, 429, 'rate_limited');
  });

  it('returns the same 429 for a registration of an unused email', async () => {
    await reachLimit('192.0.2.2');

    const response = await requestRegistrationFrom('192.0.2.2');

    expectError(response, 429, 'rate_limited');
  });

  it('accepts a registration from another address', async () => {
    await reachLimit('192.0.2.3');

    const response = await requestRegistrationFrom('192.0.2.4');

    expect(response.status).toBe(201);
  });

  it('accepts a registration a day later', async () => {
    await reachLimit('192.0.2.5');
    await backdateRateLimits({ minutes: MINUTES_PER_DAY });

    const response = await requestRegistrationFrom('192.0.2.5');

    expect(response.status).toBe(201);
  });
});

it('limits the duplicate_email responses of parallel email changes', async () => {
  const user = await createVerifiedUser();
  const { email } = await createVerifiedUser();

  const statusCounts = await countParallelStatuses(LIMIT + 1, () =>
    requestEmailChange(user, { email }).set('X-Forwarded-For', '192.0.2.6'),
  );

  expect(statusCounts).toEqual({ 409: LIMIT, 429: 1 });
});
