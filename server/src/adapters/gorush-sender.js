import { urlToHttpOptions } from 'node:url';

const REQUEST_TIMEOUT_MS = 10_000;
const PLATFORM_CODES = { ios: 1, android: 2 };
// gorush passes on APNs' reason and FCM's error message as text.
const UNREGISTERED_TOKEN_PATTERN =
  /ExpiredToken|Unregistered|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;
// APNs also returns these for a valid token when ios.production or PUSH_IOS_TOPIC is wrong.
const MISMATCHED_TOKEN_PATTERN = /BadDeviceToken|DeviceTokenNotForTopic/i;

/** Logs omit an error's message, so `code` repeats the cause. */
function createGatewayError(code, message) {
  return Object.assign(new Error(message), { code });
}

// expo-notifications reads a push's data from `body`, and builds the Android notification itself.
function buildPlatformFields(push, iosTopic) {
  const { platform, title, message, collapseId, channelId, isSilent, data } = push;
  if (platform === 'ios') {
    const sound = isSilent ? undefined : 'default';
    return {
      topic: iosTopic,
      title,
      message,
      sound,
      collapse_id: collapseId,
      data: { body: data },
    };
  }
  return {
    // Before 1.21.3, gorush ignores the top-level priority of a data message.
    android: { priority: 'high' },
    // FCM's collapse_key is unused, because FCM keeps only four keys for an offline phone.
    data: { title, message, channelId, tag: collapseId, body: JSON.stringify(data) },
  };
}

// gorush returns 200 even when delivery fails. Its error text can quote the device token.
function getPushStatus(logs, pushId) {
  const failure = logs?.find((log) => log.type === 'failed-push' && log.notif_id === pushId);
  if (!failure) {
    return 'sent';
  }
  if (UNREGISTERED_TOKEN_PATTERN.test(failure.error)) {
    return 'token_unregistered';
  }
  return MISMATCHED_TOKEN_PATTERN.test(failure.error) ? 'token_mismatched' : 'failed';
}

/** fetch rejects a URL with credentials, so they move to an Authorization header. */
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

export function createGorushSender({ pushGatewayUrl, pushIosTopic }) {
  const { url, headers } = buildEndpoint(pushGatewayUrl);

  async function postNotifications(notifications) {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ notifications }),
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

  /**
   * Sends up to 100 pushes of one platform. Throws when the gateway accepts none of them.
   *
   * @returns {Promise<('sent' | 'failed' | 'token_unregistered' | 'token_mismatched')[]>}
   */
  async function sendPushes(pushes) {
    const notifications = pushes.map((push, index) => ({
      // gorush masks tokens in its logs, so notif_id distinguishes the devices of one user.
      notif_id: `${push.data.notificationId}:${index}`,
      tokens: [push.token],
      platform: PLATFORM_CODES[push.platform],
      priority: 'high',
      ...buildPlatformFields(push, pushIosTopic),
    }));
    const { counts, logs } = await postNotifications(notifications);

    // gorush discards the pushes of a disabled platform without a log entry.
    if (counts === 0) {
      const [{ platform }] = pushes;
      throw createGatewayError(
        `PUSH_GATEWAY_${platform.toUpperCase()}_DISABLED`,
        `PUSH_GATEWAY_URL returned counts 0; set ${platform}.enabled in gorush`,
      );
    }
    return notifications.map((notification) => getPushStatus(logs, notification.notif_id));
  }

  return { sendPushes };
}
