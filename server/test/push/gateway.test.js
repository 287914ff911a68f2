import { describe, expect, it } from 'vitest';
import { createGorushSender } from '../../src/adapters/gorush-sender.js';
import { createUserWithDevice } from '../support/devices.js';
import { waitForEmptyJobQueue } from '../support/jobs.js';
import { createFailureResponder, setUpPushGateway } from '../support/push-gateway.js';
import { createAnsweredQuery } from '../support/queries.js';
import { setUpTestServer } from '../support/server.js';

const gateway = await setUpPushGateway();

setUpTestServer({
  pushSender: createGorushSender({ pushGatewayUrl: gateway.url, pushIosTopic: 'org.example.app' }),
});

/** Returns the data that the push should carry. */
async function pushReplyTo(user) {
  const { query } = await createAnsweredQuery(user);
  await waitForEmptyJobQueue();
  return { notificationId: expect.any(String), targetType: 'query', targetId: query.id };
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
    });
    expect({ ...data, body: JSON.parse(data.body) }).toEqual({
      title: 'Conferwell',
      message: 'A member replied to your query',
      channelId: 'default',
      body: expectedData,
    });
  });

  it.each([
    ['status 503', (response) => response.sendStatus(503)],
    ['a closed connection', (response) => response.destroy()],
    ['a failed delivery', createFailureResponder('ServiceUnavailable')],
  ])('receives the push again after %s', async (_description, responder) => {
    const user = await createUserWithDevice();
    gateway.responders.push(responder);

    await pushReplyTo(user);

    expect(gateway.notifications).toHaveLength(2);
    expect(gateway.notifications[1]).toEqual(gateway.notifications[0]);
  });

  it.each(['BadDeviceToken', 'Unregistered', 'Requested entity was not found.'])(
    'receives nothing more for a device token after reporting "%s"',
    async (error) => {
      const user = await createUserWithDevice();
      gateway.responders.push(createFailureResponder(error));
      await pushReplyTo(user);

      await pushReplyTo(user);

      expect(gateway.notifications).toHaveLength(1);
    },
  );
});

describe('PUSH_GATEWAY_URL', () => {
  const push = { token: 'device-token', platform: 'ios', data: {} };

  it.each(['', '/', '/api/push'])('reaches /api/push when its path is "%s"', async (path) => {
    await createGorushSender({ pushGatewayUrl: gateway.url + path }).sendPush(push);

    expect(gateway.notifications).toHaveLength(1);
  });

  it('has its credentials sent as Basic authentication', async () => {
    const pushGatewayUrl = gateway.url.replace('//', '//operator:pass%40word@');

    await createGorushSender({ pushGatewayUrl }).sendPush(push);

    expect(gateway.lastAuthorization).toBe(`Basic ${btoa('operator:pass@word')}`);
  });
});
