import {expectOrder, press} from './support/board.js';
import {expect, expectAccessible, test} from './support/index.js';

const button = (page, name) => page.getByRole('button', {name, exact: true});
const row = (page, name) =>
  page.getByRole('button', {name: new RegExp(`^(Rank \\d+ )?${name}`)});
const openTab = (page, name) => page.getByRole('tab', {name}).click();

test('a guest who taps Follow signs in, is following, and finds the launches in the feed and under the filter', async ({
  app,
  page,
  demo,
}) => {
  const teo = await demo.member('teo');
  await demo.product({name: 'Ledgerleaf', votes: 2});
  await demo.product({name: 'Pinglet', makerIds: [teo.id], votes: 1});
  await demo.product({
    name: 'Cronowl',
    makerIds: [teo.id],
    launchDay: '2025-06-02',
  });
  await app.answerAs('ada');
  await app.open();
  await row(page, 'Pinglet').click();
  await press(page, 'teo Maker · 0 followers');
  await expect(button(page, '0 Followers')).toBeVisible();

  await press(page, 'Follow teo');
  await expect(page.getByText('Sign in to follow teo')).toBeVisible();
  await press(page, 'Continue with Google');
  await expect(button(page, 'Following teo')).toBeVisible();
  await expect(button(page, '1 Follower')).toBeVisible();

  await openTab(page, /^Me/);
  await expect(button(page, '1 Following')).toBeVisible();
  await openTab(page, /^Following/);
  await expectOrder(page, ['Pinglet', 'Cronowl']);
  await expectAccessible(page);

  await app.open();
  await expectOrder(page, ['Ledgerleaf', 'Pinglet']);
  await expect(page.getByLabel('By a maker you follow')).toHaveCount(1);
  await openTab(page, 'Following');
  await expectOrder(page, ['Pinglet']);
  await expect(row(page, 'Pinglet')).toHaveAccessibleName(
    /^Rank 2 Pinglet By a maker you follow/,
  );
});

test('a follow shows on every screen before the reply, and a refusal takes it back', async ({
  app,
  page,
  demo,
}) => {
  const [ada, teo] = [await demo.member('ada'), await demo.member('teo')];
  const product = await demo.product({makerIds: [teo.id]});
  await teo.put(`/blocks/${ada.id}`);
  await app.signIn('ada', {path: `products/${product.id}`});
  const held = [];
  await page.route('**/api/follows/*', route => held.push(route));

  await press(page, 'Follow teo');
  await press(page, 'teo Maker · 1 follower');
  await expect(button(page, '1 Follower')).toBeVisible();
  await expect(button(page, 'Following teo')).toBeVisible();

  await held[0].continue();
  await expect(page.getByText("You can't follow this member.")).toBeVisible();
  await expect(button(page, '0 Followers')).toBeVisible();
  await expect(button(page, 'Follow teo')).toBeVisible();
});

test('offline, a profile stays readable and a follow is refused', async ({
  app,
  page,
  demo,
}) => {
  await demo.member('teo');
  await app.signIn('ada', {path: 'makers/@teo'});
  await expect(page.getByText('No launches yet.')).toBeVisible();

  await app.setOnline(false);
  await expect(page.getByText('Offline', {exact: true}).last()).toBeVisible();
  await press(page, 'Follow teo');
  await expect(page.getByRole('alert')).toHaveText(/You're offline\./);
  await expect(button(page, '0 Followers')).toBeVisible();
});

test('a profile shows its figures and who follows whom, and nobody can follow themselves', async ({
  app,
  page,
  demo,
}) => {
  const [ada, teo] = [await demo.member('ada'), await demo.member('teo')];
  const makerIds = [teo.id];
  await demo.product({
    name: 'Cronowl',
    makerIds,
    launchDay: '2025-06-02',
    votes: 3,
  });
  await demo.product({name: 'Secret', makerIds, launchDay: '2026-03-11'});
  await ada.put(`/follows/${teo.id}`);
  await teo.put(`/follows/${ada.id}`);
  await app.signIn('ada', {path: 'makers/@teo'});

  await expectOrder(page, ['Cronowl']);
  await expect(row(page, 'Cronowl')).toContainText('#1Jun 2, 2025');
  for (const text of [
    'Follows you',
    '1Launch',
    '3Upvotes',
    '1 day won',
    '1 top-three finish',
  ]) {
    await expect(page.getByText(text, {exact: true})).toBeVisible();
  }
  await expectAccessible(page);

  await press(page, '1 Follower');
  await expect(page.getByTestId('member-row').getByRole('button')).toHaveCount(
    1,
  );
  await expectAccessible(page);
  await press(page, 'ada @ada · 1 follower');
  await expect(button(page, 'Edit profile')).toBeVisible();
  await expect(button(page, 'Follow ada')).toBeHidden();
});

test('the list of followers pages on to the very first one', async ({
  app,
  page,
  demo,
}) => {
  const teo = await demo.member('teo');
  for (let number = 1; number <= 22; number += 1) {
    await (await demo.member(`fan${number}`)).put(`/follows/${teo.id}`);
  }
  await app.open('makers/@teo/followers');
  await button(page, 'Follow fan22').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(button(page, 'Follow fan1')).toBeInViewport({timeout: 500});
  }).toPass();
});

test("a blocked member's profile offers only Unblock and Report", async ({
  app,
  page,
  demo,
}) => {
  const [ada, teo] = [await demo.member('ada'), await demo.member('teo')];
  await teo.patch('/me', {websiteUrl: 'teo.example.com'});
  await ada.put(`/blocks/${teo.id}`);
  await app.signIn('ada', {path: `makers/${teo.id}`});

  const others = page.getByRole('button', {name: /Follow|Share|More|example/});
  await expect(button(page, 'Report')).toBeVisible();
  await expect(others).toHaveCount(0);
  await press(page, 'Unblock');
  await expect(others).toHaveCount(6);
});

test('an empty feed suggests makers, and fills when one is followed', async ({
  app,
  page,
  demo,
}) => {
  const [teo, rin] = [await demo.member('teo'), await demo.member('rin')];
  await demo.product({name: 'Pinglet', makerIds: [teo.id], votes: 1});
  await demo.product({name: 'Quillbox', makerIds: [rin.id], votes: 2});
  await app.signIn('ada', {path: 'me?tab=following'});

  await expect(page.getByTestId('member-row')).toContainText([
    '2 upvotes',
    '1 upvote',
  ]);
  await expectAccessible(page);
  await press(page, 'Follow rin');
  await expectOrder(page, ['Quillbox']);
  await expect(button(page, 'Follow teo')).toBeVisible();
});

test('a launch is marked new for one visit to the feed', async ({
  app,
  page,
  demo,
}) => {
  const [ada, teo] = [await demo.member('ada'), await demo.member('teo')];
  await ada.put(`/follows/${teo.id}`);
  await demo.product({name: 'Pinglet', makerIds: [teo.id]});
  await app.signIn('ada');
  const mark = page.getByText('New since your last visit');

  await openTab(page, 'Following, 1 new');
  await expect(
    page.getByRole('tab', {name: 'Following', exact: true}),
  ).toBeVisible();
  await expect(mark).toBeVisible();

  await page.reload();
  await expectOrder(page, ['Pinglet']);
  await expect(mark).toBeHidden();
});

test("My launches counts down to a scheduled launch and keeps today's rank live", async ({
  app,
  page,
  demo,
}) => {
  const makerIds = [(await demo.member('ada')).id];
  await demo.product({name: 'Next', makerIds, launchDay: '2026-03-13'});
  await demo.product({name: 'Pinglet', makerIds, votes: 1});
  const rival = await demo.product({name: 'Rival'});
  await app.signIn('ada');

  await expectOrder(page, ['Next', 'Pinglet']);
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    /^Live in 2d 1[12]h$/,
  );
  await expect(row(page, 'Pinglet')).toContainText('#1');
  await expectAccessible(page);
  await demo.addVotes(rival.id, 2);
  await expect(row(page, 'Pinglet')).toContainText('#2');

  await press(page, 'Upvote Pinglet, 1 upvote');
  await expect(page.getByText('2Upvotes')).toBeVisible();
  await press(page, 'Products you upvoted 1');
  await expectOrder(page, ['Pinglet']);
});
