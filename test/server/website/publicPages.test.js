import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {storeImage} from '../../../server/features/images/index.js';
import {setProductHidden} from '../../../server/features/products/index.js';
import {TODAY, useTestServer} from '../../support/server.js';
import {visitor, webMember} from '../../support/website.js';

const server = await useTestServer({
  env: {OPERATOR_NAME: 'Dawn Collective', CONTACT_EMAIL: 'hello@dawn.example'},
});
const guest = visitor(server.url);

const LISTS = [
  '/',
  `/days/${TODAY}`,
  '/makers/ada',
  '/categories/monitoring',
  '/feed.xml',
  '/makers/ada/feed.xml',
  '/categories/monitoring/feed.xml',
  '/sitemap-2026-03.xml',
];

const launchByAda = async () => {
  const ada = await webMember(server, 'Ada');
  const launch = draft =>
    server.product({makerIds: [ada.id], categoryIds: ['monitoring'], ...draft});
  return {ada, launch, product: await launch()};
};

const tagOf = (page, property) =>
  page.html.match(new RegExp(`property="${property}" content="(.*?)"`))[1];
const addressesIn = page =>
  [...page.html.matchAll(/<loc>(.*?)</g)].map(match => match[1]);

test('public pages are the same bytes for everyone and set no cookie', async () => {
  const {ada, product} = await launchByAda();
  for (const path of [
    ...LISTS,
    `/products/${product.id}`,
    '/terms',
    '/privacy',
  ]) {
    const [forMember, forGuest] = [
      await ada.web.get(path),
      await guest.get(`${path}?other`),
    ];
    assert.equal(forGuest.status, 200, path);
    assert.equal(forMember.html, forGuest.html, path);
    assert.deepEqual(forGuest.headers.getSetCookie(), []);
    assert.match(
      forGuest.headers.get('content-security-policy'),
      /default-src 'none';script-src 'self';/,
    );
  }
});

test('a scheduled or hidden product is on no page, feed, sitemap or badge', async () => {
  const {launch, product} = await launchByAda();
  const unseen = [await launch({launchDay: '2026-03-11'}), await launch()];
  await setProductHidden(server.context, unseen[1].id, true);
  for (const path of LISTS) {
    const {html} = await guest.get(path);
    assert.deepEqual(
      [product, ...unseen].map(({id}) => html.includes(id)),
      [true, false, false],
      path,
    );
  }
  for (const {id} of unseen) {
    assert.equal((await guest.get(`/products/${id}`)).status, 404);
    assert.equal((await guest.get(`/products/${id}/badge.svg`)).status, 404);
  }
});

test('each page has one canonical address and a title to share', async () => {
  const {product} = await launchByAda();
  const pages = [
    ['/days/today', `/days/${TODAY}`, 'Launches on March 10, 2026'],
    [`/products/${product.id}?ref=x`, `/products/${product.id}`, 'Ledgerleaf'],
    ['/makers/@ADA', '/makers/ada', 'Ada (@ada)'],
    [
      '/categories/monitoring?sort=votes',
      '/categories/monitoring',
      'Monitoring',
    ],
  ];
  for (const [path, canonical, title] of pages) {
    const page = await guest.get(path);
    assert.ok(
      page.html.includes(`rel="canonical" href="${server.url}${canonical}"`),
      path,
    );
    assert.equal(tagOf(page, 'og:title'), title);
  }
});

test("a shared link unfurls with a card, which shows the product's logo", async () => {
  const logo = sharp({
    create: {width: 256, height: 256, channels: 3, background: 'lime'},
  });
  const logoId = await storeImage(server.context, await logo.webp().toBuffer());
  const greens = [];
  for (const {id} of [await server.product({logoId}), await server.product()]) {
    const response = await fetch(
      tagOf(await guest.get(`/products/${id}`), 'og:image'),
    );
    const card = sharp(await response.arrayBuffer());
    const {format, width, height} = await card.metadata();
    assert.deepEqual([format, width, height], ['jpeg', 1200, 630]);
    const [red, green] = await card
      .extract({left: 600, top: 315, width: 1, height: 1})
      .raw()
      .toBuffer();
    greens.push(green - red > 200);
  }
  assert.deepEqual(greens, [true, false]);
});

test('the badge shows the present rank and votes, on any site', async () => {
  await server.product({votes: 2});
  const {id} = await server.product({votes: 1});
  const badge = () => guest.get(`/products/${id}/badge.svg`);
  assert.match((await badge()).text, /#2 on Sunup, with 1 upvote/);
  await server.addVotes(id, 2);
  const {text, headers} = await badge();
  assert.match(text, /#1 on Sunup, with 3 upvotes/);
  assert.equal(headers.get('cross-origin-resource-policy'), 'cross-origin');
});

test('the sitemap has a part for each month with public launches', async () => {
  const {launch} = await launchByAda();
  const {id} = await launch({launchDay: '2020-01-31'});
  await launch({launchDay: '2020-02-01'});
  await launch({launchDay: '2026-04-01'});
  const absolute = path => server.url + path;
  assert.deepEqual(
    addressesIn(await guest.get('/sitemap.xml')),
    ['pages', '2020-01', '2020-02', '2026-03'].map(name =>
      absolute(`/sitemap-${name}.xml`),
    ),
  );
  assert.deepEqual(
    addressesIn(await guest.get('/sitemap-2020-01.xml')),
    ['/days/2020-01-31', `/products/${id}`, '/makers/ada'].map(absolute),
  );
  assert.ok(
    addressesIn(await guest.get('/sitemap-pages.xml')).includes(
      absolute('/categories/monitoring'),
    ),
  );
});

test('an address with nothing behind it gets the 404 page', async () => {
  const paths = [
    '/nope',
    '/days/2026-03-11',
    '/days/2019-12-31',
    '/days/2026-02-30',
    '/products/nope',
    '/makers/nobody',
    '/categories/nope',
    '/sitemap-2026-13.xml',
    '/cards/nope.jpg',
  ];
  for (const path of paths) {
    const {status, text} = await guest.get(path);
    assert.equal(status, 404, path);
    assert.match(text, /See today's launches/);
  }
});

test("the terms and the privacy policy give the operator's contact", async () => {
  for (const path of ['/terms', '/privacy']) {
    assert.match(
      (await guest.get(path)).text,
      /run by Dawn Collective\..*hello@dawn\.example/,
    );
  }
});

test('another loopback name is sent to the public address', async () => {
  for (const url of ['/submit?a=1', '/app/']) {
    const {headers} = await server.app.inject({
      url,
      headers: {host: 'localhost:4000'},
    });
    assert.equal(headers.location, server.url + url);
  }
});
