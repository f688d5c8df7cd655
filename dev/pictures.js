// Takes the README's picture from a fresh demo.
import {join} from 'node:path';
import {chromium} from '@playwright/test';
import sharp from 'sharp';
import {findBrowser} from '../scripts/lib/browser.js';
import {freePort} from '../test/support/freePort.js';
import {createSettableClock} from './settableClock.js';
import {startDemo} from './startDemo.js';
import {MAKER} from './testLogins.js';

const FILE = join(import.meta.dirname, '../docs/screens.webp');
const PHONE = {width: 390, height: 760};
const GAP = 24;

const shootScreens = async page => {
  const press = name => page.getByRole('button', {name}).first().click();
  const shots = [];
  const shoot = async (path, colorScheme) => {
    await page.emulateMedia({colorScheme});
    await page.goto(`/app/${path}`, {waitUntil: 'networkidle'});
    shots.push(await page.screenshot());
  };

  await page.goto('/app/');
  await press(/^Upvote /);
  await press('Continue with Google');
  const voting = page.waitForResponse(/\/api\/votes\//);
  await page.getByText(MAKER.name).click();
  const {productId} = await (await voting).json();

  await shoot('', 'light');
  await shoot(`products/${productId}`, 'light');
  await shoot('makers/@teo', 'dark');
  await shoot('categories/monitoring?sort=votes', 'dark');
  return shots;
};

const layOut = async (page, shots) => {
  const toImage = shot =>
    `<img width="${PHONE.width}" style="border-radius: 24px" src="data:image/png;base64,${shot.toString('base64')}">`;
  await page.setViewportSize({
    width: shots.length * (PHONE.width + GAP) + GAP,
    height: PHONE.height + 2 * GAP,
  });
  await page.setContent(
    `<body style="display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #DDE3EC">${shots.map(toImage).join('')}`,
  );
  return page.screenshot();
};

const clock = createSettableClock();
clock.set(`${clock.today()}T17:48:00Z`);
const demo = await startDemo(
  {DEMO_DATABASE: 'memory', PORT: await freePort()},
  {clock},
);
const browser = await chromium.launch({executablePath: findBrowser()});
try {
  const context = await browser.newContext({
    baseURL: demo.url,
    viewport: PHONE,
    deviceScaleFactor: 2,
  });
  const shots = await shootScreens(await context.newPage());
  await sharp(await layOut(await context.newPage(), shots))
    .webp({quality: 85})
    .toFile(FILE);
} finally {
  await browser.close();
  await demo.close();
}
