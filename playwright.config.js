const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./test/support/chromium');

const previewPort = process.env.PREVIEW_PORT ?? '8101';
const baseURL = `http://127.0.0.1:${previewPort}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  timeout: 180000,
  expect: { timeout: 20000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node dev/previewServer.js',
    env: { PREVIEW_PORT: previewPort },
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600000,
  },
});
