import { describe, expect, it } from 'vitest';
import { requestSignIn, WRONG_PASSWORD } from '../support/auth.js';
import { countParallelStatuses, countStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { createRows } from '../support/lists.js';
import { setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

const LIMIT = 2;

setUpTestServer({ environment: { AUTH_RATE_LIMIT_PER_MINUTE: String(LIMIT), TRUST_PROXY: '1' } });

function requestSignInFrom(ipAddress, user, password) {
  return requestSignIn(user, password).set('X-Forwarded-For', ipAddress);
}

describe('sign-ins from one address', () => {
  it('are not limited when different users succeed in parallel', async () => {
    const users = await createRows(LIMIT + 3, createVerifiedUser);

    const requests = users.map((user) => requestSignInFrom('192.0.2.1', user));

    expect(await countStatuses(requests)).toEqual({ 200: LIMIT + 3 });
  });

  it('get 429 after AUTH_RATE_LIMIT_PER_MINUTE failures, even with a correct password', async () => {
    await countParallelStatuses(LIMIT, (index) =>
      requestSignInFrom('192.0.2.2', { email: `${index}@example.org` }, WRONG_PASSWORD).expect(401),
    );

    const response = await requestSignInFrom('192.0.2.2', await createVerifiedUser());

    expectError(response, 429, 'rate_limited');
  });

  it('are limited for one user who succeeds repeatedly', async () => {
    const user = await createVerifiedUser();

    const statusCounts = await countParallelStatuses(LIMIT + 1, () =>
      requestSignInFrom('192.0.2.3', user),
    );

    expect(statusCounts).toEqual({ 200: LIMIT, 429: 1 });
  });
});
