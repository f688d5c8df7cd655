import {expect, test} from '../support/index.js';
import {expectDevice, shownNotifications} from '../support/notifications.js';

test.use({permissions: ['notifications']});

test('Notification switch off', async ({app, page, demo, newDevice}) => {
  const maker = await demo.member('ada');
  await demo.product({name: 'Pinglet', makerIds: [maker.id]});
  await app.signIn('ada');
  await expectDevice(demo, maker);
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('switch', {name: 'Upvotes'}).click();
  await expect
    .poll(async () => (await maker.get('/me')).body.prefs)
    .toEqual({upvotes: false, comments: true, follows: true});

  const other = await newDevice();
  await other.signIn('rin', {path: ''});
  await other.page.getByRole('button', {name: /^Upvote Pinglet/}).click();
  await expect.poll(() => demo.rows`select from votes`).toHaveLength(1);

  // Pushes come in order, so one for the upvote would be here before this one.
  await (await demo.member('rin')).put(`/follows/${maker.id}`);
  await expect
    .poll(() => shownNotifications(page))
    .toEqual(['rin followed you']);

  await app.open('me?tab=activity');
  await expect(
    page.getByRole('button', {name: /rin upvoted Pinglet New/}),
  ).toBeVisible();
});
