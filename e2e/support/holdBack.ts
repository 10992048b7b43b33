import type { BrowserContext, Page, Request } from '@playwright/test';

/** Keeps calls to an address waiting, until the function that this gives is called. */
export async function holdBack(
  from: Page | BrowserContext,
  address: string | RegExp,
  isHeld: (request: Request) => boolean = () => true,
) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await from.route(address, async (route) => {
    if (isHeld(route.request())) await released;
    await route.continue();
  });
  return release;
}
