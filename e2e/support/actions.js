import { SAMPLE_EMAILS, SAMPLE_PASSWORD } from '../../server/dev/sample-data/logins';

export function getControl(page, name) {
  const options = { name, exact: true };
  return page
    .getByRole('button', options)
    .or(page.getByRole('radio', options))
    .or(page.getByRole('checkbox', options))
    .or(page.getByRole('switch', options))
    .or(page.getByRole('tab', options))
    .first();
}

/** Presses each named control in turn. */
export async function pressControls(page, ...names) {
  for (const name of names) {
    await getControl(page, name).click();
  }
}

export async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    const options = { name, exact: true };
    await page.getByRole('textbox', options).or(page.getByRole('searchbox', options)).fill(text);
  }
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function submitSignIn(page, { email, password }) {
  await fillFields(page, { Email: email, Password: password });
  await pressControls(page, 'Sign in');
}

/** `login` is a key of SAMPLE_EMAILS. */
export async function signInAs(page, login) {
  await submitSignIn(page, { email: SAMPLE_EMAILS[login], password: SAMPLE_PASSWORD });
  await page.getByRole('button', { name: 'Sign in' }).waitFor({ state: 'detached' });
}
