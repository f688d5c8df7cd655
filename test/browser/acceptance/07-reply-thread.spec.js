import {say} from '../../support/say.js';
import {expect, test} from '../support/index.js';
import {expectDevice, shownNotifications} from '../support/notifications.js';

test('Reply thread', async ({app, page, demo, newDevice}) => {
  const product = await demo.product();
  const teo = await demo.member('teo');
  await say(teo, product, 'Two currencies?');
  const author = await newDevice({permissions: ['notifications']});
  await author.signIn('teo');
  await expectDevice(demo, teo);
  const reply = async text => {
    await page.getByRole('button', {name: 'Reply to teo'}).click();
    await page.getByRole('textbox', {name: 'Add a reply'}).fill(text);
    await page.getByRole('button', {name: 'Send'}).click();
    await expect(
      page.getByTestId('reply').filter({hasText: text}),
    ).toBeVisible();
  };

  await app.signIn('ada', {path: `products/${product.id}`});
  await teo.patch('/me/prefs', {comments: false});
  await reply('Let me check.');
  await teo.patch('/me/prefs', {comments: true});
  await reply('Yes, it does.');

  // Pushes come in order, so one for the first reply would be here by now.
  await expect
    .poll(() => shownNotifications(author.page))
    .toEqual(['Yes, it does.']);
  await expect(async () => {
    const question = await page.getByText('Two currencies?').boundingBox();
    const answer = await page.getByText('Yes, it does.').boundingBox();
    expect(answer.y).toBeGreaterThan(question.y);
    expect(answer.x).toBeGreaterThan(question.x);
  }).toPass();
});
