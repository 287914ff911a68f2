import { expect, it } from 'vitest';
import { loadSampleData } from '../../dev/sample-data/loader.js';
import { startServerProcess } from '../support/processes.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

it('leaves a database that has its own users fit for production', async () => {
  const user = await createVerifiedUser();

  await loadSampleData(testServer.pool);

  const server = await startServerProcess('start', { environment: { NODE_ENV: 'production' } });
  const response = await requestAs(user, server).get('/queries');
  expect(response.body.items).toEqual([]);
});
