import { createTransport } from 'nodemailer';

// An unresponsive server must fail before the app's 10-second request timeout.
const CONNECTION_TIMEOUT_MS = 4_000;
const SOCKET_TIMEOUT_MS = 8_000;

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
  connectionTimeoutMs = CONNECTION_TIMEOUT_MS,
}) {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: connectionTimeoutMs,
    connectionTimeout: connectionTimeoutMs,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      // nodemailer would parse a string as a list of addresses.
      await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
    },
  };
}
