import {press} from './support/board.js';
import {expect, expectAccessible, test} from './support/index.js';
import {addModerator, fillLaunch, openSignedIn} from './support/website.js';

const LOGO = 'app/web/public/apple-touch-icon.png';

const category = (page, name) =>
  page.getByRole('checkbox', {name, exact: true});

test('the form previews the row, filters categories, stops at three and tells the local start', async ({
  newDevice,
}) => {
  const {page} = await newDevice({timezoneId: 'America/Los_Angeles'});
  await openSignedIn(page, '/submit', 'ada');
  await fillLaunch(page);

  await page.getByLabel('Filter categories').fill('uptime');
  await expect(category(page, 'Accounting')).toBeHidden();
  await category(page, 'Monitoring').check();
  await page.getByLabel('Filter categories').clear();
  await category(page, 'Accounting').check();
  await category(page, 'Analytics').check();

  await expect(category(page, 'Audio')).toBeDisabled();
  await expect(page.locator('#preview')).toContainText(
    /Pinglet.*Uptime checks that call you.*Monitoring/s,
  );
  await expect(page.getByText('In your time')).toContainText(
    /Tuesday, March 10.* 5:00\sPM PDT/,
  );
});

test('with no script, a refused form keeps all that was typed, its logo too', async ({
  newDevice,
}) => {
  const {page, allow} = await newDevice({javaScriptEnabled: false});
  allow(/status of 422/);
  await openSignedIn(page, '/submit', 'ada');
  await fillLaunch(page, {Website: 'javascript:alert(1)'});
  await page.getByLabel('Logo').setInputFiles(LOGO);
  await page.getByLabel('Filter categories').fill('uptime');
  await press(page, 'Filter');
  await expect(category(page, 'Accounting')).toBeHidden();
  await category(page, 'Monitoring').check();

  await press(page, 'Submit launch');
  const website = page.getByLabel('Website', {exact: true});
  await expect(website).toHaveAccessibleDescription(
    'Enter a web address such as example.com.',
  );
  await website.fill('pinglet.example');
  await press(page, 'Submit launch');

  await expect(page.getByRole('heading', {level: 1})).toHaveText('Pinglet');
  await expect(page.locator('.banner img')).toHaveAttribute('src', /\.webp$/);
});

for (const [width, colorScheme] of [
  [320, 'dark'],
  [1280, 'light'],
]) {
  test(`every page fits ${width} points and passes axe in ${colorScheme}`, async ({
    demo,
    newDevice,
  }) => {
    await addModerator(demo, 'ada');
    const [ada, teo] = [await demo.member('ada'), await demo.member('teo')];
    const launch = {
      name: 'M'.repeat(60),
      makerIds: [ada.id],
      categoryIds: ['monitoring'],
    };
    const {id} = await demo.product({...launch, votes: 2});
    await demo.product({...launch, launchDay: '2026-03-12'});
    await teo.post('/reports', {
      targetType: 'product',
      targetId: id,
      reason: 'spam',
    });
    const {page, allow} = await newDevice({
      colorScheme,
      viewport: {width, height: 800},
    });
    allow(/status of 404/);
    await page.goto('/sign-in');
    await expectAccessible(page);
    await openSignedIn(page, '/account', 'ada');

    for (const path of [
      '/',
      '/days/2026-03-10',
      `/products/${id}`,
      '/makers/ada',
      '/categories',
      '/categories/monitoring',
      '/terms',
      '/privacy',
      '/nowhere',
      '/submit',
      '/launches',
      `/launches/${id}`,
      `/launches/${id}/edit`,
      '/account',
      ...[
        '',
        '/upcoming',
        '/board',
        `/products/${id}`,
        '/members',
        '/members/teo',
        '/categories',
        '/banned',
        '/log',
      ].map(tab => `/moderation${tab}`),
    ]) {
      await page.goto(path);
      expect(
        await page.locator('html').evaluate(html => html.scrollWidth),
        path,
      ).toBe(width);
      await expectAccessible(page);
    }
  });
}
