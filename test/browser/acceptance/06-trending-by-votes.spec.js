import {expectOrder, expectVotes, press} from '../support/board.js';
import {test} from '../support/index.js';

test('Trending by votes', async ({app, page, demo}) => {
  await demo.product({name: 'Five', votes: 5});
  await demo.product({name: 'Nine', votes: 9, launchDay: '2026-03-04'});
  await demo.product({name: 'Two', votes: 2, launchDay: '2026-03-08'});
  await demo.product({name: 'Older', votes: 6, launchDay: '2026-03-03'});
  await app.open();

  await press(page, 'Trending', 'tab');
  await press(page, 'Week', 'tab');
  await expectOrder(page, ['Nine', 'Five', 'Two']);
  await expectVotes(page, 'Nine', 9);

  await press(page, 'Month', 'tab');
  await expectOrder(page, ['Nine', 'Older', 'Five', 'Two']);
});
