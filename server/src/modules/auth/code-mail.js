import { ApiError } from '../../common/errors.js';
import { CODE_LIFETIME_MINUTES } from './one-time-codes.repository.js';

// Anyone can have mail sent to an address that is not theirs, so it holds no text that a user wrote.
const TEMPLATES_BY_PURPOSE = {
  email_confirmation: {
    subject: 'Confirm your email address for Conferwell',
    instruction: 'Enter this code in Conferwell to confirm your email address:',
  },
  password_reset: {
    subject: 'Reset your Conferwell password',
    instruction: 'Enter this code in Conferwell to choose a new password:',
  },
};

export function assertMailConfigured(mailer) {
  if (!mailer) {
    throw new ApiError('mail_not_configured', 'SMTP_URL is not set, so no mail can be sent');
  }
}

/** Returns whether the mailer accepted the message. A failure is logged and never thrown. */
export async function sendCodeMail({ mailer, logger }, { email, purpose, oneTimeCode }) {
  const { subject, instruction } = TEMPLATES_BY_PURPOSE[purpose];
  const paragraphs = [
    instruction,
    oneTimeCode,
    `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    "If you didn't ask for it, you can ignore this email.",
  ];
  try {
    await mailer.sendMail({ to: email, subject, text: paragraphs.join('\n\n') });
    return true;
  } catch (error) {
    logger.error({ error, purpose }, 'mail delivery failed');
    return false;
  }
}
