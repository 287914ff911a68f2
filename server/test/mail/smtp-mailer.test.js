import { text as readText } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer.js';
import { startSmtpServer } from '../support/smtp-server.js';

const MESSAGE = { to: "sian.o'neill@example.org", subject: 'Your code', text: 'Enter 123456.' };

async function createMailer(handlers, options) {
  const smtpUrl = await startSmtpServer(handlers);
  return createSmtpMailer({ smtpUrl, mailFrom: 'Conferwell <accounts@example.org>', ...options });
}

describe('createSmtpMailer', () => {
  it('delivers a message from MAIL_FROM to the recipient', async () => {
    const deliveries = [];
    const mailer = await createMailer({
      async onData(stream, { envelope }, callback) {
        deliveries.push({ ...envelope, content: await readText(stream) });
        callback();
      },
    });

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
    const mailer = await createMailer({
      onRcptTo: (_address, _session, callback) => callback(new Error('Unknown mailbox')),
    });

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'EENVELOPE' });
  });

  it('rejects when the server never sends its greeting', async () => {
    const mailer = await createMailer({ onConnect() {} }, { connectionTimeoutMs: 50 });

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
