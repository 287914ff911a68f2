import { createTransport } from 'nodemailer';

// A connection to an unresponsive server occupies a job worker until one of these elapses.
const CONNECTION_TIMEOUT_MS = 4_000;
const SOCKET_TIMEOUT_MS = 8_000;

// nodemailer's default continues in plain text when the server does not offer STARTTLS.
function isTlsRequired(smtpUrl) {
  const { searchParams } = new URL(smtpUrl);
  return searchParams.get('requireTLS') !== 'false' && searchParams.get('ignoreTLS') !== 'true';
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
  connectionTimeoutMs = CONNECTION_TIMEOUT_MS,
}) {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: isTlsRequired(smtpUrl),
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
