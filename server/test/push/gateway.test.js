import { describe, expect, it } from 'vitest';
import { createGorushSender } from '../../src/adapters/gorush-sender.js';
import { requestEntryUpdate } from '../support/databank.js';
import { createUserWithDevice, registerDevice } from '../support/devices.js';
import { waitForEmptyJobQueue } from '../support/jobs.js';
import { createRecordingLogger } from '../support/loggers.js';
import { createFailureResponder, setUpPushGateway } from '../support/push-gateway.js';
import { createAnsweredQuery, createResolvedQuery } from '../support/queries.js';
import { removeTarget } from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';

const gateway = await setUpPushGateway();

const { logger, logEntries } = createRecordingLogger('warn');

setUpTestServer({
  logger,
  pushSender: createGorushSender({ pushGatewayUrl: gateway.url, pushIosTopic: 'org.example.app' }),
});

/** Returns the data that the push should carry. */
async function pushReplyTo(user) {
  const { query, reply } = await createAnsweredQuery(user);
  await waitForEmptyJobQueue();
  return {
    notificationId: expect.any(String),
    userId: user.id,
    targetType: 'query',
    targetId: query.id,
    replyId: reply.id,
  };
}

function sendZeroCounts(response) {
  response.json({ counts: 0, logs: [], success: 'ok' });
}

describe('the push gateway', () => {
  it('receives an iOS push with the topic, and the data as an object', async () => {
    const user = await createUserWithDevice({ platform: 'ios' });

    const expectedData = await pushReplyTo(user);

    expect(gateway.notifications).toMatchObject([
      {
        tokens: [user.deviceToken],
        platform: 1,
        topic: 'org.example.app',
        title: 'Conferwell',
        message: 'A member replied to your query',
        sound: 'default',
        collapse_id: `reply:${expectedData.targetId}`,
        data: { body: expectedData },
      },
    ]);
  });

  it('receives an Android push as a data message, with the data as a JSON string', async () => {
    const user = await createUserWithDevice({ platform: 'android' });

    const expectedData = await pushReplyTo(user);

    const [{ data, ...envelope }] = gateway.notifications;
    expect(envelope).toEqual({
      notif_id: expect.any(String),
      tokens: [user.deviceToken],
      platform: 2,
      priority: 'high',
      android: { priority: 'high' },
    });
    expect({ ...data, body: JSON.parse(data.body) }).toEqual({
      title: 'Conferwell',
      message: 'A member replied to your query',
      channelId: 'default',
      tag: `reply:${expectedData.targetId}`,
      body: expectedData,
    });
  });

  it.each([
    ['status 503', (response) => response.sendStatus(503)],
    ['a closed connection', (response) => response.destroy()],
    ['counts 0', sendZeroCounts],
    ['a failed delivery', createFailureResponder('ServiceUnavailable')],
  ])('receives the push again after %s', async (_description, responder) => {
    const user = await createUserWithDevice();
    gateway.responders.push(responder);

    await pushReplyTo(user);

    expect(gateway.notifications).toHaveLength(2);
    expect(gateway.notifications[1]).toEqual(gateway.notifications[0]);
  });

  it.each(['Unregistered', 'Requested entity was not found.'])(
    'receives nothing more for a device token after reporting "%s"',
    async (error) => {
      const user = await createUserWithDevice();
      gateway.responders.push(createFailureResponder(error));
      await pushReplyTo(user);

      await pushReplyTo(user);

      expect(gateway.notifications).toHaveLength(1);
    },
  );

  it('receives the next push, and no retry, after reporting BadDeviceToken', async () => {
    const user = await createUserWithDevice();
    gateway.responders.push(createFailureResponder('BadDeviceToken'));
    const firstData = await pushReplyTo(user);

    const secondData = await pushReplyTo(user);

    expect(gateway.notifications.map(({ data }) => data.body)).toEqual([firstData, secondData]);
  });

  it('receives no retry of a restoration once the advice is removed', async () => {
    const { author, query, reply } = await createResolvedQuery();
    await requestEntryUpdate(query.id, { hidden: true });
    await registerDevice(author);
    const pendingResponse = new Promise((resolve) => gateway.responders.push(resolve));
    await requestEntryUpdate(query.id, { hidden: false });
    const restorationResponse = await pendingResponse;
    await removeTarget({ targetType: 'reply', targetId: reply.id });

    restorationResponse.sendStatus(503);
    await waitForEmptyJobQueue();

    expect(gateway.notifications.map(({ message }) => message)).toEqual([
      'Advice you accepted is back in the Data Bank',
      'Advice you accepted was removed by a moderator',
    ]);
  });
});

describe('the log', () => {
  it.each([
    ['Unregistered', 'token_unregistered'],
    ['BadDeviceToken', 'token_mismatched'],
    ['ServiceUnavailable', 'failed'],
  ])('records the error %s as %s', async (error, reason) => {
    const user = await createUserWithDevice();
    gateway.responders.push(createFailureResponder(error));

    await pushReplyTo(user);

    expect(logEntries).toContainEqual(expect.objectContaining({ reason, userId: user.id }));
  });

  it('names the disabled platform when counts is 0', async () => {
    gateway.responders.push(sendZeroCounts);

    await pushReplyTo(await createUserWithDevice({ platform: 'android' }));

    expect(logEntries.map(({ error }) => error?.code)).toContain('PUSH_GATEWAY_ANDROID_DISABLED');
  });
});

describe('a silent push', () => {
  const push = { token: 'device-token', isSilent: true, channelId: 'help-requests', data: {} };
  const { sendPushes } = createGorushSender({ pushGatewayUrl: gateway.url });

  it('has no sound on iOS', async () => {
    await sendPushes([{ ...push, platform: 'ios' }]);

    expect(gateway.notifications[0]).not.toHaveProperty('sound');
  });

  it('names its channel on Android', async () => {
    await sendPushes([{ ...push, platform: 'android' }]);

    expect(gateway.notifications[0].data.channelId).toBe('help-requests');
  });
});

describe('PUSH_GATEWAY_URL', () => {
  const push = { token: 'device-token', platform: 'ios', data: {} };

  it.each(['', '/', '/api/push'])('reaches /api/push when its path is "%s"', async (path) => {
    await createGorushSender({ pushGatewayUrl: gateway.url + path }).sendPushes([push]);

    expect(gateway.notifications).toHaveLength(1);
  });

  it('has its credentials sent as Basic authentication', async () => {
    const pushGatewayUrl = gateway.url.replace('//', '//operator:pass%40word@');

    await createGorushSender({ pushGatewayUrl }).sendPushes([push]);

    expect(gateway.lastAuthorization).toBe(`Basic ${btoa('operator:pass@word')}`);
  });
});
