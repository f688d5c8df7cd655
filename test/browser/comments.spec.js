import {say} from '../support/say.js';
import {expect, expectAccessible, test} from './support/index.js';

const button = (page, name) => page.getByRole('button', {name, exact: true});
const rowWith = (page, text) =>
  page.getByTestId(/^(comment|reply)$/).filter({hasText: text});
const heading = (page, name) => page.getByRole('heading', {name, exact: true});

const send = async (page, text) => {
  await page.getByRole('textbox').fill(text);
  await button(page, 'Send').click();
};

test("a guest's draft survives a reload, and is posted once they sign in", async ({
  app,
  page,
  demo,
}) => {
  const product = await demo.product();
  await say(await demo.member('teo'), product, 'Why?');
  await app.answerAs('ada');
  await app.open(`products/${product.id}`);

  await button(page, 'Reply to teo').click();
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('Because.');
  await page.reload();
  await expect(page.getByText('Replying to teo')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('Because.');
  await expectAccessible(page);

  await button(page, 'Send').click();
  await expect(heading(page, 'Sign in to reply to teo')).toBeVisible();
  await button(page, 'Continue with Google').click();

  await expect(page.getByTestId('reply')).toContainText('Because.');
  await expect(page.getByRole('textbox', {name: 'Add a comment'})).toBeEmpty();
  await expect(heading(page, '2 comments')).toBeVisible();
});

test('when the reply to a post is lost, Retry gives one comment, count and notification', async ({
  app,
  page,
  demo,
}) => {
  const maker = await demo.member('mara');
  const product = await demo.product({makerIds: [maker.id]});
  await app.signIn('ada', {path: `products/${product.id}`});
  await expect(page.getByText('No comments yet')).toBeVisible();
  let wasLost = false;
  await page.route('**/comments', async route => {
    if (wasLost || route.request().method() !== 'POST') {
      return route.fallback();
    }
    wasLost = true;
    await route.fetch();
    await route.abort();
  });

  await send(page, 'Hello');
  await expect(page.getByText("That didn't go through.")).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('Hello');
  await expect(page.getByText('Offline', {exact: true})).toHaveCount(0);
  await button(page, 'Retry').click();

  await expect(page.getByRole('textbox')).toBeEmpty();
  await expect(rowWith(page, 'Hello')).toHaveCount(1);
  await expect(heading(page, '1 comment')).toBeVisible();
  expect((await maker.get('/activity')).body.items).toHaveLength(1);
});

test('markup shows as typed, and only web addresses become links', async ({
  app,
  page,
  demo,
}) => {
  const product = await demo.product();
  const text =
    '<b>See</b> **this**: example.com/docs, ada@example.org, file:///etc or https://example.net/a?b=1.';
  await say(await demo.member('teo'), product, text);
  await app.open(`products/${product.id}`);

  const row = page.getByTestId('comment');
  await expect(row).toContainText(text);
  const addresses = row
    .getByRole('link')
    .evaluateAll(links => links.map(link => link.href));
  expect(await addresses).toEqual([
    'https://example.com/docs',
    'https://example.net/a?b=1',
  ]);
});

test('the counter appears near the limit, and nothing longer can be sent', async ({
  app,
  page,
  demo,
}) => {
  await app.open(`products/${(await demo.product()).id}`);
  const field = page.getByRole('textbox');

  await field.fill('   ');
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(page.getByText(/^[\d,]+ left$/)).toBeHidden();
  await field.fill('a'.repeat(2000));
  await expect(page.getByText('0 left', {exact: true})).toBeVisible();
  await expect(button(page, 'Send')).toBeEnabled();
  await field.fill('a'.repeat(2001));
  await expect(page.getByRole('alert')).toHaveText(
    'Comment can be at most 2,000 characters.',
  );
  await expect(button(page, 'Send')).toBeDisabled();
});

test('an author edits for 15 minutes without losing their draft, and deletes at any time', async ({
  app,
  page,
  demo,
}) => {
  const maker = await demo.member('mara');
  const product = await demo.product({makerIds: [maker.id]});
  const {id} = await say(await demo.member('ada'), product, 'Frist');
  await say(maker, product, 'Welcome', {parentId: id});
  await app.signIn('ada', {path: `products/${product.id}`});
  const field = page.getByRole('textbox');
  await expect(rowWith(page, 'Welcome')).toContainText('Maker');
  await field.fill('Half a thought');

  await button(page, "Options for ada's comment").click();
  await button(page, 'Edit').click();
  await expect(field).toBeFocused();
  await expect(field).toHaveValue('Frist');
  await field.fill('First');
  await page.keyboard.press('Control+Enter');
  await expect(rowWith(page, 'First')).toContainText('edited');
  await expect(field).toHaveValue('Half a thought');

  await demo.setClock(`${demo.today}T12:30:00Z`);
  await page.reload();
  await expect(rowWith(page, 'First')).toContainText(/\d\dm/);
  await button(page, "Options for ada's comment").click();
  await expect(button(page, 'Delete')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, 'Delete').click();
  await button(page, 'Delete comment').click();
  await expect(page.getByTestId('comment')).toContainText('[deleted]');
  await expect(heading(page, '1 comment')).toBeVisible();
});

test('a link opens at a reply deep in an old thread, and a new reply shows there too', async ({
  app,
  page,
  demo,
}) => {
  const product = await demo.product();
  const teo = await demo.member('teo');
  const {id: parentId} = await say(teo, product, 'The oldest');
  for (let number = 1; number <= 22; number += 1) {
    await say(teo, product, `Comment ${number}.`);
    await say(teo, product, `Reply ${number}.`, {parentId});
  }
  const {id} = await say(await demo.member('rin'), product, 'The one', {
    parentId,
  });

  await app.signIn('ada', {path: `products/${product.id}?comment=${id}`});
  await expect(rowWith(page, 'The one')).toBeInViewport({ratio: 1});
  await expect(rowWith(page, 'The one')).toHaveAttribute(
    'aria-current',
    'true',
  );
  await expectAccessible(page);

  await button(page, 'Reply to rin').click();
  await send(page, 'Agreed');
  await expect(
    page.getByTestId('reply').filter({hasText: 'Agreed'}),
  ).toBeInViewport();
  await button(page, 'Show more replies').click();
  await expect(rowWith(page, 'Reply 11.')).toBeVisible();
  await expect(button(page, 'Show more replies')).toBeHidden();

  await button(page, 'Reply to teo')
    .and(rowWith(page, 'Reply 11.').getByRole('button'))
    .click();
  await button(page, 'Cancel reply').click();
  await send(page, 'A new thread');
  await expect(rowWith(page, 'A new thread')).toBeInViewport();
});

test('older comments load as the list is scrolled', async ({
  app,
  page,
  demo,
}) => {
  const product = await demo.product();
  const teo = await demo.member('teo');
  for (let number = 1; number <= 45; number += 1) {
    await say(teo, product, `Comment ${number}.`);
  }
  await app.open(`products/${product.id}?comment=gone`);
  await expect(page.getByRole('alert')).toHaveText(
    'This comment is no longer available.',
  );

  await rowWith(page, 'Comment 45.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await rowWith(page, 'Comment 1.').count()).toBe(1);
  }).toPass();
});

test('offline, comments stay readable and a post is refused but kept', async ({
  app,
  page,
  demo,
}) => {
  const product = await demo.product();
  await say(await demo.member('teo'), product, 'Why?');
  await app.signIn('ada', {path: `products/${product.id}`});
  await expect(rowWith(page, 'Why?')).toBeVisible();

  await app.setOnline(false);
  await expect(
    page.getByText('Offline', {exact: true}).filter({visible: true}),
  ).toBeVisible();
  await send(page, 'Later');

  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('Later');
  await expect(rowWith(page, 'Why?')).toBeVisible();
});
