import { expect } from '@playwright/test';
import { createMember, PASSWORD, suspendUser } from '../../test/support/factories';
import { readOneTimeCode, sendRequest } from '../../test/support/workerServer';
import { getControl, pressControls, waitForText } from '../support/actions';

export const NEW_PASSWORD = 'meadow biscuit compass';
export const OTHER_PASSWORD = 'orchard ribbon tunnel';
export const CODE_REQUESTED_TEXT = 'Code requested. Use the one in the newest email.';
export const CODE_FAILURE_TITLE = 'Your code may not have been sent';
export const INVALID_CODE_TEXT = 'That code is wrong or has expired';

export async function createMemberData() {
  return { user: await createMember() };
}

/** Returns another device's session. Rejects when `password` is incorrect. */
export function createSession({ email }, password = PASSWORD) {
  return sendRequest(null, 'POST /auth/login', { email, password });
}

/** `mail` is `{ email, subject }`. */
export async function waitForOneTimeCode(mail) {
  await expect(() => readOneTimeCode(mail)).toPass();
  return readOneTimeCode(mail);
}

export function openSecurity(page, ...controlNames) {
  return pressControls(page, 'Profile', 'Security and privacy', ...controlNames);
}

export function pressBack(page) {
  return pressControls(page, 'Back');
}

export function expectSignedIn(page) {
  return expect(page.getByRole('tab', { name: 'Queries' })).toBeVisible();
}

export function expectSignedOut(page) {
  return expect(getControl(page, 'Sign in')).toBeVisible();
}

export const PASSWORD_CHANGE_CONFLICT = {
  name: 'another device changes the password',
  changeData: async ({ user }) =>
    sendRequest(await createSession(user), 'PUT /me/password', {
      currentPassword: PASSWORD,
      password: OTHER_PASSWORD,
    }),
  async expectOutcome(page, { user }) {
    await waitForText(page, 'Your session has ended');
    await expectSignedOut(page);
    await createSession(user, OTHER_PASSWORD);
  },
};

export const SUSPENSION_CONFLICT = {
  name: 'a moderator suspends the account',
  changeData: ({ user }) => suspendUser(user, 'Repeated advertising'),
  async expectOutcome(page) {
    await waitForText(page, 'Account suspended');
    await waitForText(page, 'Repeated advertising');
  },
};
