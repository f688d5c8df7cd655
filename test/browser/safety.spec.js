import {addDiscussion} from '../support/discussion.js';
import {expect, expectAccessible, test} from './support/index.js';
import {choose, chooseForComment, submitReport} from './support/safety.js';

const stored = page => page.evaluate(() => JSON.stringify(localStorage));

test("a guest's report, begun by a long press, resumes after sign-in and keeps its note", async ({
  app,
  page,
  demo,
}) => {
  const {product} = await addDiscussion(demo);
  await app.answerAs('ada');
  await app.open();
  const beginReport = async () => {
    await page.getByTestId('product-name').hover();
    await page.mouse.down();
    await expect(page.getByRole('button', {name: 'Report'})).toBeVisible();
    await page.mouse.up();
    await choose(page, 'Report');
  };
  await beginReport();
  await expect(page.getByText('Sign in to report Pinglet')).toBeVisible();
  await choose(page, 'Continue with Apple');

  await page.getByLabel('Note (optional)').fill('A copy of my app');
  await choose(page, 'Submit report');
  await expect(page.getByText('Choose a reason.')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Close');
  await beginReport();
  await page.getByRole('radio', {name: 'Other'}).press('Space');
  await choose(page, 'Submit report');

  await expect(page.getByText("Thanks, we'll review it.")).toBeVisible();
  expect(await demo.rows`select target_id, reason, note from reports`).toEqual([
    {targetId: product.id, reason: 'other', note: 'A copy of my app'},
  ]);
});

test("a guest's block resumes after sign-in, leaves Unblock and Report on the profile, and is undone in Settings", async ({
  app,
  page,
  demo,
}) => {
  const {teo} = await addDiscussion(demo);
  await (await demo.member('ada')).put(`/follows/${teo.id}`);
  const button = name => page.getByRole('button', {name});
  await app.answerAs('ada');
  await app.open(`makers/${teo.id}`);
  await button('More').click();
  await choose(page, 'Block');
  await choose(page, 'Continue with Google');
  await choose(page, 'Block member');

  await expect(button('Unblock')).toBeVisible();
  await expect(button(/^Follow(ing)? teo/)).toBeHidden();
  await button('Report').click();
  await submitReport(page, 'Abuse');
  await expect(page.getByText("Thanks, we'll review it.")).toBeVisible();

  await app.open('settings');
  await button('Blocked members').click();
  await expect(button('Unblock teo')).toBeVisible();
  await expectAccessible(page);
  await button('Unblock teo').click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  expect(await demo.rows`select * from blocks`).toEqual([]);
});

test('a hidden product leaves the offline copy at the next fetch, and its link says so', async ({
  app,
  page,
  demo,
}) => {
  const {path, product} = await addDiscussion(demo);
  await app.open();
  await page.getByTestId('product-name').click();
  await expect.poll(() => stored(page)).toContain('Lovely work');

  await demo.rows`update products set hidden = true where id = ${product.id}`;
  await expect
    .poll(async () => (await demo.guest.get(`/${path}`)).status)
    .toBe(404);
  await app.open(path);
  await expect(
    page.getByText('This product is no longer available.'),
  ).toBeVisible();
  await page.getByRole('button', {name: "See today's launches"}).click();

  await expect(page.getByText('No launches on this day.')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Pinglet|Lovely work/);
});

test('a whole visit contacts no host but Sunup and the provider', async ({
  app,
  page,
  demo,
}) => {
  const {path} = await addDiscussion(demo);
  const {body} = await demo.guest.post('/auth/x/start', {client: 'web'});
  const hostOf = address => new URL(address).host;
  const hosts = new Set();
  page.context().on('request', request => hosts.add(hostOf(request.url())));
  page.on('websocket', socket => hosts.add(hostOf(socket.url())));

  await page.goto('/');
  await app.signIn('ada', {provider: 'github'});
  for (const name of ['Trending', 'Categories', 'Search', 'Today']) {
    await page.getByRole('tab', {name}).click();
  }
  await page.getByRole('button', {name: 'Upvote Pinglet'}).click();
  await app.open(path);
  await chooseForComment(page, 'teo', 'Report');
  await submitReport(page, 'Spam');
  await app.open('settings');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.goto('/privacy');

  expect(hosts).toEqual(new Set([demo.url, body.authorizeUrl].map(hostOf)));
});
