import { text as readText } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer.js';
import { listenForSmtp, startSmtpServer } from '../support/smtp-server.js';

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

  it('rejects when RCPT TO fails', async () => {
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

describe('createSmtpMailer with credentials', () => {
  const PASSWORD = 'p@ss:word/1';
  // smtp-server's default certificate is self-signed.
  const SELF_SIGNED_PARAMS = 'tls.rejectUnauthorized=false';
  const WITHOUT_STARTTLS = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };

  async function createAuthenticatedMailer({
    protocol = 'smtp',
    password = PASSWORD,
    params = '',
    serverOptions,
  }) {
    const recordLogin = vi.fn();
    const host = await listenForSmtp({
      ...serverOptions,
      onAuth(credentials, { secure }, callback) {
        recordLogin({ isEncrypted: secure });
        callback(null, credentials.password === PASSWORD ? { user: credentials.username } : {});
      },
    });
    const smtpUrl = `${protocol}://mailer:${encodeURIComponent(password)}@${host}?${params}`;
    return { recordLogin, mailer: createSmtpMailer({ smtpUrl, mailFrom: 'accounts@example.org' }) };
  }

  it.each([
    ['STARTTLS', 'smtp', {}],
    ['implicit TLS', 'smtps', { secure: true }],
  ])('authenticates and delivers over %s', async (_description, protocol, serverOptions) => {
    const { mailer, recordLogin } = await createAuthenticatedMailer({
      protocol,
      serverOptions,
      params: SELF_SIGNED_PARAMS,
    });

    await mailer.sendMail(MESSAGE);

    expect(recordLogin).toHaveBeenCalledExactlyOnceWith({ isEncrypted: true });
  });

  it.each([
    ['does not offer STARTTLS', WITHOUT_STARTTLS],
    ['has an untrusted certificate', {}],
  ])('sends no password to a server that %s', async (_description, serverOptions) => {
    const { mailer, recordLogin } = await createAuthenticatedMailer({ serverOptions });

    await expect(mailer.sendMail(MESSAGE)).rejects.toThrow(/STARTTLS|certificate/);

    expect(recordLogin).not.toHaveBeenCalled();
  });

  it.each(['requireTLS=false', 'ignoreTLS=true'])('uses plain text with %s', async (params) => {
    const { mailer, recordLogin } = await createAuthenticatedMailer({
      params,
      serverOptions: WITHOUT_STARTTLS,
    });

    await mailer.sendMail(MESSAGE);

    expect(recordLogin).toHaveBeenCalledExactlyOnceWith({ isEncrypted: false });
  });

  it('rejects with EAUTH for a wrong password', async () => {
    const { mailer } = await createAuthenticatedMailer({
      password: 'incorrect',
      params: SELF_SIGNED_PARAMS,
    });

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
  });
});
