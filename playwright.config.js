const { defineConfig } = require('@playwright/test');
const accessibility = require('./test/screens/support/accessibility');
const screenshots = require('./test/screens/support/screenshots');
const { findChromium } = require('./test/support/chromium');

const previewPort = process.env.PREVIEW_PORT ?? '8101';
const baseURL = `http://127.0.0.1:${previewPort}`;

/** Runs the catalog of screen states, and passes each state to `inspector`. */
function buildScreensProject(name, inspector) {
  return {
    name,
    testDir: 'test/screens',
    timeout: 600000,
    use: { inspector, contextOptions: { reducedMotion: 'reduce' } },
  };
}

module.exports = defineConfig({
  projects: [
    { name: 'flows', testDir: 'test/e2e', workers: 1 },
    buildScreensProject('accessibility', accessibility),
    buildScreensProject('screenshots', screenshots),
  ],
  outputDir: 'build/e2e',
  timeout: 180000,
  expect: { timeout: 20000 },
  workers: '75%',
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
