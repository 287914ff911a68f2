import { expect, it } from 'vitest';
import {
  requestConfirmationCode,
  requestEmailChange,
  requestRegistration,
  requestSignIn,
  WRONG_PASSWORD,
} from '../support/auth.js';
import { registerDevice } from '../support/devices.js';
import { buildHubItemPayload } from '../support/hub.js';
import { createRows } from '../support/lists.js';
import { waitUntil } from '../support/polling.js';
import { startServerProcess } from '../support/processes.js';
import { createFailureResponder, setUpPushGateway } from '../support/push-gateway.js';
import { requestAcceptance, requestReply } from '../support/queries.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { openSocket } from '../support/sockets.js';
import { createVerifiedUser, TEST_PASSWORD } from '../support/users.js';

const CLINICAL_TEXT = 'The patient has had zebrinopathy for three weeks.';
const SEARCH_TEXT = 'quaggamycin';
const NHS_NUMBER = '4857773456';

const gateway = await setUpPushGateway();

setUpTestServer();

async function runContentFlow({ author, adviser, deviceToken }, server) {
  const agent = requestAs(author, server);
  await openSocket(author, server);
  const { body: query } = await agent
    .post('/queries')
    .send({ title: CLINICAL_TEXT, body: CLINICAL_TEXT, careSetting: 'primary' })
    .expect(201);
  const replyFields = { query, author: adviser, body: CLINICAL_TEXT };
  gateway.responders.push(createFailureResponder(`cannot reach ${deviceToken}`));
  const { body: reply } = await requestReply(replyFields, server).expect(201);
  await requestReply({ ...replyFields, body: NHS_NUMBER }, server).expect(422);
  await requestAcceptance({ author, reply }, server).expect(200);
  await agent.get('/databank').query({ q: SEARCH_TEXT }).expect(200);
  await agent.post('/databank/related').send({ searchText: SEARCH_TEXT }).expect(200);
  await waitUntil(() => server.output.stdout.includes('job failed'));
}

/** Each of these errors quotes the request in its message, detail or URL. */
async function runErrorFlow({ author }, server) {
  const agent = requestAs(author, server);
  await agent
    .post('/hub')
    .send(buildHubItemPayload({ summary: CLINICAL_TEXT }))
    .expect(500);
  await agent.post('/queries').type('json').send(`{"body": "${CLINICAL_TEXT}`).expect(400);
  await agent.get(`/${SEARCH_TEXT}`).expect(404);
  await agent.get('/ws').query({ token: author.token }).expect(404);
  await requestConfirmationCode(author, server).expect(202);
  await waitUntil(() => server.output.stdout.includes('mail delivery failed'));
  await requestEmailChange(author, { currentPassword: WRONG_PASSWORD }, server).expect(401);
}

it('logs no token, password, email, search text or clinical text in a full flow', async () => {
  const [author, adviser] = await createRows(2, createVerifiedUser);
  const deviceToken = await registerDevice(author);
  await testServer.pool.query('ALTER TABLE hub_items ADD CHECK (false)');
  // testServer would otherwise compete for the push job.
  await testServer.stopServer();
  const smtpUrl = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} is unknown`)),
  });
  const server = await startServerProcess('start', {
    environment: {
      LOG_LEVEL: 'trace',
      PUSH_GATEWAY_URL: gateway.url,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'accounts@example.org',
    },
  });

  const { body: registration } = await requestRegistration({}, server).expect(201);
  const { body: session } = await requestSignIn(author, TEST_PASSWORD, server).expect(200);
  await runContentFlow({ author, adviser, deviceToken }, server);
  await runErrorFlow({ author }, server);
  await server.killProcess('SIGTERM');

  const logText = server.output.stdout + server.output.stderr;
  const tokens = [registration, session, author, adviser].map(({ token }) => token);
  const secrets = [...tokens, deviceToken, TEST_PASSWORD, WRONG_PASSWORD, '@example.org'];
  const memberTexts = [SEARCH_TEXT, 'zebrinopathy', NHS_NUMBER];
  expect(logText).toContain('/queries/:id/accept');
  expect([...secrets, ...memberTexts].filter((text) => logText.includes(text))).toEqual([]);
});
