import {expect, expectAccessible, test} from './support/index.js';
import {choose} from './support/safety.js';

test('a member links a second provider, and can unlink any but the last', async ({
  app,
  page,
}) => {
  const button = name => page.getByRole('button', {name, exact: true});
  await app.signIn('ada', {path: 'settings'});
  await expect(page.getByText('Your only sign-in')).toBeVisible();
  await expectAccessible(page);

  await button('Link GitHub').click();
  await expect(page.getByText('Linked as @ada')).toBeVisible();
  await button('Unlink Google').click();
  await choose(page, 'Unlink');

  await expect(button('Link Google')).toBeVisible();
  await expect(button('Unlink GitHub')).toBeHidden();
});

test("linking another member's identity is refused with a clear message", async ({
  app,
  page,
  demo,
}) => {
  await demo.member('ada');
  await app.signIn('ada', {provider: 'x', path: 'settings'});
  await page.getByRole('button', {name: 'Link Google'}).click();

  await expect(page.getByRole('alert')).toHaveText(
    'That Google account already belongs to another Sunup member.',
  );
});

test('the delete dialog shows a failure, keeps what was typed, and closes with Escape', async ({
  app,
  page,
}) => {
  await app.signIn('ada', {path: 'settings'});
  await page.getByRole('button', {name: 'Delete account'}).click();
  const field = page.getByLabel('Type DELETE to confirm');
  await field.fill('DELETE');
  await app.setOnline(false);
  await field.press('Enter');

  await expect(page.getByRole('dialog')).toContainText("You're offline.");
  await expect(field).toHaveValue('DELETE');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', {name: 'Sign out'})).toBeVisible();
});

test("the local provider's page cancels quietly, and signs in under any name", async ({
  app,
  page,
}) => {
  await app.open('me');
  const begin = page.getByRole('button', {name: 'Continue with Apple'});
  await begin.click();
  await expect(page.getByRole('link', {name: 'Sam Rivera'})).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', {name: 'Cancel'}).click();
  await expect(begin).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  await begin.click();
  await page.getByLabel('Name').fill('Zoë <b>Ng');
  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByRole('heading', {name: 'Zoë <b>Ng'})).toBeVisible();
});
