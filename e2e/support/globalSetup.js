import { chromium } from '@playwright/test';
import { startDevServer } from '../../test/support/devServer';
import { API_URL, LAUNCH_OPTIONS, PREVIEW_URL } from './settings';

const BUNDLE_TIMEOUT_MS = 600_000;

// Metro bundles on the first request, which would count against the first test's timeout.
async function waitForBundle() {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage();
  await page.goto(PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS });
  await browser.close();
}

export default async function startApi() {
  await waitForBundle();
  const { stopServer } = await startDevServer({ port: new URL(API_URL).port, hasSampleData: true });
  return stopServer;
}
