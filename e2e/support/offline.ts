import type {Page} from '@playwright/test';

/** Waits until the app has stored a response whose key contains `keyPart`. */
export const waitForStoredResponse = (
  page: Page,
  keyPart: string,
): Promise<unknown> =>
  page.waitForFunction(
    part =>
      Object.keys(localStorage).some(
        key => key.startsWith('responses.') && key.includes(part),
      ),
    keyPart,
  );

/** Lets the next POST to `urlPattern` reach the server, and drops its response. */
export const dropNextResponse = async (
  page: Page,
  urlPattern: string,
): Promise<void> => {
  let isDropped = false;
  await page.route(urlPattern, async route => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
};
