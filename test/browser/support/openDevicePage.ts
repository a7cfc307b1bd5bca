import type { Browser, Page, ViewportSize } from '@playwright/test';
import noop from 'lodash/noop';

import type { AppOptions } from './appOptions';
import { DEV_SERVER_ORIGIN } from './browserSettings';
import { DEVICE_ID_KEY } from '../../../dev/protocol';
import { VIEWPORTS } from '../../../dev/viewports';

/** Returns the heights of the status bar and the home indicator on a device of this size. */
function getSafeAreaInsets({ width, height }: ViewportSize): { top: number; bottom: number } {
  if (width >= 700) return { top: 24, bottom: 20 };
  return height >= 800 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
}

/** Opens a blank page in a new browser profile that acts as the device with `deviceId`. */
export async function openDevicePage(
  browser: Browser,
  deviceId: string,
  options: AppOptions,
): Promise<Page> {
  const viewport =
    typeof options.viewport === 'string' ? VIEWPORTS[options.viewport] : options.viewport;
  const localStorage = [{ name: DEVICE_ID_KEY, value: deviceId }];
  const context = await browser.newContext({
    baseURL: DEV_SERVER_ORIGIN,
    viewport,
    deviceScaleFactor: options.deviceScaleFactor,
    locale: options.language,
    colorScheme: options.colorScheme,
    reducedMotion: options.isMotionReduced ? 'reduce' : 'no-preference',
    // Compressing the bundle takes the dev server longer than sending it.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: DEV_SERVER_ORIGIN, localStorage }] },
  });
  // Without Metro's sockets, an edited source file cannot reload a running test.
  await context.routeWebSocket(/\/(hot|message)\b/, noop);

  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: getSafeAreaInsets(viewport),
  });
  return page;
}
