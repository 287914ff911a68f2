import { beforeAll, beforeEach, expect, it } from 'vitest';
import { getResource } from '../support/lists.js';
import { createQuery, createReply } from '../support/queries.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

setUpTestServer();

let moderator;

beforeAll(async () => {
  moderator = await createModerator();
});

beforeEach(() => testServer.pool.query("UPDATE queries SET state = 'removed'"));

function getStatistics() {
  return getResource(moderator, '/moderation/statistics');
}

async function createQueryWithReplyDelay(replyDelay) {
  const query = await createQuery({ author: moderator });
  const reply = await createReply({ query });
  await testServer.pool.query(
    'UPDATE queries SET created_at = $1::timestamptz - $2::interval WHERE id = $3',
    [reply.createdAt, replyDelay, query.id],
  );
}

it('counts queries and answered queries, with the median wait for a reply', async () => {
  await createQuery();
  for (const replyDelay of ['10 minutes', '48 minutes', '29 days']) {
    await createQueryWithReplyDelay(replyDelay);
  }

  expect(await getStatistics()).toEqual({
    queryCount: 4,
    answeredQueryCount: 3,
    medianWaitSeconds: 48 * 60,
  });
});

it('omits a query that is over 30 days old', async () => {
  await createQueryWithReplyDelay('31 days');

  expect(await getStatistics()).toMatchObject({ queryCount: 0, medianWaitSeconds: null });
});

it("does not count the author's own reply", async () => {
  const query = await createQuery({ author: moderator });

  await createReply({ query, author: moderator });

  expect(await getStatistics()).toMatchObject({ queryCount: 1, answeredQueryCount: 0 });
});
