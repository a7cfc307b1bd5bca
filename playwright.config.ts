import { defineConfig } from '@playwright/test';

import {
  DEV_SERVER_ORIGIN,
  DEV_SERVER_PORT,
  getLaunchOptions,
} from './test/browser/support/browserSettings';

export default defineConfig({
  // The first test also waits for the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'test/browser', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testDir: 'scripts/screenshots', testMatch: '**/*.spec.ts' },
  ],
  webServer: {
    command: `npm run dev -- --port ${DEV_SERVER_PORT}`,
    url: `${DEV_SERVER_ORIGIN}/status`,
    // Headless mode skips the download of React Native DevTools.
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
