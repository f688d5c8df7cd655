import {
  expectLive,
  expectOrder,
  expectVotes,
  press,
  upvoteButton,
} from './support/board.js';
import {expect, test} from './support/index.js';
import {expectDevice, shownNotifications} from './support/notifications.js';
import {choose, submitReport} from './support/safety.js';
import {addModerator, fillLaunch, openSignedIn} from './support/website.js';

test('a launch is submitted, goes live at midnight, is upvoted and reported, and once hidden is gone', async ({
  app: maker,
  context,
  demo,
  newDevice,
}) => {
  await context.grantPermissions(['notifications']);
  const [member, moderator] = [await newDevice(), await newDevice()];
  const {page} = member;
  const atomFeed = async () => (await page.request.get('/feed.xml')).text();
  const expectListed = async (names, count) => {
    await member.open('search?q=pinglet');
    await expect(
      page.getByText(names[0] ?? "No results for 'pinglet'"),
    ).toBeVisible();
    await member.open('categories');
    await page.getByRole('searchbox').fill('monitoring');
    await expect(
      page.getByRole('button', {name: /^Monitoring,/}),
    ).toHaveAccessibleName(count);
    await member.open('me?tab=following');
    await expect(
      page.getByText(names[0] ?? 'Never miss a launch'),
    ).toBeVisible();
    await expectOrder(page, names);
  };

  await test.step('a new maker submits for tomorrow', async () => {
    await openSignedIn(maker.page, '/submit', 'ada');
    await fillLaunch(maker.page);
    await maker.page
      .getByRole('checkbox', {name: 'Monitoring', exact: true})
      .check();
    await press(maker.page, 'Submit launch');
    await expect(
      maker.page.getByText('Wednesday, March 11, 2026'),
    ).toBeVisible();
    expect(await atomFeed()).not.toContain('Pinglet');
  });

  await test.step('after midnight it is on the board', async () => {
    await demo.setClock('2026-03-11T00:05:00Z');
    const ada = await demo.member('ada');
    await (await demo.member('teo')).put(`/follows/${ada.id}`);
    await maker.signIn('ada');
    await expectDevice(demo, ada);
    await member.signIn('teo');
    await expectListed(['Pinglet'], /1 product$/);
    expect(await atomFeed()).toContain('Pinglet');
    await member.open();
    await expectOrder(page, ['Pinglet']);
  });

  await test.step('a member upvotes and reports it', async () => {
    await upvoteButton(page, 'Pinglet').click();
    await expectVotes(page, 'Pinglet', 1, {voted: true});
    await expect
      .poll(() => shownNotifications(maker.page))
      .toEqual(['1 new upvote on Pinglet']);
    await page.getByTestId('product-name').click();
    await press(page, 'More');
    await choose(page, 'Report');
    await submitReport(page, 'Spam');
    await expect(page.getByRole('alert')).toHaveText(
      "Thanks, we'll review it.",
    );
    await press(page, 'Back');
    await expectLive(page);
  });

  await test.step('a moderator hides it', async () => {
    await addModerator(demo, 'rin');
    await openSignedIn(moderator.page, '/moderation', 'rin');
    await moderator.page.getByLabel('Reason').fill('Spam');
    await press(moderator.page, 'Hide product');
    await expect(moderator.page.getByText('No open reports')).toBeVisible();

    await expect(page.getByText('No launches on this day.')).toBeVisible();
    await expectListed([], /0 products$/);
    expect(await atomFeed()).not.toContain('Pinglet');
  });
});
