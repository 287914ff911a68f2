// A recipient address can be unconfirmed, so no template includes user-supplied text.
import { CODE_LIFETIME_MINUTES } from './one-time-codes.repository.js';

const CODE_TEMPLATES_BY_PURPOSE = {
  email_confirmation: {
    subject: 'Confirm your email address for Conferwell',
    instruction: 'Enter this code in Conferwell to confirm your email address:',
  },
  password_reset: {
    subject: 'Reset your Conferwell password',
    instruction: 'Enter this code in Conferwell to choose a new password:',
  },
};

export const EMAIL_CHANGE_MESSAGE = {
  subject: 'Your Conferwell email address has changed',
  text: [
    'The email address of your Conferwell account has been changed. This one no longer signs in.',
    "If you didn't change it, contact the team that runs Conferwell straight away. Their address is under Privacy and contact on the app's Sign in screen.",
  ].join('\n\n'),
};

export function buildCodeMessage({ purpose, oneTimeCode }) {
  const { subject, instruction } = CODE_TEMPLATES_BY_PURPOSE[purpose];
  const paragraphs = [
    instruction,
    oneTimeCode,
    `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    "If you didn't ask for it, you can ignore this email.",
  ];
  return { subject, text: paragraphs.join('\n\n') };
}
