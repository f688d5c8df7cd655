import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import sharp from 'sharp';
import {MAX_IMAGE_BYTES} from '../../../domain/fields.js';
import {readAnyProduct} from '../../../server/features/products/index.js';
import {TODAY, useTestServer} from '../../support/server.js';
import {LAUNCH, problemAt, webMember} from '../../support/website.js';

const server = await useTestServer();
const listProducts = () => server.context.db.rows(sql`select * from products`);
const fileOf = bytes => new File([bytes], 'logo.png');
const LOGO = fileOf(
  await sharp({
    create: {width: 40, height: 40, channels: 3, background: 'teal'},
  })
    .png()
    .toBuffer(),
);

test('the form offers today to 90 days ahead, starts on tomorrow and counts launches', async () => {
  await server.product({launchDay: '2026-03-11'});
  const {html} = await (await webMember(server)).web.get('/submit');
  const days = [...html.matchAll(/<option value="(.*?)"/g)].map(
    match => match[1],
  );
  assert.deepEqual(
    [days.length, days[0], days.at(-1)],
    [91, TODAY, '2026-06-08'],
  );
  assert.match(html, /selected>Tomorrow, Mar 11 · 1 launch</);
});

test('a launch is stored tidied, and is public from its day on', async () => {
  const ada = await webMember(server);
  const id = await ada.launch({name: '  Pinglet ', description: 'One\r\nTwo'});
  assert.equal((await server.guest.get(`/products/${id}`)).status, 404);

  server.clock.set('2026-03-11T00:00:01Z');
  const {body} = await server.guest.get(`/products/${id}`);
  assert.deepEqual(
    [
      body.name,
      body.description,
      body.websiteUrl,
      body.makerIds,
      body.voteCount,
    ],
    ['Pinglet', 'One\nTwo', 'https://pinglet.example/', [ada.id], 0],
  );
});

test('extra fields buy no votes and name no makers', async () => {
  const [ada, teo] = [await webMember(server), await server.member()];
  const id = await ada.launch({
    carriedVotes: 99,
    voteCount: 99,
    makerIds: teo.id,
  });
  const {voteCount, makerIds} = await readAnyProduct(server.context, id);
  assert.deepEqual([voteCount, makerIds], [0, [ada.id]]);
});

test('each wrong value is refused at its field', async () => {
  const ada = await webMember(server);
  const wrong = [
    ['name', ' ', /can't be empty/],
    ['tagline', 'x'.repeat(81), /at most 80/],
    ['websiteUrl', 'javascript:alert(1)', /web address/],
    ['categoryIds', [], /at least one/],
    [
      'categoryIds',
      ['monitoring', 'devops', 'analytics', 'accounting'],
      /at most 3/,
    ],
    ['categoryIds', ['no-such'], /from the list/],
    ['launchDay', '2026-03-09', /from today to 90 days/],
    ['launchDay', '2026-06-09', /from today to 90 days/],
    ['launchDay', '2026-04-31', /from today to 90 days/],
    ['logo', fileOf('not a picture'), /isn't an image/],
    ['logo', fileOf(Buffer.alloc(MAX_IMAGE_BYTES + 5000)), /at most 10 MB/],
  ];
  for (const [field, value, message] of wrong) {
    const page = await ada.submit({[field]: value});
    assert.equal(page.status, 422);
    assert.match(problemAt(page, field), message);
    assert.match(page.text, /Checks every minute\./);
  }
  assert.deepEqual(await listProducts(), []);
});

test('a refused form shows all its problems and keeps what was typed, the logo too', async () => {
  const ada = await webMember(server);
  const page = await ada.submit({
    tagline: '',
    websiteUrl: 'no site',
    launchDay: '2026-04-01',
    logo: LOGO,
  });
  assert.match(page.text, /2 fields need another look/);
  for (const kept of [
    /value="Pinglet"/,
    /value="no site"/,
    /"2026-04-01" selected/,
    /"monitoring"[^>]* checked/,
  ]) {
    assert.match(page.html, kept);
  }

  await ada.web.send('/submit', LAUNCH, page);
  const [{logoId}] = await listProducts();
  const image = await fetch(`${server.url}/images/${logoId}.webp`);
  assert.equal(image.status, 200);
});

test('one form sent five times at once makes one product', async () => {
  const {web} = await webMember(server);
  const form = await web.get('/submit');
  const pages = await Promise.all(
    Array.from({length: 5}, () => web.send('/submit', LAUNCH, form)),
  );
  const products = await listProducts();
  assert.equal(products.length, 1);
  for (const page of pages) {
    assert.equal(page.location, `/launches/${products[0].id}?done=submit`);
  }
});

test('a member gets one launch on a day, also when two are sent at once', async () => {
  const ada = await webMember(server);
  await ada.web.get('/submit');
  const pages = await Promise.all(
    ['one.example', 'two.example'].map(websiteUrl => ada.submit({websiteUrl})),
  );
  const refused = pages.filter(page => page.status !== 303);
  assert.equal(refused.length, 1);
  assert.match(
    problemAt(refused[0], 'launchDay'),
    /already have a launch on that day/,
  );
  await ada.launch({websiteUrl: 'three.example', launchDay: '2026-03-12'});
});

test('a website waits six months, however it is spelt, and the refusal links to its launch', async () => {
  const ada = await webMember(server);
  const {id} = await server.product({
    websiteUrl: 'https://pinglet.example',
    launchDay: '2025-09-11',
    makerIds: [ada.id],
  });
  const page = await ada.submit({
    websiteUrl: 'HTTP://WWW.Pinglet.example/?utm_source=x',
  });
  assert.match(problemAt(page, 'websiteUrl'), /already launched/);
  assert.ok(page.html.includes(`href="/products/${id}"`));

  server.clock.set('2026-03-11T00:00:01Z');
  assert.equal((await ada.submit()).status, 303);
});

test("one's own scheduled website is refused, and another member's stays secret", async () => {
  const [ada, teo] = [await webMember(server), await webMember(server)];
  const id = await ada.launch();
  const again = await ada.submit({launchDay: '2026-03-20'});
  assert.match(problemAt(again, 'websiteUrl'), /You already have a launch/);
  assert.ok(again.html.includes(`href="/launches/${id}"`));
  assert.equal((await teo.submit()).status, 303);
});
