import type { Browser, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { type AppOptions, DEFAULT_APP_OPTIONS } from './appOptions';
import { DEV_SERVER_ORIGIN } from './browserSettings';
import { collectErrors } from './collectErrors';
import { type AppDriver, createAppDriver } from './createAppDriver';
import { createScreenshotSaver } from './createScreenshotSaver';
import { openDevicePage } from './openDevicePage';
import { seedDevice } from './seedDevice';
import { getBareAppPath } from '../../../dev/bareAppUrl';
import { createServiceConnector, getDeviceUrl } from '../../../dev/protocol';

/** The first request after the dev server has started builds the whole bundle. */
const BUNDLE_TIMEOUT_MS = 240_000;

export interface RunningApp extends AppDriver {
  page: Page;
  /** The uncaught errors and console errors so far. A test removes those that it expects. */
  errors: string[];
  /** Waits until images have loaded and animations have ended. */
  saveScreenshot(path: string): Promise<void>;
  /** Erases the device. Rejects if `errors` is not empty. */
  close(): Promise<void>;
}

async function loadApp(page: Page, fontScale: number, errors: readonly string[]): Promise<void> {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\.bundle\b/, { timeout: BUNDLE_TIMEOUT_MS }),
    page.goto(getBareAppPath(fontScale), { timeout: BUNDLE_TIMEOUT_MS }),
  ]);
  if (!bundleResponse.ok()) {
    // The browser discards the body of a failed script request.
    const { message } = await (await fetch(bundleResponse.url())).json();
    throw new Error(`The bundle failed to build: ${message}`);
  }
  await page
    .waitForFunction(() => window.devControls !== undefined)
    .catch((error: unknown) => {
      throw new Error(`The app did not start:\n${errors.join('\n')}`, { cause: error });
    });
}

/** Starts the app on a new device of its own. */
export async function launchApp(
  browser: Browser,
  overrides: Partial<AppOptions> = {},
): Promise<RunningApp> {
  const options = { ...DEFAULT_APP_OPTIONS, ...overrides };
  const deviceId = randomUUID();
  const deviceUrl = getDeviceUrl(DEV_SERVER_ORIGIN, deviceId);
  const connectService = createServiceConnector(deviceUrl);
  const [page] = await Promise.all([
    openDevicePage(browser, deviceId, options),
    seedDevice(connectService, options),
  ]);
  const errors = collectErrors(page);
  const saveScreenshot = createScreenshotSaver(page);
  await loadApp(page, options.fontScale, errors);

  return {
    ...createAppDriver(page, deviceUrl, options.today),
    page,
    errors,
    saveScreenshot,

    async close() {
      await page.context().close();
      await connectService('device').eraseData();
      if (errors.length > 0) throw new Error(`The page reported errors:\n${errors.join('\n')}`);
    },
  };
}
