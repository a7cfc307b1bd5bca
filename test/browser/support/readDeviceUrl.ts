import type { Page } from '@playwright/test';

import { DEV_SERVER_ORIGIN } from './browserSettings';
import { DEVICE_ID_KEY, getDeviceUrl } from '../../../dev/protocol';

/** Returns the URL under which the dev server keeps the data of the device in `page`. */
export async function readDeviceUrl(page: Page): Promise<string> {
  const deviceId = await page.evaluate((key) => localStorage.getItem(key) ?? '', DEVICE_ID_KEY);
  return getDeviceUrl(DEV_SERVER_ORIGIN, deviceId);
}
