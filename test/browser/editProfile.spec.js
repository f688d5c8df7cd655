import sharp from 'sharp';
import {MAX_IMAGE_BYTES} from '../../domain/fields.js';
import {press} from './support/board.js';
import {expect, expectAccessible, test} from './support/index.js';

const field = (page, name) => page.getByRole('textbox', {name});

const choosePhoto = async (page, mimeType, buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: /^(Choose|Change) photo/}).click();
  await (await chooser).setFiles({name: 'me', mimeType, buffer});
};

test.beforeEach(async ({app, page}) => {
  await app.signIn('ada');
  await press(page, 'Edit profile');
});

test('problems stand at their fields and lose nothing, and a saved profile shows at once', async ({
  page,
  demo,
}) => {
  await demo.member('teo');
  await field(page, 'Name').fill('Ada Brandt');
  await field(page, 'Handle').fill('@Teo');
  await field(page, 'Bio').fill('Tiny tools 👩‍👩‍👧');
  await field(page, 'Website').fill('not a site');
  await expect(page.getByText('12 / 300')).toBeVisible();

  await press(page, 'Save');
  await expect(field(page, 'Website')).toHaveAccessibleDescription(
    /web address/,
  );
  await field(page, 'Website').fill('ada.example.com');
  await press(page, 'Save');
  await expect(field(page, 'Handle')).toHaveAccessibleDescription(
    'That handle is taken.',
  );
  await expect(field(page, 'Handle')).toBeFocused();
  await expectAccessible(page);

  await field(page, 'Handle').fill('Brandt');
  await press(page, 'Save');
  await press(page, 'Ada Brandt @brandt');
  await expect(page.getByText('Tiny tools 👩‍👩‍👧')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'ada.example.com'}),
  ).toBeVisible();
});

test('leaving with unsaved edits asks first', async ({page}) => {
  await field(page, 'Name').fill('Someone else');
  await press(page, 'Back');
  await press(page, 'Cancel');
  await expect(field(page, 'Name')).toHaveValue('Someone else');

  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(page.getByRole('button', {name: 'ada @ada'})).toBeVisible();
});

test('a photo can be chosen and removed, and a wrong file is refused in words', async ({
  page,
}) => {
  for (const [mimeType, buffer, message] of [
    ['text/plain', Buffer.from('Dear diary'), "couldn't be opened as an image"],
    ['image/png', Buffer.from('Dear diary'), "isn't an image we can read"],
    ['image/png', Buffer.alloc(MAX_IMAGE_BYTES + 1), 'can be at most 10 MB'],
  ]) {
    await choosePhoto(page, mimeType, buffer);
    await expect(page.getByText(message)).toBeVisible();
  }

  const create = {width: 40, height: 30, channels: 3, background: 'teal'};
  const avatars = page.locator('[style*="/images/"]');
  await choosePhoto(page, 'image/png', await sharp({create}).png().toBuffer());
  await expect(avatars.last()).toBeVisible();
  await press(page, 'Remove photo');
  await expect(avatars).toHaveCount(0);
});
