import {
  expectOrder,
  expectVotes,
  press,
  upvoteButton,
} from '../support/board.js';
import {expect, test} from '../support/index.js';

test('Offline', async ({app, page, demo}) => {
  await demo.product({name: 'Pinglet'});
  await demo.product({name: 'Cronowl', votes: 3, launchDay: '2026-03-09'});
  await app.signIn('ada', {path: 'days/2026-03-09'});
  await expectOrder(page, ['Cronowl']);
  await press(page, 'Next day');
  await expectOrder(page, ['Pinglet']);

  await app.setOnline(false);
  await press(page, 'Previous day');

  await expectOrder(page, ['Cronowl']);
  await expect(page.getByRole('status')).toContainText('Offline');
  await upvoteButton(page, 'Cronowl').click();
  await expect(page.getByRole('alert')).toHaveText("You're offline.");
  await expectVotes(page, 'Cronowl', 3);
});
