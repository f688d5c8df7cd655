import {unescape} from 'node:querystring';
import {parseLink} from '../../../domain/links.js';
import {foldText} from '../../../domain/searchText.js';

const BETWEEN_WORDS = /[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}]+/gu;
// Written without spaces, so each character has to count as a word.
const STANDS_ALONE =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{Extended_Pictographic}]/gu;
const HOST_CHARACTERS = /[\p{L}\p{M}\p{N}\p{Cf}.。．-]+/gu;
const LONGEST_HOST = 253;

/** The words of `text`, one space apart, with no case, accents or punctuation. */
export const plainWords = text =>
  foldText(text)
    .replace(STANDS_ALONE, ' $& ')
    .replace(BETWEEN_WORDS, ' ')
    .trim();

/** The host that an address or a bare domain names, without `www`. */
export const hostOf = text => {
  const link = parseLink(text);
  return link && new URL(link).hostname.replace(/^www\.(?=.+\.)|\.$/g, '');
};

/** Every host that `text` mentions, as a link or in passing. */
export const hostsIn = text =>
  (unescape(text).match(HOST_CHARACTERS) ?? [])
    .flatMap(run => run.split(/\.{2,}/))
    .map(run => run.slice(-LONGEST_HOST).replace(/^[.-]+|[.-]+$/g, ''))
    .filter(run => /[.。．]/.test(run))
    .map(hostOf)
    .filter(Boolean);
