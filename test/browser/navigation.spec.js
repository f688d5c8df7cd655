import {dayButton, press} from './support/board.js';
import {expect, test} from './support/index.js';

const heading = (page, name) => page.getByRole('heading', {name, level: 1});
const row = (page, name) =>
  page.getByRole('button', {name: new RegExp(`${name}\\b.*Bookkeeping`)});

test('each screen has an address that survives a reload, and Back retraces the way', async ({
  app,
  page,
  demo,
}) => {
  const teo = await demo.member('teo');
  const {id} = await demo.product({
    name: 'Pinglet',
    launchDay: '2026-03-09',
    makerIds: [teo.id],
    categoryIds: ['monitoring'],
  });
  await app.open();

  await press(page, 'Previous day');
  await expect(page).toHaveURL('/app/days/2026-03-09');
  await row(page, 'Pinglet').click();
  await expect(page).toHaveURL(`/app/products/${id}`);
  await page.getByRole('button', {name: /^teo Maker/}).click();
  await expect(page).toHaveURL(`/app/makers/${teo.id}`);
  await page.goBack();
  await press(page, 'Monitoring');
  await expect(page).toHaveURL('/app/categories/monitoring');

  await page.reload();
  await expect(heading(page, 'Monitoring')).toBeVisible();
  await expect(page).toHaveTitle('Monitoring · Sunup');
  await page.goBack();
  await expect(heading(page, 'Pinglet')).toBeVisible();
  await page.goBack();
  await expect(dayButton(page)).toContainText('Yesterday');
});

test('a tab keeps its place, and tapped again returns to its top', async ({
  app,
  page,
  demo,
}) => {
  for (let number = 1; number <= 20; number += 1) {
    await demo.product({name: `Launch ${number}`});
  }
  await app.open();
  await row(page, 'Launch 1').hover();
  await page.mouse.wheel(0, 5000);
  await expect(row(page, 'Launch 19')).toBeInViewport();

  await press(page, 'Categories', 'tab');
  await page.getByRole('button', {name: /^Accounting,/}).click();
  await press(page, 'Today', 'tab');
  await expect(row(page, 'Launch 19')).toBeInViewport();
  await press(page, 'Today', 'tab');
  await expect(row(page, 'Launch 1')).toBeInViewport();

  await press(page, 'Categories', 'tab');
  await expect(heading(page, 'Accounting')).toBeVisible();
  await press(page, 'Categories', 'tab');
  await expect(heading(page, 'Categories')).toBeVisible();
});
