import {say} from '../../support/say.js';
import {expect, test} from '../support/index.js';

test('Reply thread', async ({app, page, demo}) => {
  const product = await demo.product({name: 'Ledgerleaf'});
  const teo = await demo.member('teo');
  await teo.post('/devices', {token: 'a-token', platform: 'ios'});
  await say(teo, product, 'Two currencies?');
  const reply = async text => {
    await page.getByRole('button', {name: 'Reply to teo'}).click();
    await page.getByRole('textbox', {name: 'Add a reply'}).fill(text);
    await page.getByRole('button', {name: 'Send'}).click();
    await expect(
      page.getByTestId('reply').filter({hasText: text}),
    ).toBeVisible();
  };

  await app.signIn('ada', {path: `products/${product.id}`});
  await reply('Yes, it does.');

  const question = await page.getByText('Two currencies?').boundingBox();
  const answer = await page.getByText('Yes, it does.').boundingBox();
  expect(answer.y).toBeGreaterThan(question.y);
  expect(answer.x).toBeGreaterThan(question.x);
  const {items} = (await teo.get('/pushes')).body;
  expect(items).toMatchObject([
    {title: 'ada replied to you on Ledgerleaf', body: 'Yes, it does.'},
  ]);

  await teo.post('/pushes/ack', {ids: [items[0].id]});
  await teo.patch('/me/prefs', {comments: false});
  await reply('And a third.');
  expect((await teo.get('/pushes')).body.items).toEqual([]);
});
