import {expect, expectAccessible, test} from './support/index.js';

const SEARCHES = /\/api\/search\?/;

const button = (page, name) => page.getByRole('button', {name, exact: true});

test('results come in three groups, each with See all', async ({
  app,
  page,
  demo,
}) => {
  await demo.member('aiko');
  for (const name of ['AI Notes', 'Airlock', 'Aisle', 'Mailbox']) {
    await demo.product({name});
  }
  await app.open('search');
  await page.getByRole('searchbox').fill('ai');
  await expect(page.getByTestId('product-name')).toHaveCount(3);
  await expectAccessible(page);

  for (const [group, name] of Object.entries({
    products: /Upvote Mailbox/,
    makers: /Follow aiko/,
    categories: /^AI Voice,/,
  })) {
    await button(page, `See all ${group}`).click();
    await expect(
      page.getByRole('heading', {name: `${group} for 'ai'`}),
    ).toBeVisible();
    await expect(page.getByRole('button', {name})).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('one letter sends no request, and a word is sent once, when typing pauses', async ({
  app,
  page,
  demo,
}) => {
  await demo.product({name: 'Notes'});
  const sent = [];
  await page.route(SEARCHES, route => {
    sent.push(new URL(route.request().url()).searchParams.get('q'));
    return route.continue();
  });
  await page.clock.install();
  await app.open('search');
  await page.getByRole('searchbox').fill(' a ');
  await expect(
    page.getByText('Search needs at least 2 characters.'),
  ).toBeVisible();

  await button(page, 'Clear').click();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('searchbox').pressSequentially('ntoes');
  await page.clock.resume();
  await expect(page.getByTestId('product-name')).toHaveText(['Notes']);
  await expect(
    page.getByText("Showing close matches for 'ntoes'"),
  ).toBeVisible();
  expect(sent).toEqual(['ntoes']);
});

test('a slow old reply never replaces a newer one', async ({
  app,
  page,
  demo,
}) => {
  await demo.product({name: 'Pinglet'});
  await demo.product({name: 'Cronowl'});
  const held = new Promise(resolve =>
    page.route(/api\/search\?q=ping/, resolve),
  );
  await app.open('search');

  await page.getByRole('searchbox').fill('ping');
  const slow = await held;
  await page.getByRole('searchbox').fill('cron');
  await expect(page.getByTestId('product-name')).toHaveText(['Cronowl']);
  await slow.continue();
  await (await slow.request().response()).finished();
  await page.evaluate(() => new Promise(done => requestIdleCallback(done)));
  await expect(page.getByTestId('product-name')).toHaveText(['Cronowl']);
});

test('it says when nothing matches, when search is unavailable and when it is offline', async ({
  app,
  page,
}) => {
  app.allow(/status of 500/);
  await page.route(SEARCHES, route => route.fulfill({status: 500}), {times: 1});
  await app.open('search?q=zzyzx');
  await expect(
    page.getByText('Search is unavailable right now.'),
  ).toBeVisible();

  await button(page, 'Retry').click();
  await expect(page.getByText("No results for 'zzyzx'")).toBeVisible();
  await expect(page.getByText('Search is unavailable right now.')).toBeHidden();

  await app.setOnline(false);
  await expect(page.getByText('Search needs a connection.')).toBeVisible();
});

test('before typing there are popular categories, and recent searches until they are cleared', async ({
  app,
  page,
  demo,
}) => {
  await demo.product({name: 'Pinglet', categoryIds: ['monitoring']});
  await app.open('search');
  await expect(button(page, 'Monitoring, 1 today, 1 product')).toBeVisible();
  await page.getByRole('searchbox').fill('ping');
  await page.getByTestId('product-name').click();
  await expect(page.getByRole('heading', {name: 'Pinglet'})).toBeVisible();

  await app.open('search');
  await button(page, 'Search for ping').click();
  await expect(page.getByTestId('product-name')).toHaveText(['Pinglet']);
  await button(page, 'Clear').click();
  await expectAccessible(page);
  await button(page, 'Clear recent searches').click();
  await expect(button(page, 'Search for ping')).toBeHidden();
});
