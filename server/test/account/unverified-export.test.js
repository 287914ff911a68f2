import { expect, it } from 'vitest';
import { getResource } from '../support/lists.js';
import { setUpTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpTestServer();

it.each(['pending', 'rejected', 'suspended'])(
  'exports the account of a %s user',
  async (status) => {
    const user = await createUser({ status });

    expect(await getResource(user, '/me/export')).toMatchObject({ user: { id: user.id, status } });
  },
);
