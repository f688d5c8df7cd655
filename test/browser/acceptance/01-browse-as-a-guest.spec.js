import {dayButton, expectOrder, expectVotes} from '../support/board.js';
import {expect, test} from '../support/index.js';

test('Browse as a guest', async ({app, page, demo}) => {
  await demo.product({name: 'Pinglet', votes: 2, categoryIds: ['monitoring']});
  await demo.product({name: 'Ledgerleaf', votes: 3});
  await demo.product({name: 'Quillbox', votes: 2});
  await demo.product({name: 'Cronowl', votes: 4, launchDay: '2026-03-09'});

  await app.open();

  await expectOrder(page, ['Ledgerleaf', 'Pinglet', 'Quillbox']);
  await expect(dayButton(page)).toContainText('Today');
  await expectVotes(page, 'Pinglet', 2);
  await expect(
    page.getByRole('button', {
      name: /^Rank 2 Pinglet Bookkeeping .* 0 comments Monitoring$/,
    }),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
