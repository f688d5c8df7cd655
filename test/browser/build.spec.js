import {readFirstLoad} from './support/firstLoad.js';
import {expect, test} from './support/index.js';

test('the first load takes at most 400 KB of script and 150 KB of fonts', async ({
  app,
  page,
  demo,
}) => {
  await demo.product();
  await app.open();
  await expect(page.getByTestId('product-row')).toBeVisible();

  const {script, fonts} = await readFirstLoad(page);
  expect(Math.min(script, fonts)).toBeGreaterThan(50_000);
  expect(script).toBeLessThanOrEqual(400_000);
  expect(fonts).toBeLessThanOrEqual(150_000);
});

test("any screen's address serves the page, whose assets are cached for good", async ({
  request,
}) => {
  const page = await request.get('/app/makers/@teo/followers');
  expect(page.headers()['cache-control']).toBe('no-cache');
  expect(page.headers()['content-security-policy']).toContain(
    "script-src 'self';",
  );

  const [script] = (await page.text()).match(/\/app\/assets\/[\w-]+\.js/);
  expect((await request.get(script)).headers()).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': expect.stringMatching(/^(br|gzip)$/),
  });
  expect((await request.get('/app/assets/gone.js')).status()).toBe(404);
});

test('the app starts again with no network, and shows the last board', async ({
  app,
  page,
  demo,
}) => {
  await demo.product();
  await app.open();
  await expect(page.getByTestId('product-row')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);

  await app.setOnline(false);
  await page.reload();
  await expect(page.getByText('Offline', {exact: true})).toBeVisible();
  await expect(page.getByTestId('product-name')).toHaveText('Ledgerleaf');
});
