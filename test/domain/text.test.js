import assert from 'node:assert/strict';
import {test} from 'node:test';
import {checkField, FIELDS} from '../../domain/fields.js';
import {parseLink} from '../../domain/links.js';
import {monogramOf} from '../../domain/monogram.js';
import {textLength} from '../../domain/text.js';

const FAMILY = '👩‍👩‍👧‍👦';

test('length counts what a reader sees, trimmed, with one character per line end', () => {
  assert.equal(textLength(` ${FAMILY}🇳🇿e\u0301\r\nx `), 5);
});

test('2,000 family emoji make a comment, and one more does not', () => {
  assert.equal(
    checkField(FIELDS.comment, FAMILY.repeat(2000)).value,
    FAMILY.repeat(2000),
  );
  assert.equal(
    checkField(FIELDS.comment, FAMILY.repeat(2001)).problem,
    'Comment can be at most 2,000 characters.',
  );
});

test('one letter under thousands of marks is too long', () => {
  assert.match(
    checkField(FIELDS.tagline, `a${'\u0301'.repeat(5000)}`).problem,
    /at most 80/,
  );
});

test('text with nothing to see counts as empty', () => {
  for (const text of [' \n', '\u0000', '\u200b\u3164']) {
    assert.equal(
      checkField(FIELDS.displayName, text).problem,
      "Name can't be empty.",
    );
  }
});

test('a one-line field folds line ends, and a handle drops its @ and capitals', () => {
  assert.equal(
    checkField(FIELDS.tagline, 'Calm\r\n  notes').value,
    'Calm notes',
  );
  assert.equal(checkField(FIELDS.handle, ' @Mara_O ').value, 'mara_o');
  assert.match(checkField(FIELDS.handle, 'mara o').problem, /only letters/);
});

test('a link is read as people type it', () => {
  assert.deepEqual(
    [
      'example.com',
      'example.com:8080/a',
      'HTTP://Example.com/A?b',
      'bücher.example',
    ].map(parseLink),
    [
      'https://example.com/',
      'https://example.com:8080/a',
      'http://example.com/A?b',
      'https://xn--bcher-kva.example/',
    ],
  );
});

test('only http and https websites are links', () => {
  const others = [
    'javascript:alert(1)',
    'ftp://example.com',
    'mara@example.com',
    'https://a.com@b.com',
    'notes',
    'two words.com',
  ];
  assert.deepEqual(others.filter(parseLink), []);
});

test('a monogram takes whole characters from the first and last word', () => {
  assert.deepEqual(
    ['mara de okafor', 'Pinglet', `${FAMILY} club`].map(
      name => monogramOf(name).letters,
    ),
    ['MO', 'P', `${FAMILY}C`],
  );
});
