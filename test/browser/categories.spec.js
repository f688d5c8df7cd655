import {expect, expectAccessible, test} from './support/index.js';

const row = (page, name) =>
  page.getByRole('button', {name: new RegExp(`^${name},`)});
const heading = (page, name) => page.getByRole('heading', {name, exact: true});

/** The names of the rows that are drawn, from the top down. Recycling shuffles the DOM. */
const productNames = page =>
  page
    .getByTestId('product-name')
    .evaluateAll(names =>
      names
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(name => name.textContent),
    );

test('the list shows counts, and its filter knows aliases and accents, offline too', async ({
  app,
  page,
  demo,
}) => {
  await demo.product({categoryIds: ['accounting']});
  await demo.product({categoryIds: ['accounting'], launchDay: '2024-02-01'});
  await app.open('categories');
  await expect(row(page, 'Accounting')).toHaveAccessibleName(
    'Accounting, 1 today, 2 products',
  );
  await expectAccessible(page);

  await app.setOnline(false);
  await page.getByRole('searchbox').fill('RESUME');
  await expect(page.getByTestId('category-row')).toHaveText([
    /Careers.*résumé/,
  ]);

  await app.setOnline(true);
  await page.getByRole('searchbox').fill('ledgerleaf');
  await expect(
    page.getByText("No category matches 'ledgerleaf'"),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Search everything'}).click();
  await expect(page.getByTestId('product-name')).toHaveCount(2);
});

test('the letter rail can be tapped, dragged and stepped by keyboard', async ({
  app,
  page,
}) => {
  await app.open('categories');
  const rail = page.getByRole('slider', {name: 'Jump to a letter'});
  const pointAt = async letter => {
    const {x, y, width, height} = await rail.getByText(letter).boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2, {steps: 4});
  };

  await pointAt('M');
  await page.mouse.down();
  await expect(heading(page, 'M')).toBeInViewport();
  await pointAt('S');
  await page.mouse.up();
  await expect(row(page, 'Sales')).toBeInViewport();

  await rail.press('ArrowDown');
  await expect(row(page, 'Taxes')).toBeInViewport();
  await expect(rail).toHaveAttribute('aria-valuetext', 'T');
});

test('a pinned category stays at the top after a restart, with no account', async ({
  app,
  page,
}) => {
  await app.open('categories/writing');
  await page.getByRole('button', {name: 'Pin Writing'}).click();
  await expect(
    page.getByRole('button', {name: 'Pin Writing', pressed: true}),
  ).toBeVisible();

  await app.open('categories');
  await expect(heading(page, 'Pinned')).toBeInViewport();
  await row(page, 'Writing').click();
  await page.getByRole('button', {name: 'Pin Writing'}).click();
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await expect(row(page, 'Accounting')).toBeVisible();
  await expect(heading(page, 'Pinned')).toBeHidden();
});

test('a category sorts by day or by votes over a period, and leads on to makers and neighbours', async ({
  app,
  page,
  demo,
}) => {
  const ada = await demo.member('ada');
  const launch = {categoryIds: ['monitoring', 'devops'], makerIds: [ada.id]};
  await demo.product({...launch, name: 'Pinglet', votes: 1});
  await demo.product({
    ...launch,
    name: 'Cronowl',
    votes: 2,
    launchDay: '2025-12-01',
  });
  await demo.product({
    ...launch,
    name: 'Logloom',
    votes: 3,
    launchDay: '2021-06-02',
  });

  await app.open('categories/monitoring');
  await expect(
    page.getByText('3 products · Uptime, logs and alerts'),
  ).toBeVisible();
  for (const [choice, names] of Object.entries({
    Newest: ['Pinglet', 'Cronowl', 'Logloom'],
    'Most voted': ['Logloom', 'Cronowl', 'Pinglet'],
    Year: ['Cronowl', 'Pinglet'],
    Month: ['Pinglet'],
  })) {
    await page.getByRole('tab', {name: choice}).click();
    await expect.poll(() => productNames(page)).toEqual(names);
  }
  await expectAccessible(page);

  await page.getByRole('button', {name: 'DevOps', exact: true}).click();
  await expect(heading(page, 'DevOps')).toBeVisible();
  await page.getByRole('button', {name: 'ada 6 upvotes'}).click();
  await expect(page.getByText('@ada')).toBeVisible();
});

test('no row shows twice when votes change between pages', async ({
  app,
  page,
  demo,
}) => {
  const names = Array.from({length: 22}, (_, index) => `Notes ${index + 1}`);
  const products = [];
  for (const name of names) {
    products.push(await demo.product({name, categoryIds: ['notes']}));
  }
  const ada = await demo.member('ada');
  const vote = `/votes/${products.at(-1).id}`;
  await ada.put(vote);
  // The first row drops to the end just before the second page is read.
  await page.route(/cursor=/, async route => {
    await ada.delete(vote);
    await route.continue();
  });

  await page.setViewportSize({width: 390, height: 3000});
  await app.open('categories/notes?sort=votes');
  await expect
    .poll(() => productNames(page))
    .toEqual([names.at(-1), ...names.slice(0, -1)]);
});

test('an empty category invites a launch, and an unknown one says that it is gone', async ({
  app,
  page,
}) => {
  await app.open('categories/pets');
  await expect(
    page.getByText('Nothing has launched in Pets yet.'),
  ).toBeVisible();
  await app.open('categories/nothing');
  await expect(
    page.getByText('This category is no longer available.'),
  ).toBeVisible();
});
