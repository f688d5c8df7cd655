import {expectVotes, press, upvoteButton} from '../support/board.js';
import {expect, test} from '../support/index.js';

test('Guest upvote', async ({app, page, demo}) => {
  await demo.product({name: 'Pinglet', votes: 3});
  await app.open();

  await upvoteButton(page, 'Pinglet').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Sign in to upvote Pinglet',
  );
  await app.answerAs('ada');
  await press(page, 'Continue with Google');

  await expectVotes(page, 'Pinglet', 4, {voted: true});
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(
      () =>
        demo.rows`select 1 from votes join members m on m.id = member_id where handle = 'ada'`,
    )
    .toHaveLength(1);
});
