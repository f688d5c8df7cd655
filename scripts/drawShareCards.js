// Draws the two pictures in server/website/cards/, with which shared links unfurl.
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {chromium} from '@playwright/test';
import {findBrowser} from './lib/browser.js';

const ROOT = join(import.meta.dirname, '..');
const CARDS = join(ROOT, 'server/website/cards');
const read = (file, encoding) => readFileSync(join(ROOT, file), encoding);

const FONT = read(
  'app/src/assets/fonts/PlusJakartaSans-ExtraBold.ttf',
  'base64',
);
const MARK = read('server/website/views/parts/mark.eta', 'utf8');

const SKY = `
  <rect width="1200" height="630" fill="#111C2E"/>
  <g fill="#FFB13D">
    <circle cx="600" cy="760" r="620" opacity="0.05"/>
    <circle cx="600" cy="760" r="440" opacity="0.07"/>
    <circle cx="600" cy="760" r="270"/>
  </g>
  <path d="m558 594 42-42 42 42" fill="none" stroke="#111C2E" stroke-width="20"
    stroke-linecap="round" stroke-linejoin="round"/>
  <g transform="translate(476 40) scale(1.9)">${MARK}</g>
  <text x="568" y="98" font-size="50">Sunup</text>`;

const SLOGAN = `
  <g font-size="84" text-anchor="middle">
    <text x="600" y="290">New indie products,</text>
    <text x="600" y="386" fill="#FFB13D">every sunup.</text>
  </g>`;

// As large as a stored logo, and in the middle.
const WINDOW =
  '<rect x="472" y="187" width="256" height="256" rx="64" fill="black"/>';

const browser = await chromium.launch({executablePath: findBrowser()});
const page = await browser.newPage({viewport: {width: 1200, height: 630}});

const draw = async (file, shapes, options) => {
  await page.setContent(`
    <style>
      @font-face { font-family: Brand; src: url(data:font/ttf;base64,${FONT}) }
      svg:has(text) { position: fixed; inset: 0; font-family: Brand; letter-spacing: -1.5px }
    </style>
    <svg width="1200" height="630" fill="white">${shapes}</svg>`);
  await page.screenshot({path: join(CARDS, file), ...options});
};

await draw('sunup.jpg', SKY + SLOGAN, {quality: 92});
await draw(
  'frame.png',
  `<mask id="frame"><rect width="1200" height="630"/>${WINDOW}</mask>
   <g mask="url(#frame)">${SKY}</g>`,
  {omitBackground: true},
);
await browser.close();
