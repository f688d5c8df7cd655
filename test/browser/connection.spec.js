import {expectLive, expectOrder, expectVotes, press} from './support/board.js';
import {expect, expectAccessible, test} from './support/index.js';

test('a slow call shows a skeleton, and after 15 seconds an error with Retry', async ({
  app,
  page,
  demo,
}) => {
  await demo.product({name: 'Pinglet'});
  await page.route('**/api/trending*', () => {}, {times: 1});

  await app.open('trending');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(
    page.getByText('Sunup is taking too long to answer.'),
  ).toBeVisible({timeout: 40_000});
  await expectAccessible(page);

  await press(page, 'Retry');
  await expectOrder(page, ['Pinglet']);
});

test('after its socket breaks, the board fetches what it missed and is live again', async ({
  app,
  page,
  demo,
}) => {
  await demo.product({name: 'Ledgerleaf', votes: 1});
  const {id} = await demo.product({name: 'Pinglet'});
  const sockets = [];
  let isCutOff = false;
  await page.routeWebSocket(/socket\.io/, socket => {
    if (isCutOff) {
      socket.close();
    } else {
      socket.connectToServer();
      sockets.push(socket);
    }
  });
  await app.open();
  await expectLive(page);

  isCutOff = true;
  await sockets.at(-1).close();
  await expect(page.getByRole('timer')).not.toContainText('Live');
  await demo.addVotes(id, 2);
  isCutOff = false;

  await expectOrder(page, ['Pinglet', 'Ledgerleaf']);
  await expectLive(page);
  await demo.addVotes(id, 1);
  await expectVotes(page, 'Pinglet', 3);
});
