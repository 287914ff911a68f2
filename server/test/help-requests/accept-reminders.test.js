import { beforeEach, expect, it } from 'vitest';
import { sendDueAcceptReminders } from '../../src/modules/help-requests/accept-reminders.service.js';
import { HOUR_MS, listRecipientIds } from '../support/help-requests.js';
import { listNotifications } from '../support/notifications.js';
import {
  createAnsweredQuery,
  createQuery,
  createReply,
  requestAcceptance,
} from '../support/queries.js';
import { hideTarget, removeTarget } from '../support/reports.js';
import { setUpTestServer, startSecondInstance, testServer } from '../support/server.js';
import { blockUser, createVerifiedUser, deleteAccount } from '../support/users.js';

setUpTestServer();

let author;
let query;
let reply;

beforeEach(async () => {
  author = await createVerifiedUser();
  ({ query, reply } = await createAnsweredQuery(author));
});

function sendRemindersAfter(hourCount, { pool } = testServer) {
  return sendDueAcceptReminders(pool, new Date(Date.parse(reply.createdAt) + hourCount * HOUR_MS));
}

function listRemindedIds() {
  return listRecipientIds(query, 'accept_reminder');
}

it('reminds the author 72 hours after the first of two replies', async () => {
  await createReply({ query });

  await sendRemindersAfter(72);

  expect((await listNotifications(author)).items[0]).toMatchObject({
    kind: 'accept_reminder',
    text: 'Did a reply answer your query?',
    target: { type: 'query', id: query.id },
  });
});

it('sends nothing before 72 hours', async () => {
  await sendRemindersAfter(71.99);

  expect(await listRemindedIds()).toEqual([]);
});

it('sends no second reminder after another reply', async () => {
  await sendRemindersAfter(72);
  await createReply({ query });

  await sendRemindersAfter(500);

  expect(await listRemindedIds()).toEqual([author.id]);
});

it('sends one reminder when two instances find it due', async () => {
  const instances = [testServer, await startSecondInstance()];

  await Promise.all(instances.map((instance) => sendRemindersAfter(72, instance)));

  expect(await listRemindedIds()).toEqual([author.id]);
});

it("sends nothing for the author's own reply", async () => {
  query = await createQuery({ author });
  await createReply({ query, author });

  await sendRemindersAfter(500);

  expect(await listRemindedIds()).toEqual([]);
});

it.each([
  ['the query is resolved', () => requestAcceptance({ author, reply }).expect(200)],
  ['the query is hidden', () => hideTarget({ targetType: 'query', targetId: query.id })],
  ['the only reply is removed', () => removeTarget({ targetType: 'reply', targetId: reply.id })],
  ['the adviser is blocked', () => blockUser(author, reply.authorId)],
  ["the author's account is deleted", () => deleteAccount(author)],
])('sends nothing when %s', async (_description, changeQuery) => {
  await changeQuery();

  await sendRemindersAfter(72);

  expect(await listRemindedIds()).toEqual([]);
});
