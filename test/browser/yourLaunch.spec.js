import {say} from '../support/say.js';
import {expect, expectAccessible, test} from './support/index.js';

test('the card follows votes, being overtaken and the passing hour', async ({
  app,
  page,
  demo,
}) => {
  const maker = await demo.member('ada');
  const product = await demo.product({makerIds: [maker.id], votes: 3});
  const rival = await demo.product({name: 'Pinglet', votes: 2});
  await app.signIn('ada', {path: `products/${product.id}`});
  const card = page.getByTestId('your-launch');
  await expect(card).toContainText('#1live rank+3in the last hour');
  await expect(card).toContainText('In first place');
  await expectAccessible(page);

  await demo.addVotes(product.id, 1);
  await expect(card).toContainText('+4in the last hour');
  await expect(card.getByRole('img')).toHaveAccessibleName(
    /12:00 UTC, with 4 upvotes/,
  );

  await demo.addVotes(rival.id, 4);
  await expect(card).toContainText('#2live rank');
  await expect(card).toContainText('2 upvotes behind #1');

  await demo.setClock(`${demo.today}T13:30:00Z`);
  await expect(card).toContainText('+0in the last hour');

  await app.open(`products/${rival.id}`);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await expect(card).toBeHidden();
});

test('a maker works through the comments that nobody has answered', async ({
  app,
  page,
  demo,
}) => {
  const [maker, teo] = [await demo.member('ada'), await demo.member('teo')];
  const product = await demo.product({makerIds: [maker.id]});
  await say(await demo.member('rin'), product, 'Price?');
  const {id} = await say(teo, product, 'Why?');
  await say(maker, product, 'Because.', {parentId: id});
  await app.signIn('ada', {path: `products/${product.id}`});

  await page.getByRole('button', {name: 'Show 1 unanswered comment'}).click();
  await expect(page.getByTestId('comment')).toHaveText([/Price\?/]);
  await page.getByRole('button', {name: 'Reply to rin'}).click();
  await page.getByRole('textbox').fill('Free.');
  await page.getByRole('button', {name: 'Send'}).click();

  await expect(page.getByText('All answered')).toBeVisible();
  await page.getByRole('button', {name: 'Show all comments'}).click();
  await expect(page.getByRole('heading', {name: '4 comments'})).toBeVisible();
  await expect(page.getByTestId('reply')).toHaveCount(2);
});
