import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f]/g;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Text as it is stored: trimmed, well formed, with `\n` for line ends. */
export const cleanText = text =>
  text
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(LONE_SURROGATES, '\ufffd')
    .trim();

export const cleanLine = text => cleanText(text).replace(/\s+/g, ' ');

/** Length as a reader counts it: a flag or a family emoji is one character. */
export const textLength = text => countGraphemes(cleanText(text));

export const firstCharacters = (text, count) =>
  [...splitGraphemes(text)].slice(0, count).join('');

export const formatCount = count =>
  count < 1000 ? String(count) : count.toLocaleString('en-US');

/** `countOf(3, 'launch', 'launches')` is "3 launches". */
export const countOf = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;
