import {expectVotes, upvoteButton} from '../support/board.js';
import {expect, test} from '../support/index.js';

test('Toggle a vote', async ({app, page, demo}) => {
  await demo.product({name: 'Pinglet', votes: 10});
  const ada = await demo.member('ada');
  const votesOfAda = () =>
    demo.rows`select 1 from votes where member_id = ${ada.id}`;
  await app.signIn('ada', {path: ''});

  await upvoteButton(page, 'Pinglet').click();
  await expectVotes(page, 'Pinglet', 11, {voted: true});
  await expect.poll(votesOfAda).toHaveLength(1);

  await upvoteButton(page, 'Pinglet').click();
  await expectVotes(page, 'Pinglet', 10);
  await expect.poll(votesOfAda).toHaveLength(0);
});
