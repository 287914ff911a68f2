import * as Sentry from '@sentry/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { apiClient, configureApiClient } from '../api/http/client';
import { setSession } from '../store/sessionStore';
import { createCrashReporter } from './crashReporter';

// The SDK starts intervals on import and in init(), and close() does not clear them. Real ones would
// keep the Jest worker from exiting.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const PRIVATE_TEXTS = {
  queryText: 'warfarin-query-text',
  replyText: 'doxycycline-reply-text',
  searchText: 'clarith-search-text',
  token: 'session-bearer-token',
};

async function sendFailingPost({ queryText, replyText, searchText, token }) {
  const server = createServer((_request, response) => response.writeHead(500).end());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  configureApiClient({ apiUrl: `http://127.0.0.1:${server.address().port}` });
  setSession({ token, user: { id: 'user-id' } });

  return apiClient
    .post('/queries', { title: queryText, body: replyText }, { params: { q: searchText } })
    .finally(() => server.close());
}

// Without its native module, the SDK sends events with fetch.
beforeAll(() => {
  globalThis.fetch = jest.fn(async () => new Response());
});

afterEach(() => Sentry.close());

test('without a DSN, Sentry is not started', () => {
  createCrashReporter(undefined).captureError(new Error('render failed'));

  expect(Sentry.getClient()).toBeUndefined();
});

test('the native event sources, which bypass beforeSend, are off', () => {
  createCrashReporter('https://public@sentry.invalid/1');

  expect(Sentry.getClient().getOptions()).toMatchObject({
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
});

test('an event from a failed post has no query text, reply text, search text or token', async () => {
  const crashReporter = createCrashReporter('https://public@sentry.invalid/1');
  const { queryText, replyText, searchText, token } = PRIVATE_TEXTS;
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: `/databank?q=${searchText}` } });
  Sentry.setExtra('socketUrl', `/ws?token=${token}`);
  const requestError = await sendFailingPost(PRIVATE_TEXTS).catch((error) => error);

  crashReporter.captureError(requestError);
  crashReporter.captureError(new TypeError(`cannot render "${queryText}" with "${replyText}"`));
  await Sentry.flush();

  const sentText = JSON.stringify(fetch.mock.calls);
  expect(sentText).toContain('RequestError');
  expect(sentText).toContain('TypeError');
  expect(Object.values(PRIVATE_TEXTS).filter((text) => sentText.includes(text))).toEqual([]);
});
