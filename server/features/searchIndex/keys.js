import {foldText, toPhrase, wordsOf} from '../../../domain/searchText.js';

// A key is a band, a mark for its kind, and text.
const EXACT_NAME = '=';
const JOINED_NAME = '^';
const INSIDE_NAME = '~';
const WORD = ' ';

/** Stands where the database puts a band's digit. Stored text never holds it. */
export const BAND = '\u0001';

const LONGEST_KEY = 64;
const LONGEST_WORD_TO_LOOK_INSIDE = 24;
// Further words narrow less than they cost to look up, so rows are checked for them.
const WORDS_LOOKED_UP = 3;

const shorten = text =>
  text.length > LONGEST_KEY ? [...text].slice(0, LONGEST_KEY).join('') : text;

const key = (kind, text) => BAND + kind + shorten(text);

const nameKeys = ({exact, joined, words}) => [
  key(EXACT_NAME, exact),
  key(JOINED_NAME, joined),
  ...words.map(word => key(WORD, word)),
];

const endingsOf = word => {
  const letters = [...word].slice(0, LONGEST_WORD_TO_LOOK_INSIDE);
  return letters.slice(2).map((_, at) => letters.slice(at + 1).join(''));
};

export const productKeys = ({name, tagline, description}) => {
  const phrase = toPhrase(name);
  return [
    ...nameKeys(phrase),
    ...phrase.words.flatMap(endingsOf).map(end => key(INSIDE_NAME, end)),
    ...wordsOf(foldText(`${tagline} ${description}`)).map(word =>
      key(WORD, word),
    ),
  ];
};

export const memberKeys = ({displayName, handle}) =>
  [displayName, handle, `@${handle}`].map(toPhrase).flatMap(nameKeys);

export const wordsAmong = keys =>
  keys.filter(text => text[1] === WORD).map(text => text.slice(2));

// Queries are tsquery text. Quoted, whatever was typed is only ever a key.
const has = (kind, text) => `'${key(kind, text).replace(/['\\]/g, '\\$&')}'`;
const starts = (kind, text) => `${has(kind, text)}:*`;
const anyOf = queries => `(${[...new Set(queries)].join('|')})`;
const allOf = queries => `(${[...new Set(queries)].join('&')})`;

export const hasWord = word => has(WORD, word);
export const hasWordStarting = word => starts(WORD, word);

/**
 * The ways of matching, best first, as `{lookUp, check}` queries. `readings`
 * are phrases that differ in at most one word; any of them may match.
 */
export const tiersFor = (readings, {insideNames}) => {
  const [{words, joined}] = readings;
  const inAny = query => anyOf(readings.map(query));
  const eachWord = [...words.keys()]
    .sort((a, b) => words[b].length - words[a].length)
    .map(at => ({
      length: words[at].length,
      query: inAny(reading => hasWordStarting(reading.words[at])),
    }));
  // A single letter starts a word in nearly everything.
  const telling = eachWord
    .filter(({length}, at) => at === 0 || length > 1)
    .slice(0, WORDS_LOOKED_UP);
  const everyOf = some => allOf(some.map(word => word.query));

  const tiers = [
    {lookUp: inAny(reading => has(EXACT_NAME, reading.exact))},
    joined && {lookUp: inAny(reading => starts(JOINED_NAME, reading.joined))},
    words.length > 0 && {lookUp: everyOf(telling), full: everyOf(eachWord)},
    insideNames &&
      joined.length > 1 && {
        lookUp: inAny(reading => starts(INSIDE_NAME, reading.joined)),
      },
  ].filter(Boolean);

  const matches = tiers.map(tier => tier.full ?? tier.lookUp);
  return tiers.map(({lookUp}, at) => ({
    lookUp,
    check: allOf([
      matches[at],
      ...matches.slice(0, at).map(better => `!${better}`),
    ]),
  }));
};
