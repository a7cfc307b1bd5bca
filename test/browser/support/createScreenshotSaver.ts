import type { Page, Request } from '@playwright/test';

const POLL_INTERVAL_MS = 250;
/** A spinner never stops, so the last attempt is kept. */
const MAX_ATTEMPT_COUNT = 12;

/** Returns a function that repeats a screenshot until the page is idle and has stopped changing. */
export function createScreenshotSaver(page: Page): (path: string) => Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async (path) => {
    let previousImage = await page.screenshot();
    for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      await page.waitForTimeout(POLL_INTERVAL_MS);
      const isIdle = pendingRequests.size === 0;
      const image = await page.screenshot({ path });
      if (isIdle && image.equals(previousImage)) return;
      previousImage = image;
    }
  };
}
