import { beforeAll, beforeEach, expect, it } from 'vitest';
import { sendDueHelpRequests } from '../../src/modules/help-requests/help-requests.service.js';
import { createSubscribers, HOUR_MS, listRecipientIds } from '../support/help-requests.js';
import { runJob } from '../support/jobs.js';
import { getResource } from '../support/lists.js';
import { suspendUser } from '../support/members.js';
import { listPostChanges } from '../support/posts.js';
import {
  createCategory,
  createQuery,
  createReply,
  requestAcceptance,
  requestQuery,
} from '../support/queries.js';
import { hideTarget, removeTarget } from '../support/reports.js';
import { requestAs, setUpTestServer, startSecondInstance, testServer } from '../support/server.js';
import { createVerifiedUser, deleteAccount } from '../support/users.js';

// In the past, so that every round is due by the system clock of the scheduled job.
const PAST_TIME = new Date('2020-01-01');

// In the future, so that the scheduled job runs no round during a test.
let postedAt = new Date('2100-01-01');
let currentTime;
let categoryId;
let author;
let query;

setUpTestServer({ getCurrentTime: () => currentTime });

beforeAll(async () => {
  categoryId = (await createCategory()).id;
  await createSubscribers(81, categoryId);
});

beforeEach(async () => {
  postedAt = addHours(1_000);
  currentTime = postedAt;
  // Runs the previous test's pending rounds.
  await sendDueHelpRequests(testServer.pool, addHours(-100));
  author = await createVerifiedUser();
  query = await createQuery({ author, categoryId });
});

function addHours(hourCount) {
  return new Date(postedAt.getTime() + hourCount * HOUR_MS);
}

async function countRequestsAfter(hourCount) {
  await sendDueHelpRequests(testServer.pool, addHours(hourCount));
  return (await listRecipientIds(query)).length;
}

it.each([
  [0, 10],
  [1.99, 10],
  [2, 30],
  [23.99, 30],
  [24, 80],
  [500, 80],
])('after %d hours without a reply, has asked %d members', async (hourCount, expectedCount) => {
  expect(await countRequestsAfter(hourCount)).toBe(expectedCount);
});

it('asks no member twice about one query', async () => {
  await countRequestsAfter(2);
  await countRequestsAfter(24);

  expect(new Set(await listRecipientIds(query)).size).toBe(80);
});

it('sends no request for a repeated POST /queries', async () => {
  const response = await requestQuery({ author, categoryId, id: query.id });

  expect(response.status).toBe(200);
  expect(await countRequestsAfter(0)).toBe(10);
});

it('runs a round once when two instances find it due', async () => {
  const instances = [testServer, await startSecondInstance()];

  await Promise.all(instances.map(({ pool }) => sendDueHelpRequests(pool, addHours(2))));

  expect(await listRecipientIds(query)).toHaveLength(30);
});

it.each([
  ['is answered', () => createReply({ query })],
  ['is resolved', async () => requestAcceptance({ author, reply: await createReply({ query }) })],
  ['is deleted', () => requestAs(author).delete(`/queries/${query.id}`).expect(204)],
  ['is hidden', () => hideTarget({ targetType: 'query', targetId: query.id })],
  ['is removed', () => removeTarget({ targetType: 'query', targetId: query.id })],
  ['has a suspended author', () => suspendUser(author)],
  ['has a deleted author', () => deleteAccount(author)],
])('stops when the query %s', async (_description, changeQuery) => {
  await changeQuery();

  expect(await countRequestsAfter(24)).toBe(10);
});

it('continues when only the author has replied', async () => {
  await createReply({ query, author });

  expect(await countRequestsAfter(2)).toBe(30);
});

it('continues when the only reply was removed', async () => {
  const reply = await createReply({ query });
  await removeTarget({ targetType: 'reply', targetId: reply.id });

  expect(await countRequestsAfter(2)).toBe(30);
});

it('returns askedCount to the author only', async () => {
  const otherView = await getResource(await createVerifiedUser(), `/queries/${query.id}`);

  expect([query.askedCount, otherView.askedCount]).toEqual([10, null]);
});

it('reports the askedCount of a later round as a post change', async () => {
  await countRequestsAfter(2);

  const items = await listPostChanges(author, [
    { targetType: 'query', targetId: query.id, revision: query.revision },
  ]);

  expect(items).toMatchObject([{ target: { askedCount: 30 } }]);
});

it('runs the due rounds in the send_help_requests job', async () => {
  currentTime = PAST_TIME;
  const otherCategory = await createCategory();
  await createSubscribers(11, otherCategory.id);
  const pastQuery = await createQuery({ categoryId: otherCategory.id });

  await runJob('send_help_requests');

  expect(await listRecipientIds(pastQuery)).toHaveLength(11);
});
