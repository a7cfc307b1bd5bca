import { test as baseTest } from '@playwright/test';

import type { AppOptions } from './appOptions';
import { launchApp, type RunningApp } from './launchApp';

interface AppFixtures {
  /** Each call starts a separate device. The test fails if any of them reports an error. */
  openApp(options?: Partial<AppOptions>): Promise<RunningApp>;
}

export const test = baseTest.extend<AppFixtures>({
  openApp: async ({ browser }, runTest) => {
    const apps: RunningApp[] = [];
    await runTest(async (options) => {
      const app = await launchApp(browser, options);
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map((app) => app.close()));
  },
});
