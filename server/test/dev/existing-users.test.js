import { expect, it } from 'vitest';
import { loadSampleData } from '../../dev/sample-data/loader.js';
import { requestAs, setUpTestServer, startSecondInstance, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

it('loads no sample data or marker into a database that has a user', async () => {
  const user = await createVerifiedUser();

  await loadSampleData(testServer.pool);

  const server = await startSecondInstance({ environment: { NODE_ENV: 'production' } });
  const response = await requestAs(user, server).get('/queries');
  expect(response.body.items).toEqual([]);
});
