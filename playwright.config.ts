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

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumOnPath(),
      args: [
        '--disable-background-networking',
        '--no-proxy-server',
        '--disable-gpu',
        `--disable-features=${[...TOOLBAR_PAGES, ...SERVICES].join()}`,
      ],
    },
  },
});
