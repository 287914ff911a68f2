import { test as baseTest } from '@playwright/test';

const MAX_CLOCK_OFFSET_MS = 60_000;

/** Reverts what a view's `prepare` can change, except storage, which openView clears. */
async function resetPage(page) {
  // unrouteAll would pass a held write to the shared server, so pending requests are aborted first.
  await page.evaluate(() => window.stop());
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);

  const clockOffsetMs = (await page.evaluate(() => Date.now())) - Date.now();
  if (Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS) {
    await page.clock.setSystemTime(Date.now());
  }
}

/** A worker's tests share one `page`, so that Chromium reuses the compiled bundle. */
export const test = baseTest.extend({
  workerPage: [
    async ({ browser }, runTests) => runTests(await browser.newPage()),
    { scope: 'worker' },
  ],

  async page({ workerPage }, runTest) {
    await runTest(workerPage);
    await resetPage(workerPage);
  },
});
