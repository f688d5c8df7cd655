import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {MAX_IMAGE_BYTES} from '../../../domain/fields.js';
import {adoptAvatar} from '../../../server/features/members/index.js';
import {useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context, guest} = server;

const picture = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});

const upload = (member, bytes) => {
  const form = new FormData();
  form.append('avatar', new Blob([bytes]), 'me.jpg');
  return member.put('/me/avatar', form);
};

test('an edit tidies what was typed, keeps the other fields and shows at once', async () => {
  const mara = await server.member('Mara');
  await guest.get(`/users/${mara.id}`);
  await mara.patch('/me', {
    handle: ' @Mara_O ',
    websiteUrl: 'mara.example.com',
  });
  await mara.patch('/me', {bio: ' Small tools.\r\n<b>Sharp</b> ones. '});

  for (const {body} of [
    await mara.get('/me'),
    await guest.get(`/users/${mara.id}`),
  ]) {
    assert.equal(body.displayName, 'Mara');
    assert.equal(body.handle, 'mara_o');
    assert.equal(body.bio, 'Small tools.\n<b>Sharp</b> ones.');
    assert.equal(body.websiteUrl, 'https://mara.example.com/');
  }
});

test('a refused edit names its field and changes nothing', async () => {
  await server.member('Teo');
  const mara = await server.member('Mara');
  const before = (await mara.get('/me')).body;
  for (const [field, value, message] of [
    ['handle', 'TEO', /taken/],
    ['handle', 'ab', /at least 3/],
    ['handle', 'a'.repeat(31), /at most 30/],
    ['handle', 'mara o', /only letters/],
    ['displayName', '  ', /can't be empty/],
    ['bio', 'a'.repeat(301), /at most 300/],
    ['websiteUrl', 'javascript:alert(1)', /web address/],
  ]) {
    const {status, body} = await mara.patch('/me', {
      bio: 'New',
      [field]: value,
    });
    assert.deepEqual([status, body.field], [422, field]);
    assert.match(body.message, message);
  }
  assert.deepEqual((await mara.get('/me')).body, before);
});

test('a bio is measured as a reader counts it', async () => {
  const mara = await server.member();
  const bio = '👩‍👩‍👧'.repeat(300);
  assert.equal((await mara.patch('/me', {bio})).body.bio, bio);
});

test('of two members who ask for one handle at once, one gets it', async () => {
  const members = [await server.member(), await server.member()];
  const replies = await Promise.all(
    members.map(member => member.patch('/me', {handle: 'sunny'})),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 422]);
});

test('an edit cannot raise counts or rights', async () => {
  const mara = await server.member();
  await mara.patch('/me', {moderator: true, followerCount: 9});
  const {body} = await mara.get('/me');
  assert.deepEqual([body.moderator, body.followerCount], [false, 0]);
});

test('the three switches start on, and each turns off by itself', async () => {
  const mara = await server.member();
  const all = {upvotes: true, comments: true, follows: true};
  assert.deepEqual((await mara.get('/me')).body.prefs, all);
  for (const kind of Object.keys(all)) {
    const {body} = await mara.patch('/me/prefs', {[kind]: false});
    assert.deepEqual(body, {...all, [kind]: false});
    await mara.patch('/me/prefs', {[kind]: true});
  }
});

test('an avatar is redrawn as a square with no location data', async () => {
  const photo = await picture(900, 600)
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '59/1 20/1 0/1'}})
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  const {body} = await upload(await server.member(), photo);
  const served = await (await fetch(body.avatarUrl)).arrayBuffer();
  const {format, width, height, exif} = await sharp(served).metadata();
  assert.deepEqual(
    [format, width, height, exif],
    ['webp', 256, 256, undefined],
  );
});

test('a replaced or removed avatar is no longer served', async () => {
  const mara = await server.member();
  const photo = await picture(20, 20).png().toBuffer();
  const urls = [
    (await upload(mara, photo)).body.avatarUrl,
    (await upload(mara, photo)).body.avatarUrl,
  ];
  const statuses = () =>
    Promise.all(urls.map(async url => (await fetch(url)).status));
  assert.deepEqual(await statuses(), [404, 200]);

  assert.equal((await mara.delete('/me/avatar')).body.avatarUrl, null);
  assert.deepEqual(await statuses(), [404, 404]);
});

test('a file that is no image, or too large, is refused and the old avatar stays', async () => {
  const mara = await server.member();
  const {avatarUrl} = (await upload(mara, await picture(9, 9).png().toBuffer()))
    .body;
  for (const [bytes, status, message] of [
    ['Dear diary', 422, /isn't an image/],
    ['', 422, /isn't an image/],
    [Buffer.alloc(MAX_IMAGE_BYTES + 1), 413, /at most 10 MB/],
    [await picture(7100, 7100).jpeg().toBuffer(), 413, /50 megapixels/],
  ]) {
    const reply = await upload(mara, bytes);
    assert.equal(reply.status, status);
    assert.match(reply.body.message, message);
  }
  for (const notAFile of [undefined, {avatar: 'me.jpg'}, new FormData()]) {
    assert.equal((await mara.put('/me/avatar', notAFile)).status, 422);
  }
  assert.equal((await mara.get('/me')).body.avatarUrl, avatarUrl);
});

test("a provider's picture fills an empty avatar and never replaces one", async () => {
  const mara = await server.member();
  const photo = await picture(20, 20).png().toBuffer();
  await adoptAvatar(context, mara.id, photo);
  const {avatarUrl} = (await mara.get('/me')).body;
  assert.match(avatarUrl, /\.webp$/);

  await adoptAvatar(context, mara.id, photo);
  assert.equal((await mara.get('/me')).body.avatarUrl, avatarUrl);
});
