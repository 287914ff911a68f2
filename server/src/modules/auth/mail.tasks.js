import { resetDeliveryLimits } from './code-limits.service.js';
import { buildCodeMessage, EMAIL_CHANGE_MESSAGE } from './mail-templates.js';
import { generateRequestedCode } from './one-time-codes.service.js';

/** Returns the mail job handlers, keyed by task identifier. */
export function createMailTasks({ pool, mailer, logger }) {
  async function sendMessage(recipient, message) {
    try {
      await mailer.sendMail({ to: recipient, ...message });
    } catch (error) {
      logger.error({ error, smtpStatus: error.responseCode }, 'mail delivery failed');
      // graphile-worker stores the thrown message, and an SMTP response can quote the mail.
      throw new Error('mailer.sendMail failed', { cause: error });
    }
  }

  return {
    async send_code_mail({ codeId }) {
      const code = await generateRequestedCode(pool, codeId);
      if (!code) {
        return;
      }
      try {
        await sendMessage(code.email, buildCodeMessage(code));
      } catch (error) {
        await resetDeliveryLimits(pool, code);
        throw error;
      }
    },

    async send_email_change_mail({ previousEmail }) {
      await sendMessage(previousEmail, EMAIL_CHANGE_MESSAGE);
    },
  };
}
