import { defineConfig } from '@playwright/test';
import { chromiumOnPath } from './scripts/chromium';

// Chromium would load these for each test's window, though none is shown.
const TOOLBAR_PAGES = [
  'InitialWebUI',
  'WebUIReloadButton',
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
];
// Naming any feature replaces Playwright's own list, so these are switched off again.
const SERVICES = [
  'DialMediaRouteProvider',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

const NO_OPTIMISING = '--max-optimized-bytecode-size=0 --no-maglev --liftoff-only';
const FEWER_COLLECTIONS = '--no-flush-bytecode --min-semi-space-size=32 --single-threaded-gc';

// These save a quarter of a test's CPU time: no toolbar, fewer processes, and no optimising of
// code that runs for seconds. Benchmarks borrow this file's options, and must not get them.
const THRIFT = process.env.TEST_WORKER_INDEX
  ? [
      '--kiosk',
      '--in-process-gpu',
      '--process-per-site',
      '--enable-features=NetworkServiceInProcess2,CDPScreenshotNewSurface',
      `--js-flags=${NO_OPTIMISING} ${FEWER_COLLECTIONS}`,
    ]
  : [];

/** Well over the app's own waits, for a poll or a retry, even on a busy machine. */
const PATIENCE_MS = 30_000;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 300_000,
  expect: { timeout: PATIENCE_MS, toPass: { timeout: 2 * PATIENCE_MS } },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: PATIENCE_MS,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumOnPath(),
      args: [
        '--disable-background-networking',
        '--no-proxy-server',
        '--disable-gpu',
        `--disable-features=${[...TOOLBAR_PAGES, ...SERVICES].join()}`,
        ...THRIFT,
      ],
    },
  },
});
