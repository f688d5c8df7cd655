import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {MAX_IMAGE_BYTES} from '../../../domain/fields.js';
import {useSignInServer} from '../../support/signIn.js';

const picture = await sharp({
  create: {width: 40, height: 40, channels: 3, background: 'teal'},
})
  .png()
  .toBuffer();

const startImageHost = async answers => {
  const requests = [];
  const host = createServer((request, response) => {
    requests.push(request.url);
    answers[request.url](response);
  }).listen(0, '127.0.0.1');
  await once(host, 'listening');
  after(() => host.close().closeAllConnections());
  return {url: `http://127.0.0.1:${host.address().port}`, requests};
};

const stranger = await startImageHost({
  '/good': response => response.end(picture),
});
const imageHost = await startImageHost({
  '/good': response => response.end(picture),
  '/text': response => response.end('not a picture'),
  '/missing': response => response.writeHead(404).end(picture),
  '/huge': response =>
    response.end(Buffer.concat([picture], MAX_IMAGE_BYTES + 1)),
  '/endless': response => response.write(picture),
  '/moved': response =>
    response.writeHead(302, {location: `${stranger.url}/good`}).end(),
});

const server = await useSignInServer({
  env: {
    GOOGLE_AVATAR_ORIGIN: imageHost.url,
    GITHUB_AVATAR_ORIGIN: imageHost.url,
    X_AVATAR_ORIGIN: imageHost.url,
  },
});

test("a provider's avatar is taken once, and served from Sunup's own address", async () => {
  const profile = {picture: `${imageHost.url}/good`};
  for (const provider of ['google', 'github', 'x']) {
    const first = await server.signIn(provider, 'ada', profile);
    const second = await server.signIn(provider, 'ada', profile);

    assert.equal(new URL(first.avatarUrl).origin, server.url);
    assert.equal(second.avatarUrl, first.avatarUrl);
    assert.equal((await fetch(first.avatarUrl)).status, 200);
  }
  assert.equal(imageHost.requests.length, 3);
});

test('an avatar that is broken, huge, endless or elsewhere is left out, and the sign-in succeeds', async () => {
  const paths = ['/text', '/missing', '/huge', '/endless', '/moved'];
  const addresses = [
    ...paths.map(path => imageHost.url + path),
    `${stranger.url}/good`,
    'no address',
  ];
  for (const [index, address] of addresses.entries()) {
    const member = await server.signIn('github', `member${index}`, {
      picture: address,
    });
    assert.equal(member.avatarUrl, null, address);
  }
  assert.deepEqual(stranger.requests, []);
});
