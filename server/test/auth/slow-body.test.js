import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { expect, it } from 'vitest';
import { demoteModerator } from '../../src/modules/moderation/roles.service.js';
import { buildHubItemPayload } from '../support/hub.js';
import { requestSuspension } from '../support/members.js';
import { waitUntil } from '../support/polling.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { signOut } from '../support/sessions.js';
import { createModerator, createVerifiedUser } from '../support/users.js';

const receivedRequests = [];

function recordRequest(request, _response, next) {
  receivedRequests.push(request);
  next();
}

setUpTestServer({ middleware: [recordRequest] });

/** Sends the first byte of `payload`. Returns a function that sends the rest and returns the status. */
async function startSlowPost(user, path, payload) {
  const body = JSON.stringify(payload);
  const request = createHttpRequest(`${testServer.url}${path}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
  });
  request.write(body.slice(0, 1));
  await waitUntil(() => receivedRequests.some((received) => received.user?.id === user.id));

  return async function completePost() {
    request.end(body.slice(1));
    const [response] = await once(request, 'response');
    return response.resume().statusCode;
  };
}

it.each([
  [201, 'is unchanged', () => {}],
  [403, 'is suspended', (user) => requestSuspension({ user })],
  [401, 'signs out', signOut],
])(
  'returns %i when the user %s while the body arrives',
  async (expectedStatus, _description, changeUser) => {
    const user = await createVerifiedUser();
    const completePost = await startSlowPost(user, '/hub', buildHubItemPayload());

    await changeUser(user);

    expect(await completePost()).toBe(expectedStatus);
  },
);

it('returns 403 when a moderator is demoted while the body arrives', async () => {
  const moderator = await createModerator();
  const completePost = await startSlowPost(moderator, '/categories', { name: 'Renal' });

  await demoteModerator(testServer.pool, moderator.id);

  expect(await completePost()).toBe(403);
});
