import { beforeAll, beforeEach, expect, it } from 'vitest';
import { registerDevice } from '../support/devices.js';
import { createSubscriber, requestCategorySubscriptions } from '../support/help-requests.js';
import { listNotifications } from '../support/notifications.js';
import { setUpPushServer } from '../support/push.js';
import { createCategory, createQuery } from '../support/queries.js';
import { hideTarget } from '../support/reports.js';
import { requestAs } from '../support/server.js';

const { listSentPushes } = setUpPushServer();

let category;
let subscriber;

beforeAll(async () => {
  category = await createCategory({ name: 'Renal' });
});

beforeEach(async () => {
  await listSentPushes();
  subscriber = await createSubscriber(category.id);
  await registerDevice(subscriber);
  return () => requestCategorySubscriptions(subscriber, []).expect(200);
});

it('names the category in the notification, which opens the query', async () => {
  const { id, title } = await createQuery();

  expect((await listNotifications(subscriber)).items).toMatchObject([
    {
      kind: 'help_request',
      text: 'Can you help with this Renal query?',
      target: { type: 'query', id, title },
    },
  ]);
});

it('omits the title once the query is hidden', async () => {
  const query = await createQuery();

  await hideTarget({ targetType: 'query', targetId: query.id });

  expect(JSON.stringify(await listNotifications(subscriber))).not.toContain(query.title);
});

it('sends a silent push without the title or the category', async () => {
  const query = await createQuery();

  expect(await listSentPushes()).toMatchObject([
    {
      message: 'Can you help a colleague with a query?',
      isSilent: true,
      channelId: 'help-requests',
      data: { targetType: 'query', targetId: query.id },
    },
  ]);
});

it.each([
  [{ helpRequests: false }, 0],
  [{ replies: false, accepted: false }, 1],
])('with pushEnabled %j, notifies with %d pushes', async (pushEnabled, expectedCount) => {
  await requestAs(subscriber).patch('/me').send({ pushEnabled }).expect(200);

  await createQuery();

  expect(await listSentPushes()).toHaveLength(expectedCount);
  expect((await listNotifications(subscriber)).unreadCount).toBe(1);
});
