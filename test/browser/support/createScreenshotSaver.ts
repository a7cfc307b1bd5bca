import type { Page, Request } from '@playwright/test';

const POLL_INTERVAL_MS = 200;
/** A spinner never stops, so the last attempt is kept. */
const MAX_ATTEMPT_COUNT = 12;
/** A loading state is captured while its request stays unanswered. */
const REQUEST_TIMEOUT_MS = 5000;
const RENDER_TIMEOUT_MS = 2000;

/** A deferred render leaves the screen unchanged until it ends, so comparing images misses it. */
async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(
    (timeout) => new Promise((resolve) => window.requestIdleCallback(resolve, { timeout })),
    RENDER_TIMEOUT_MS,
  );
}

/** A thumbnail takes several consecutive requests, so idle means a whole interval without one. */
function createRequestWaiter(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastRequestTime = 0;
  page.on('request', (request) => {
    lastRequestTime = Date.now();
    pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async () => {
    do {
      const wasIdle = pendingRequests.size === 0;
      const pollStartTime = Date.now();
      await page.waitForTimeout(POLL_INTERVAL_MS);
      await waitForRendering(page);
      if (wasIdle && lastRequestTime < pollStartTime) return;
    } while (Date.now() - lastRequestTime < REQUEST_TIMEOUT_MS);
  };
}

/** Returns a function that waits for images, then repeats a screenshot until it stops changing. */
export function createScreenshotSaver(page: Page): (path: string) => Promise<void> {
  const waitForRequests = createRequestWaiter(page);

  return async (path) => {
    await waitForRequests();

    let previousImage = await page.screenshot();
    for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const image = await page.screenshot({ path });
      if (image.equals(previousImage)) return;
      previousImage = image;
    }
  };
}
