import { launchApp, launchAppAs } from './device';
import { buildRegistration, PASSWORD } from './factories';
import { DISCLAIMER_CHECKBOX, fillNewQuery, fillRegistrationForm, openSecurity } from './flows';
import { pressButton, pressButtons, toggleCheckbox, typeText, waitUntil } from './screen';
import { waitUntilStored } from './storage';
import { readOneTimeCode } from './workerServer';

export const NEW_PASSWORD = 'meadow biscuit compass';
export const DRAFT_TITLE = 'Unsent question about lithium';

export async function writeQueryDraft() {
  await fillNewQuery({ title: DRAFT_TITLE });
  await pressButton('Close');
  await waitUntilStored(DRAFT_TITLE);
}

/** Types the latest code that was mailed to `email`, once it differs from `previousCode`. */
export async function typeMailedCode({ email, subject, previousCode }) {
  const code = await waitUntil(() => {
    const latestCode = readOneTimeCode({ email, subject });
    expect(latestCode).not.toBe(previousCode);
    return latestCode;
  });
  await typeText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  return code;
}

export async function launchAndFillRegistration(registration = buildRegistration()) {
  await launchApp();
  await fillRegistrationForm(registration);
  await toggleCheckbox(DISCLAIMER_CHECKBOX);
}

export async function launchAndFillPasswordChange(member) {
  await launchAppAs(member);
  await openSecurity();
  await pressButton('Change password');
  await typeText('Current password', PASSWORD);
  await typeText('New password', NEW_PASSWORD);
}

/** Returns the typed code. */
export async function launchAndFillPasswordReset({ email }) {
  await launchApp();
  await typeText('Email', email);
  await pressButtons('Forgot password?', 'Email me a code');
  await typeText('New password', NEW_PASSWORD);
  return typeMailedCode({ email, subject: 'Reset' });
}
