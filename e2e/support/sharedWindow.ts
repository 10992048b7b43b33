import { expect, type BrowserContext } from '@playwright/test';

/** Runs in a page of the app's origin. It fails for as long as a closed tab holds the database. */
async function emptyStorage() {
  localStorage.clear();
  const files = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(files.keys())) {
    await files.removeEntry(name, { recursive: true });
  }
}

/**
 * Readies a window to serve one test after another, each in a new tab, and gives what empties it
 * between them. One tab stays open, and with it the process that has compiled the app: loading the
 * app cold takes a third of a test's time.
 */
export async function shareWindow(context: BrowserContext, origin: string) {
  const [keeper] = context.pages();
  await keeper.goto(`${origin}/health`);
  return async function empty() {
    for (const page of context.pages()) if (page !== keeper) await page.close();
    await context.unrouteAll();
    await context.setOffline(false);
    await context.setGeolocation(null);
    await context.clearPermissions();
    await expect(() => keeper.evaluate(emptyStorage)).toPass();
    // Or the closed tabs would pile up to a gigabyte.
    await keeper.requestGC();
  };
}
