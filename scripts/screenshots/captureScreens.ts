import { expect, type Page } from '@playwright/test';

import { createLocalizer, type Translate } from '@/infrastructure/localization/createLocalizer';
import { type AppOptions, DEFAULT_APP_OPTIONS } from '@test/browser/support/appOptions';
import type { RunningApp } from '@test/browser/support/launchApp';
import { test } from '@test/browser/support/test';

import { listViolations } from './audit/listViolations';
import { readScreenContent } from './audit/readScreenContent';

const OUTPUT_DIRECTORY = 'screenshots';
const NARROW_VIEWPORT = { width: 360, height: 780 };

const VARIANTS: Record<string, Partial<AppOptions>> = {
  'en-390-light': {},
  'es-390-dark': { language: 'es', taxCountry: 'ES', colorScheme: 'dark' },
  'de-360-long-values': { language: 'de', viewport: NARROW_VIEWPORT, hasExtremeValues: true },
  'ru-360-dark': {
    language: 'ru',
    taxCountry: 'RU',
    viewport: NARROW_VIEWPORT,
    colorScheme: 'dark',
  },
  'en-tablet': { taxCountry: 'US', viewport: 'tablet' },
  'de-portrait-tablet-dark': { language: 'de', viewport: 'portraitTablet', colorScheme: 'dark' },
  'en-large-text': { fontScale: 2 },
};

type Role = Parameters<Page['getByRole']>[0];

export interface ScreenTour {
  app: RunningApp;
  page: Page;
  translate: Translate;
  /** Presses the first control whose accessible name contains `name`. */
  pressControl(role: Role, name: string): Promise<void>;
  /** Writes `screenshots/<variant>/<tour name>-<screen name>.png` and audits the screen. */
  saveScreenshot(screenName: string): Promise<void>;
}

/** Runs `visitScreens` once per variant. Select one with `--grep`, such as `--grep en-tablet`. */
export function captureScreens(
  tourName: string,
  tourOptions: Partial<AppOptions>,
  visitScreens: (tour: ScreenTour) => Promise<void>,
): void {
  for (const [variantName, variantOptions] of Object.entries(VARIANTS)) {
    test(`${tourName} ${variantName}`, async ({ openApp }) => {
      const options = { ...DEFAULT_APP_OPTIONS, ...variantOptions, ...tourOptions };
      const app = await openApp({ ...options, isMotionReduced: true });

      await visitScreens({
        app,
        page: app.page,
        translate: createLocalizer(options.language, options.taxCountry).translate,
        pressControl: (role, name) => app.page.getByRole(role, { name }).first().click(),

        async saveScreenshot(screenName) {
          const path = `${OUTPUT_DIRECTORY}/${variantName}/${tourName}-${screenName}.png`;
          await app.saveScreenshot(path);
          // A soft assertion lets the tour capture its remaining screens.
          expect.soft(listViolations(await readScreenContent(app.page)), path).toEqual([]);
        },
      });
    });
  }
}
