import type { BrowserContext } from '@playwright/test';

// Chromium logs these by itself for refusals and lost connections, which the app handles.
const HANDLED = /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/;

/** Notes console errors and warnings, uncaught errors and calls to other origins. Returns its undoing. */
export function watchForFaults(context: BrowserContext, origin: string, faults: string[]) {
  context.on('console', (message) => {
    if (!['error', 'warning'].includes(message.type())) return;
    const isAsset = /\/(assets|_expo)\//.test(message.location().url);
    if (HANDLED.test(message.text()) && !(isAsset && message.text().includes('404'))) return;
    faults.push(`console.${message.type()}: ${message.text()}`);
  });
  context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
  context.on('request', (request) => {
    const url = request.url();
    if (/^https?:/.test(url) && new URL(url).origin !== origin) faults.push(`request to ${url}`);
  });
  return () =>
    ['console', 'weberror', 'request'].forEach((name) => context.removeAllListeners(name));
}
