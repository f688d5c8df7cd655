import assert from 'node:assert/strict';
import {readFileSync, symlinkSync, truncateSync, writeFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {describe, test} from 'node:test';
import {sql} from 'kysely';
import sharp from 'sharp';
import {importArchive} from '../../../server/features/archive/index.js';
import {
  deleteProducts,
  updateProduct,
} from '../../../server/features/products/index.js';
import {TODAY, useTestServer} from '../../support/server.js';
import {scratchFolder} from '../../support/storage.js';
import {csvOf, FOLDER, HEADER, runImport, writeFile} from './files.js';

const EXAMPLE = readFileSync(
  new URL('../../../docs/launches.example.csv', import.meta.url),
);

const server = await useTestServer();
const {context, guest} = server;

const run = (content, options) => runImport(context, content, options);
const board = async (day = '2024-03-05') =>
  (await guest.get(`/days/${day}`)).body.items;
const detailOf = async ({id}) => (await guest.get(`/products/${id}`)).body;
const countRows = async table =>
  (await context.db.row(sql`select count(*) from ${sql.table(table)}`)).count;
const storedDays = async () =>
  (
    await context.db.rows(
      sql`select launch_day from products order by length(name), name`,
    )
  ).map(product => product.launchDay);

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

describe('a file reads like a clean one with', () => {
  const TAGLINE = 'Menus; prices, and a 27" 看板 🍜';
  const lines = (delimiter, votes = '1204') =>
    [
      [...HEADER.split(','), 'votes'],
      [
        'Café',
        `"${TAGLINE.replace('"', '""')}"`,
        '2024-03-05',
        'cafe.example.com',
        `"${votes}"`,
      ],
    ].map(cells => cells.join(delimiter));
  const [header, row] = lines(',');

  const FORMS = {
    semicolons: lines(';').join('\n'),
    'tabs and no quotes': `${lines('\t')[0]}\nCafé\t${TAGLINE}\t2024-03-05\tcafe.example.com\t1204`,
    'spaces around its cells': lines(' , ').join('\n'),
    'a byte order mark and Windows line ends': `\ufeff${header}\r\n${row}\r\n`,
    'other spellings of its headers': ` NAME ,Tag Line,Launch_Day,WebSite,Votes\n${row}`,
    'a title and empty rows': `Launches, 2020 to 2024\n\n${lines(';').join('\n;;;;\n')}\n \n`,
    'an extra column': `id,${header}\n7,${row}`,
    'its header repeated': `${header}\n${row}\n${header}`,
    ...Object.fromEntries(
      ['1,204', '1.204', '1\u202f204', '1204.0', '1.204E+03'].map(votes => [
        `${votes} votes`,
        lines(',', votes).join('\n'),
      ]),
    ),
  };

  for (const [form, content] of Object.entries(FORMS)) {
    test(form, async () => {
      assert.deepEqual((await run(content)).totals, {
        added: 1,
        known: 0,
        invalid: 0,
      });
      const [{name, tagline, voteCount}] = await board();
      assert.deepEqual([name, tagline, voteCount], ['Café', TAGLINE, 1204]);
    });
  }

  test('headers that --column maps', async () => {
    await run(csvOf({'Product Name': 'Pinglet'}), {
      columns: ['name=product name'],
    });
    assert.equal((await board())[0].name, 'Pinglet');
  });
});

describe('launch days', () => {
  const datesOf = (...dates) =>
    csvOf(...dates.map(date => ({'launch day': date})));

  test('are the same however they are spelled', async () => {
    const spellings =
      `2024/3/5; 20240305; 5 March 2024; 05-Mar-24; Mar. 5, 2024; 2024年3月5日;
      Tuesday, March 5th, 2024; 5th of MARCH 2024; 45356; 45356.75; 1709640000; 2024-03-05 23:59;
      2024-03-05T00:00:00.000Z; 2024-03-04T22:30:00-05:00; Wed, 06 Mar 2024 08:00:00 +0900;
      March 5, 2024 at 3:04 PM; 2024-03-05 10:00:00+00`.split(/;\s+/);
    assert.deepEqual((await run(datesOf(...spellings))).problems, []);
    assert.deepEqual(
      await storedDays(),
      spellings.map(() => '2024-03-05'),
    );
  });

  test('take their order from any row that settles it', async () => {
    await run(datesOf('04/03/2024', '25/03/2024'));
    assert.deepEqual(await storedDays(), ['2024-03-04', '2024-03-25']);
  });

  test('that read two ways wait for --date-order', async () => {
    const content = datesOf('2024-03-25', '04/03/2024');
    assert.equal(
      (await run(content, {skipInvalid: true})).refusal,
      'Row 3, launch day: "04/03/2024" can be read in more than one way. Run again with ' +
        '--date-order dmy for 2024-03-04 or --date-order mdy for 2024-04-03.',
    );
    await run(content, {dateOrder: 'mdy'});
    assert.deepEqual(await storedDays(), ['2024-03-25', '2024-04-03']);
  });

  test('in a column of mixed orders are not guessed', async () => {
    const {refusal} = await run(datesOf('25/03/24', '03/26/24', '04/03/24'));
    assert.match(refusal, /^Row 4, .*--date-order/);
  });
});

describe('a whole file is refused, with the cause, when it', () => {
  const ROW = 'Café,B,2024-03-05,a.example.com';
  const CASES = [
    [
      'is in Latin-1',
      Buffer.from(`${HEADER}\n${ROW}`, 'latin1'),
      /isn't UTF-8.*"CSV UTF-8"/,
    ],
    ['is in UTF-16', Buffer.from(HEADER, 'utf16le'), /UTF-8.*"CSV UTF-8"/],
    ['is empty', '', /no header row/],
    [
      'lacks a column',
      `name;tagline;date;website`,
      /"launch day".*--column "launch day=HEADER"/,
    ],
    ['has a column twice', `${HEADER},Name`, /two columns headed "name"/],
    [
      'never closes a quote',
      `${HEADER}\n${ROW}\n"${ROW}\n${ROW}`,
      /^Row 3 has a quote/,
    ],
    [
      'lets a quote swallow a row',
      `${HEADER}\n"${ROW}\nC,"D, E",2024-03-05,b.example.com`,
      /^Row 2 has a quote/,
    ],
    [
      'has an endless row',
      `${HEADER}\n${'x'.repeat(2 ** 20 + 9)}`,
      /^Row 2 is longer than 1 MB/,
    ],
  ];

  for (const [name, content, message] of CASES) {
    test(name, async () => {
      assert.match((await run(content, {skipInvalid: true})).refusal, message);
      assert.equal(await countRows('products'), 0);
    });
  }

  test('is over 500 MB', async () => {
    const file = writeFile(HEADER);
    truncateSync(file, 500 * 2 ** 20 + 1);
    await assert.rejects(importArchive(context, file, {}), /at most 500 MB/);
  });
});
