import {defineConfig} from '@playwright/test';
import {findBrowser} from './scripts/lib/browser.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findBrowser()},
  },
});
