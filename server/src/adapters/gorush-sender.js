import { urlToHttpOptions } from 'node:url';

const REQUEST_TIMEOUT_MS = 10_000;
const PLATFORM_CODES = { ios: 1, android: 2 };
const ANDROID_CHANNEL_ID = 'default';
// gorush passes on APNs' reason and FCM's error message as text.
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

/** Logs omit an error's message, so `code` repeats the cause. */
function createGatewayError(code, message) {
  return Object.assign(new Error(message), { code });
}

// expo-notifications reads a push's data from `body`, and builds the Android notification itself.
function buildPlatformFields({ platform, title, message, data }, iosTopic) {
  if (platform === 'ios') {
    return { topic: iosTopic, title, message, sound: 'default', data: { body: data } };
  }
  return { data: { title, message, channelId: ANDROID_CHANNEL_ID, body: JSON.stringify(data) } };
}

/** fetch refuses a URL with credentials, so they move to an Authorization header. */
function buildEndpoint(pushGatewayUrl) {
  const url = new URL(pushGatewayUrl);
  const { auth } = urlToHttpOptions(url);
  const headers = { 'Content-Type': 'application/json' };
  if (auth) {
    headers.Authorization = `Basic ${Buffer.from(auth).toString('base64')}`;
  }
  const path = url.pathname.replace(/(\/api\/push)?\/?$/, '/api/push');
  return { url: `${url.origin}${path}${url.search}`, headers };
}

/** Returns a push sender whose `sendPush` throws when the push should be retried. */
export function createGorushSender({ pushGatewayUrl, pushIosTopic }) {
  const { url, headers } = buildEndpoint(pushGatewayUrl);

  async function postNotification(notification) {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ notifications: [notification] }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw createGatewayError(
        `PUSH_GATEWAY_STATUS_${response.status}`,
        `PUSH_GATEWAY_URL returned status ${response.status}`,
      );
    }
    return response.json();
  }

  async function sendPush(push) {
    const { logs } = await postNotification({
      notif_id: push.data.notificationId,
      tokens: [push.token],
      platform: PLATFORM_CODES[push.platform],
      priority: 'high',
      ...buildPlatformFields(push, pushIosTopic),
    });

    // gorush answers 200 even when delivery fails. Its error text can quote the device token.
    const failure = logs?.find(({ type }) => type === 'failed-push');
    if (failure && !INVALID_TOKEN_PATTERN.test(failure.error)) {
      throw createGatewayError(
        'PUSH_DELIVERY_FAILED',
        `the gateway could not deliver notificationId ${push.data.notificationId}`,
      );
    }
    return { isTokenInvalid: Boolean(failure) };
  }

  return { sendPush };
}
