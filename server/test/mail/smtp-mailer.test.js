import { once } from 'node:events';
import { createServer } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.js';

const MESSAGE = { to: "sian.o'neill@example.org", subject: 'Your code', text: 'Enter 123456.' };

/** Binds `tcpServer` to a free loopback port until the test ends, and returns a mailer for it. */
async function createMailerFor(tcpServer) {
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => once(tcpServer.close(), 'close'));
  return createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${tcpServer.address().port}`,
    mailFrom: 'Conferwell <accounts@example.org>',
  });
}

function createSmtpServer(handlers) {
  const options = { disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true };
  return new SMTPServer({ ...options, ...handlers }).server;
}

describe('createSmtpMailer', () => {
  it('delivers a message from MAIL_FROM to the recipient', async () => {
    const deliveries = [];
    const smtpServer = createSmtpServer({
      async onData(stream, { envelope }, callback) {
        deliveries.push({ ...envelope, content: await readText(stream) });
        callback();
      },
    });
    const mailer = await createMailerFor(smtpServer);

    await mailer.sendMail(MESSAGE);

    expect(deliveries).toMatchObject([
      {
        mailFrom: { address: 'accounts@example.org' },
        rcptTo: [{ address: MESSAGE.to }],
        content: expect.stringMatching(/Subject: Your code.*Enter 123456\./s),
      },
    ]);
  });

  it('rejects when the server refuses the recipient', async () => {
    const smtpServer = createSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('Unknown mailbox')),
    });
    const mailer = await createMailerFor(smtpServer);

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'EENVELOPE' });
  });

  it('rejects when the server resets the connection', async () => {
    const mailer = await createMailerFor(createServer((socket) => socket.resetAndDestroy()));

    await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('ECONNRESET');
  });
});
