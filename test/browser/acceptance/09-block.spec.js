import {addDiscussion} from '../../support/discussion.js';
import {expect, expectAccessible, test} from '../support/index.js';
import {choose, chooseForComment} from '../support/safety.js';

test('Block', async ({app, page, demo}) => {
  const {path, teo} = await addDiscussion(demo);
  const ada = await demo.member('ada');
  await app.signIn('ada', {path});

  await chooseForComment(page, 'teo', 'Block');
  await expect(page.getByText("You won't see their comments.")).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Block member');

  await expect(page.getByText('Buy followers here')).toBeHidden();
  await expect(page.getByText('Lovely work')).toBeVisible();
  expect((await teo.put(`/follows/${ada.id}`)).status).toBe(403);
});
