import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // The address bar's popups start a renderer process for every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats the entries for navigation and profiles.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const DEV_SERVER_PORT = Number(process.env.DEV_SERVER_PORT ?? 8081);
export const DEV_SERVER_ORIGIN = `http://localhost:${DEV_SERVER_PORT}`;

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      '--disable-background-networking',
      // Without a graphics card, GPU emulation costs more than software rendering.
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      // The browser reaches only this machine.
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      // Phones draw text without hinting and without subpixel colors.
      '--font-render-hinting=none',
      '--disable-lcd-text',
    ],
  };
}
