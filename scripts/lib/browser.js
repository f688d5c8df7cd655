import {existsSync} from 'node:fs';
import {chromium} from '@playwright/test';
import which from 'which';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

/** CHROME_PATH, a Chromium or Chrome on the PATH, or Playwright's own. */
export const findBrowser = () =>
  process.env.CHROME_PATH ||
  [
    ...NAMES.map(name => which.sync(name, {nothrow: true})),
    chromium.executablePath(),
  ].find(path => path && existsSync(path));
