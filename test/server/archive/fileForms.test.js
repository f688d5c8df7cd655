import assert from 'node:assert/strict';
import {truncateSync} from 'node:fs';
import {describe, test} from 'node:test';
import {importArchive} from '../../../server/features/archive/index.js';
import {csvOf, HEADER, writeFile} from './files.js';
import {board, context, countRows, run, storedDays} from './importer.js';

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
