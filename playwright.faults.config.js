import { defineConfig } from '@playwright/test';
import previewConfig from './playwright.config';

// Unlike the preview's tests, each worker has its own server, and each test an empty database.
export default defineConfig({
  ...previewConfig,
  globalSetup: './e2e/faults/globalSetup.js',
  expect: { timeout: 15_000 },
  use: { ...previewConfig.use, storageState: undefined, reuseContext: true, actionTimeout: 15_000 },
  projects: [{ name: 'faults', testMatch: ['faults.spec.js', 'faults/*.spec.js'] }],
});
