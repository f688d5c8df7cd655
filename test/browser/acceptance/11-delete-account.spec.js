import {addDiscussion} from '../../support/discussion.js';
import {expect, expectAccessible, test} from '../support/index.js';

test('Delete account', async ({app, page, demo, newDevice}) => {
  const {path, product, teo} = await addDiscussion(demo);
  await teo.put(`/votes/${product.id}`);
  const watcher = await newDevice();
  await watcher.open();
  const upvote = watcher.page.getByRole('button', {name: 'Upvote Pinglet'});
  await expect(upvote).toHaveAccessibleName(/11 upvotes/);
  await app.signIn('teo');

  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Delete account'}).click();
  const confirm = page.getByRole('button', {name: 'Delete my account'});
  await page.getByLabel('Type DELETE to confirm').fill('DELET');
  await expect(confirm).toBeDisabled();
  await page.keyboard.type('E');
  await expectAccessible(page);
  await confirm.click();

  await expect(
    page.getByRole('button', {name: 'Continue with Google'}),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(upvote).toHaveAccessibleName(/10 upvotes/);
  await app.open(path);
  await expect(page.getByText('[deleted member]')).toBeVisible();
  await expect(page.getByText('Buy followers here')).toBeHidden();
});
