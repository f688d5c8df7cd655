import {expectVotes, upvoteButton} from './support/board.js';
import {expect, expectAccessible, test} from './support/index.js';

const tabTo = async (page, control) => {
  await control.waitFor();
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await control.evaluate(node => node.matches(':focus'))).toBe(true);
  }).toPass({intervals: [0], timeout: 20_000});
};

/** The texts that reach past the window's edge, outside any row that scrolls sideways. */
const overflowingTexts = page =>
  page.locator('[dir=auto]').evaluateAll(texts => {
    const scrollsSideways = node =>
      node &&
      (getComputedStyle(node).overflowX === 'auto' ||
        scrollsSideways(node.parentElement));
    return texts
      .filter(
        text =>
          !text.closest('[inert]') &&
          text.getBoundingClientRect().right > window.innerWidth &&
          !scrollsSideways(text),
      )
      .map(text => text.textContent);
  });

test('by keyboard alone: a sheet holds the focus and gives it back, and a guest signs in and upvotes', async ({
  app,
  page,
  demo,
}) => {
  await demo.product({name: 'Pinglet', votes: 3});
  await app.answerAs('ada');
  await app.open();
  const upvote = upvoteButton(page, 'Pinglet');
  const sheet = page.getByRole('dialog');

  await tabTo(page, page.getByRole('tab', {name: 'Trending'}));
  await page.keyboard.press('Enter');
  await tabTo(page, page.getByRole('tab', {name: 'Month'}));
  await page.keyboard.press('Space');
  await expect(page).toHaveURL('/app/trending?period=month');

  await tabTo(page, upvote);
  await page.keyboard.press('Enter');
  await sheet.getByRole('link', {name: 'Terms'}).waitFor();
  for (let presses = 0; presses < 12; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(upvote).toBeFocused();

  await page.keyboard.press('Space');
  await tabTo(page, sheet.getByRole('button', {name: 'Continue with Google'}));
  await page.keyboard.press('Enter');
  await expectVotes(page, 'Pinglet', 4, {voted: true});
});

for (const [colorScheme, fontSize] of [
  ['dark', 16],
  ['light', 32],
]) {
  test(`the longest names fit 320 points, in ${colorScheme} with text at ${(fontSize / 16) * 100}%`, async ({
    demo,
    newDevice,
  }) => {
    const maker = await demo.member('ada');
    await maker.patch('/me', {
      displayName: 'M'.repeat(50),
      handle: 'm'.repeat(30),
      bio: 'M'.repeat(300),
      websiteUrl: `${'m'.repeat(60)}.example`,
    });
    const {id} = await demo.product({
      name: 'M'.repeat(60),
      tagline: 'M'.repeat(80),
      makerIds: [maker.id],
      categoryIds: ['affiliate-marketing', 'ai-infrastructure', 'monitoring'],
    });
    await maker.post(`/products/${id}/comments`, {body: 'M'.repeat(100)});
    const {page, open, signIn} = await newDevice({
      colorScheme,
      viewport: {width: 320, height: 2400},
    });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.enable');
    await browser.send('Page.setFontSizes', {fontSizes: {standard: fontSize}});
    await signIn('ada');

    for (const path of [
      '',
      'trending',
      `products/${id}`,
      `makers/${maker.id}`,
      'categories/monitoring',
      'search?q=mmm',
      'me',
    ]) {
      await open(path);
      await page.getByText('M'.repeat(60), {exact: true}).last().waitFor();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      expect(await overflowingTexts(page), path).toEqual([]);
      await expectAccessible(page);
    }
  });
}
