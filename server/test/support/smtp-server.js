import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback SMTPServer with `options` until the test ends, and returns its host and port. */
export async function listenForSmtp(options) {
  const smtpServer = new SMTPServer({ disableReverseLookup: true, ...options });
  // A client that rejects the certificate or is killed resets its connection, which emits 'error'.
  smtpServer.on('error', () => {});
  const { server } = smtpServer;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => once(server.close(), 'close'));
  return `127.0.0.1:${server.address().port}`;
}

/** Starts a server without TLS or authentication, and returns its SMTP_URL. */
export async function startSmtpServer(handlers) {
  const host = await listenForSmtp({ disabledCommands: ['AUTH', 'STARTTLS'], ...handlers });
  return `smtp://${host}?requireTLS=false`;
}
