// How text is compared in search, the same for what is stored and what is typed.

// Accents, Hebrew and Arabic vowel points, and characters that have no shape.
const IGNORED =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|[\u00ad\u0640\u2060\u200b-\u200f]/g;

// Unicode has no decomposition for these.
const PLAIN_FORMS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

// Thai, Lao, Burmese, Khmer, kana and Han are written without spaces.
const UNSPACED_RUN =
  /([\u0e01-\u0edf\u1000-\u1049\u1780-\u17e9\u3041-\u30fa\u30fc\u3400-\u9fff]+)/;

// C, C# and C++ are three words, and so is each emoji.
const WORD =
  /[\p{L}\p{N}\p{M}]+(?:[#+]+(?![a-z\d#+]))?|[\u2600-\u27bf\u{1f300}-\u{1faff}]/gu;
const EMOJI = /^[\u2600-\u27bf\u{1f300}-\u{1faff}]/u;

/** Text without case or accents. */
export const foldText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(HAS_PLAIN_FORM, letter => PLAIN_FORMS[letter])
    .replace(/\s+/g, ' ')
    .trim();

const pairsOf = run => [...run].map((_, at) => run.slice(at, at + 2));

/** The words of folded text. Without spaces, any two neighbours count as one. */
export const wordsOf = folded =>
  folded
    .split(UNSPACED_RUN)
    .flatMap((part, at) => (at % 2 ? pairsOf(part) : (part.match(WORD) ?? [])));

/**
 * A name or a query in the three forms that are compared: `exact`, its `words`,
 * and `joined`, in which "E-Commerce" and "ecommerce" are the same.
 */
export const toPhrase = text => {
  const exact = foldText(text);
  const letters = (exact.match(WORD) ?? []).filter(word => !EMOJI.test(word));
  return {
    exact,
    words: wordsOf(exact),
    joined: letters.join('') || exact.replace(/ /g, ''),
  };
};
