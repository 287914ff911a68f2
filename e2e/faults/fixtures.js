import { test as baseTest, expect } from '@playwright/test';
import { deleteAllRows } from '../../test/support/database';
import { workerServer } from '../../test/support/workerServer';
import { interceptNetwork } from './network';

export const test = baseTest.extend({
  /** Starts with an empty database, and fails a test in which the app throws or reports a crash. */
  async page({ page }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // Chromium logs each failed request as an error without arguments.
      if (message.type() === 'error' && message.args().length > 0) {
        errors.push(message.text());
      }
    });
    await deleteAllRows();

    await runTest(page);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors).toEqual([]);
  },

  async network({ page }, runTest) {
    await runTest(await interceptNetwork(page, workerServer.apiUrl));
  },
});

/** Opens the preview with the saved session of `user`, or signed out when `user` is undefined. */
export async function launchApp(page, user) {
  await page.addInitScript(
    ({ apiUrl, token, ...savedUser }) => {
      // A relaunch keeps the storage that the app wrote.
      if (localStorage.getItem('preview-api-url')) {
        return;
      }
      localStorage.setItem('preview-api-url', apiUrl);
      if (token) {
        const session = { state: { user: savedUser }, version: 0 };
        localStorage.setItem('conferwell.preview-token', token);
        localStorage.setItem('conferwell.session', JSON.stringify(session));
      }
    },
    { ...user, apiUrl: workerServer.apiUrl },
  );
  await page.goto('/');
}
