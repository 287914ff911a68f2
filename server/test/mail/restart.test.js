import { text as readText } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { requestResetCode, submitResetCode } from '../support/auth.js';
import { fakeMailer, waitForCode } from '../support/mail.js';
import { waitUntil } from '../support/polling.js';
import { startServerProcess, waitForClosedConnections } from '../support/processes.js';
import { setUpTestServer, startSecondInstance, testServer } from '../support/server.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { createUser } from '../support/users.js';

setUpTestServer();

it('delivers a code after the instance that was sending it is killed', async () => {
  const user = await createUser({ emailConfirmed: true });
  // testServer would otherwise compete for the job.
  await testServer.stopServer();
  let unacknowledgedMessage;
  const smtpUrl = await startSmtpServer({
    async onData(stream) {
      unacknowledgedMessage = await readText(stream);
    },
  });
  const firstServer = await startServerProcess('start', {
    environment: { SMTP_URL: smtpUrl, MAIL_FROM: 'accounts@example.org' },
  });
  await requestResetCode(user, firstServer).expect(202);
  await waitUntil(() => unacknowledgedMessage);
  await firstServer.killProcess();
  await waitForClosedConnections();

  const secondServer = await startSecondInstance({ mailer: fakeMailer });

  const response = await submitResetCode(user, await waitForCode(user), undefined, secondServer);
  expect(response.status).toBe(204);
});
