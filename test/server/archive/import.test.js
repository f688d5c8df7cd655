import assert from 'node:assert/strict';
import {symlinkSync, writeFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {describe, test} from 'node:test';
import {sql} from 'kysely';
import sharp from 'sharp';
import {
  deleteProducts,
  updateProduct,
} from '../../../server/features/products/index.js';
import {TODAY} from '../../support/server.js';
import {scratchFolder} from '../../support/storage.js';
import {csvOf, FOLDER, HEADER, writeFile} from './files.js';
import {
  board,
  context,
  countRows,
  detailOf,
  EXAMPLE,
  guest,
  run,
  server,
} from './importer.js';

describe('an import', () => {
  test('puts the example file on its boards, with makers, categories and votes', async () => {
    assert.deepEqual((await run(EXAMPLE)).totals, {
      added: 4,
      known: 0,
      invalid: 0,
    });
    const items = await board();
    assert.deepEqual(
      items.map(({name, voteCount}) => [name, voteCount]),
      [
        ['Ledgerleaf', 1204],
        ['Pinglet', 187],
      ],
    );
    const quillbox = await detailOf((await board('2023-11-28'))[0]);
    assert.deepEqual(
      quillbox.makers.map(maker => maker.displayName),
      ['Rin Sato', 'Zoë Müller'],
    );
    assert.deepEqual(
      quillbox.categories.map(({slug}) => slug),
      ['writing', 'email'],
    );
    assert.equal(
      (await guest.get('/search?q=quillbox')).body.products[0].id,
      quillbox.id,
    );
    assert.equal(await countRows('activity'), 0);
  });

  test('adds later votes to those that it carried over', async () => {
    await run(csvOf({votes: 40}));
    const [{id}] = await board();
    const {body} = await (await server.member()).put(`/votes/${id}`);
    assert.equal(body.voteCount, 41);
  });

  test("ranks equal votes in the file's order", async () => {
    const names = ['E', 'A', 'D', 'B', 'F', 'C'];
    await run(csvOf(...names.map(name => ({name}))));
    assert.deepEqual(
      (await board()).map(({name}) => name),
      names,
    );
  });

  test('adds nothing the second time, even after edits and deletions', async () => {
    await run(EXAMPLE);
    const [edited, deleted] = await board();
    await updateProduct(context, edited.id, {
      websiteUrl: 'moved.example.com',
      launchDay: '2024-03-06',
    });
    await deleteProducts(context, [deleted.id]);
    assert.deepEqual((await run(EXAMPLE)).totals, {
      added: 0,
      known: 4,
      invalid: 0,
    });
    assert.equal(await countRows('products'), 3);
  });

  test('takes one launch per website and day, however the website is spelled', async () => {
    await server.product({
      websiteUrl: 'posted.example.com',
      launchDay: '2024-03-05',
    });
    const {totals, problems} = await run(
      csvOf(
        {website: 'one.example.com'},
        {website: 'HTTP://www.One.example.com/?utm_source=x'},
        {website: 'one.example.com', 'launch day': '2025-01-01'},
        {website: 'posted.example.com'},
      ),
    );
    assert.deepEqual(totals, {added: 2, known: 2, invalid: 0});
    assert.deepEqual(problems, [
      {
        row: 3,
        message:
          'It has the website and launch day of row 2, so it is left out.',
      },
    ]);
  });

  test('matches makers with imported profiles, never with a member', async () => {
    const member = await server.member('Mara');
    await run(csvOf({makers: 'Mara'}));
    await run(csvOf({website: 'other.example.com', makers: 'mara; @Mara'}));
    const [first, second] = await board();
    assert.deepEqual(second.makerIds, first.makerIds);
    assert.notEqual(first.makerIds[0], member.id);
  });

  test('matches categories by name, slug and alias', async () => {
    const {aliases} = await context.db.row(
      sql`select aliases from categories where slug = 'accounting'`,
    );
    await run(csvOf({categories: `AI ASSISTANTS; no-code; ${aliases[0]}`}));
    const [{categories}] = await board();
    assert.deepEqual(
      categories.map(({slug}) => slug),
      ['ai-assistants', 'no-code', 'accounting'],
    );
  });

  test('changes nothing in a dry run', async () => {
    assert.equal((await run(EXAMPLE, {dryRun: true})).totals.added, 4);
    assert.equal(await countRows('members'), 0);
    assert.equal((await run(EXAMPLE)).totals.added, 4);
  });

  test("takes logos from the file's folder, and from nowhere else", async () => {
    const png = await sharp({
      create: {width: 8, height: 8, channels: 3, background: 'teal'},
    })
      .png()
      .toBuffer();
    const outside = join(scratchFolder(), 'outside.png');
    writeFileSync(outside, png);
    symlinkSync(outside, join(FOLDER, 'link.png'));
    writeFile(png, 'logo.png');
    writeFile('not a picture', 'notes.png');
    const logos = [
      '.\\logo.png',
      '',
      outside,
      relative(FOLDER, outside),
      'link.png',
      'gone.png',
      '.',
      'notes.png',
    ];
    const {problems} = await run(csvOf(...logos.map(logo => ({logo}))), {
      skipInvalid: true,
    });
    assert.deepEqual(
      problems.map(({row, column}) => [row, column]),
      [4, 5, 6, 7, 8, 9].map(row => [row, 'logo']),
    );
    const [drawn, plain] = await board();
    assert.equal(
      (await fetch(drawn.logoUrl)).headers.get('content-type'),
      'image/webp',
    );
    assert.equal(plain.logoUrl, null);
  });
});

describe('invalid rows', () => {
  const MIXED = csvOf(
    {makers: 'Rin Sato'},
    {name: '', tagline: 'x'.repeat(81)},
    {'launch day': '2024-02-30'},
    {'launch day': '25/03/19'},
    {website: 'javascript:alert(1)'},
    {categories: 'Acounting'},
    {votes: '1.2E+03'},
    {votes: '-3'},
    {votes: '5', 'launch day': TODAY},
    {name: 'Caf\ufffd'},
  );

  test('are each named with column and cause, and stop the whole file', async () => {
    const {refusal, problems} = await run(MIXED);
    const expected = [
      /^3 name: Name can't be empty/,
      /^3 tagline: .*at most 80 characters/,
      /^4 launch day: "2024-02-30" isn't a date/,
      /^5 launch day: .* from 2020-01-01 on/,
      /^6 website: Enter a web address/,
      /^7 categories: "Acounting" isn't a category. The nearest is "Accounting"/,
      /^8 votes: .*written in full/,
      /^9 votes: "-3" isn't a whole number/,
      /^10 votes: Only a launch on a past day/,
      /^11 name: Some characters were lost/,
    ];
    assert.equal(problems.length, expected.length);
    problems.forEach(({row, column, message}, index) =>
      assert.match(`${row} ${column}: ${message}`, expected[index]),
    );
    assert.match(refusal, /9 invalid rows/);
    for (const table of ['products', 'members', 'imported_rows']) {
      assert.equal(await countRows(table), 0);
    }
  });

  test('can be skipped', async () => {
    assert.deepEqual((await run(MIXED, {skipInvalid: true})).totals, {
      added: 1,
      known: 0,
      invalid: 9,
    });
    assert.equal((await board()).length, 1);
  });

  test('include one whose unquoted comma would lose text', async () => {
    const {problems} = await run(
      `${HEADER},description\nA,B,2024-03-05,a.example.com,Small, fast`,
    );
    assert.match(problems[0].message, /more cells than the header/);
  });
});
