import {expect, expectAccessible, test} from './support/index.js';
import {expectDevice, shownNotifications} from './support/notifications.js';

const row = (page, name) => page.getByRole('button', {name});

test('Activity groups upvotes, marks what is new and opens each entry', async ({
  app,
  page,
  demo,
}) => {
  const maker = await demo.member('ada');
  const teo = await demo.member('teo');
  await demo.setClock('2026-03-05T09:00:00Z');
  await teo.put(`/follows/${maker.id}`);
  await maker.post('/activity/read');
  await demo.setClock(`${demo.today}T12:00:00Z`);
  const {id} = await demo.product({makerIds: [maker.id], votes: 22});
  await teo.put(`/votes/${id}`);
  const {body: comment} = await teo.post(`/products/${id}/comments`, {
    body: 'Is there an <b>API</b>?',
  });

  await app.signIn('ada');
  await expect(page.getByRole('tab', {name: 'Me, 2 unread'})).toBeVisible();
  await page.getByRole('tab', {name: /^Activity/}).click();
  await expect(page.getByTestId('activity-row')).toHaveText([
    /teo commented on Ledgerleaf“Is there an <b>API<\/b>\?”/,
    /teo and 22 others upvoted Ledgerleaf/,
    /teo followed you Mar 5/,
  ]);
  await expect(page.getByRole('heading', {level: 2})).toHaveText([
    'Today',
    'Earlier',
  ]);
  await expect(page.getByRole('tab', {name: 'Me', exact: true})).toBeVisible();
  await expectAccessible(page);

  for (const [name, address] of [
    [/commented on/, `/app/products/${id}?comment=${comment.id}`],
    [/upvoted/, `/app/products/${id}`],
    [/followed you/, `/app/makers/${teo.id}`],
  ]) {
    await row(page, name).click();
    await expect(page).toHaveURL(address);
    await page.goBack();
    await expect(row(page, /New ·/)).toHaveCount(2);
  }

  await page.getByRole('tab', {name: 'Today'}).click();
  await page.getByRole('tab', {name: 'Me', exact: true}).click();
  await expect(row(page, /commented on/)).not.toContainText('New');
});

test('a switch that fails to save goes back, with a message', async ({
  app,
  page,
}) => {
  await app.signIn('ada', {path: 'settings'});
  const comments = page.getByRole('switch', {name: 'Comments'});
  const held = [];
  await page.route('**/api/me/prefs', route => held.push(route));

  await comments.press('Space');
  await expect(comments).not.toBeChecked();
  await expectAccessible(page);
  await held[0].fulfill({status: 429, json: {message: 'Slow down.'}});
  await expect(page.getByRole('alert')).toHaveText('Slow down.');
  await expect(comments).toBeChecked();
});

test('Settings says so when the browser denies notifications', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await app.signIn('ada', {path: 'settings'});
  await expect(
    page.getByText('Enable notifications in system settings.'),
  ).toBeVisible();
});

test('a push shows in the browser, opens its screen, and goes at sign-out', async ({
  app,
  page,
  context,
  demo,
}) => {
  await context.grantPermissions(['notifications']);
  const maker = await demo.member('ada');
  const teo = await demo.member('teo');
  const {id} = await demo.product({makerIds: [maker.id]});
  await app.signIn('ada');
  await expectDevice(demo, maker);

  await teo.put(`/votes/${id}`);
  await expect
    .poll(() => shownNotifications(page))
    .toEqual(['1 new upvote on Ledgerleaf']);
  await expect(page.getByRole('tab', {name: 'Me, 1 unread'})).toBeVisible();

  await context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const click = new self.NotificationEvent('notificationclick', {
      notification,
    });
    // Only a person's own click may be extended, or bring a tab to the front.
    click.waitUntil = opening => opening.catch(() => {});
    self.dispatchEvent(click);
  });
  await expect(page).toHaveURL(`/app/products/${id}`);

  await teo.put(`/follows/${maker.id}`);
  await expect
    .poll(() => shownNotifications(page))
    .toEqual(['teo followed you']);
  await app.open('settings');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect.poll(() => shownNotifications(page)).toEqual([]);
});
