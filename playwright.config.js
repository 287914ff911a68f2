import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { API_URL, LAUNCH_OPTIONS, PHONE_VIEWPORT, PREVIEW_URL } from './e2e/support/settings';

const MAX_WORKER_COUNT = 4;
const WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: WORKER_COUNT,
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORT,
    storageState: {
      cookies: [],
      origins: [
        { origin: PREVIEW_URL, localStorage: [{ name: 'preview-api-url', value: API_URL }] },
      ],
    },
    hasTouch: true,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'preview', testMatch: ['smoke.spec.js', 'accessibility.spec.js'] },
    { name: 'screenshots', testMatch: 'screenshots.spec.js', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testMatch: 'bench.spec.js' },
  ],
  webServer: {
    // Metro's server would serialise the bundle again for every page load.
    command: `npx expo export --platform web --max-workers ${WORKER_COUNT} && npx expo serve --port ${new URL(PREVIEW_URL).port}`,
    cwd: 'dev',
    url: PREVIEW_URL,
    timeout: 600_000,
  },
});
