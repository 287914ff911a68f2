import { describe, expect, it } from 'vitest';

import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

describe('GET /conditions', () => {
  it('returns the conditions that match q', async () => {
    const user = await createVerifiedUser();

    const response = await requestAs(user).get('/conditions').query({ q: 'atrial fib' });

    expect(response.status).toBe(200);
    expect(response.body.items[0]).toEqual({ code: 'I48', title: 'Atrial fibrillation' });
  });

  it.each(['/conditions', '/conditions?q='])('returns no items for %s', async (path) => {
    const user = await createVerifiedUser();

    const response = await requestAs(user).get(path);

    expect(response.body).toEqual({ items: [] });
  });
});
