import {expectVotes, upvoteButton} from '../support/board.js';
import {expect, test} from '../support/index.js';

test('Vote counts once', async ({app, demo, newDevice}) => {
  const product = await demo.product({name: 'Pinglet', votes: 5});
  const devices = [app, await newDevice()];
  for (const device of devices) {
    await device.signIn('ada', {path: ''});
    await expectVotes(device.page, 'Pinglet', 5);
  }

  await Promise.all(
    devices.flatMap(({page}) => [
      page.waitForResponse(reply => reply.request().method() === 'PUT'),
      upvoteButton(page, 'Pinglet').click(),
    ]),
  );

  for (const {page} of devices) {
    await expectVotes(page, 'Pinglet', 6, {voted: true});
  }
  const {body} = await demo.guest.get(`/products/${product.id}`);
  expect(body.voteCount).toBe(6);
});
