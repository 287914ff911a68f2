import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback SMTP server with `handlers` until the test ends, and returns its URL. */
export async function startSmtpServer(handlers) {
  const options = { disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true };
  const { server } = new SMTPServer({ ...options, ...handlers });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => once(server.close(), 'close'));
  return `smtp://127.0.0.1:${server.address().port}`;
}
