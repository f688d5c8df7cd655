import {parseLink} from './links.js';
import {cleanLine, cleanText, countOf, textLength} from './text.js';

export const MAX_CATEGORIES = 3;
export const MAX_MAKERS = 10;
export const MAX_IMAGE_MEGABYTES = 10;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 50;
export const COMMENT_EDIT_MINUTES = 15;

// The longest emoji takes 15 code units; only stacked marks go past this.
const MAX_UNITS_PER_CHARACTER = 16;
const INVISIBLE = /^[\s\u200b-\u200f\u2060\u2800\u3164]*$/;

const LINK = {
  label: 'Website',
  max: 500,
  parse: parseLink,
  hint: 'Enter a web address such as example.com.',
};

/** The rules of each text that people type, for forms and server alike. */
export const FIELDS = {
  productName: {label: 'Name', min: 1, max: 60},
  tagline: {label: 'Tagline', min: 1, max: 80},
  description: {label: 'Description', min: 0, max: 5000, multiline: true},
  productWebsite: {...LINK, min: 1},
  displayName: {label: 'Name', min: 1, max: 50},
  handle: {
    label: 'Handle',
    min: 3,
    max: 30,
    tidy: text => text.replace(/^@/, '').toLowerCase(),
    parse: text => (/^[a-z\d_-]+$/.test(text) ? text : null),
    hint: 'A handle can hold only letters a–z, digits, _ and -.',
  },
  bio: {label: 'Bio', min: 0, max: 300, multiline: true},
  memberWebsite: {...LINK, min: 0},
  comment: {label: 'Comment', min: 1, max: 2000, multiline: true},
  reportNote: {label: 'Note', min: 0, max: 500, multiline: true},
  search: {label: 'Search', min: 2, max: 100},
};

export const PROFILE_FIELDS = {
  displayName: FIELDS.displayName,
  handle: FIELDS.handle,
  bio: FIELDS.bio,
  websiteUrl: FIELDS.memberWebsite,
};

const lengthProblem = ({label, min, max}, text) => {
  const length =
    text.length > max * MAX_UNITS_PER_CHARACTER ? Infinity : textLength(text);
  if (length > max) {
    return `${label} can be at most ${countOf(max, 'character')}.`;
  }
  if (length >= min) {
    return null;
  }
  return min === 1
    ? `${label} can't be empty.`
    : `${label} needs at least ${countOf(min, 'character')}.`;
};

/** Reads typed text by a rule: `{value}` to store, or `{problem}` to show. */
export const checkField = (rule, typed = '') => {
  const cleaned = rule.multiline ? cleanText(typed) : cleanLine(typed);
  const text = INVISIBLE.test(cleaned) ? '' : (rule.tidy?.(cleaned) ?? cleaned);
  const problem = lengthProblem(rule, text);
  if (problem) {
    return {problem};
  }
  const value = rule.parse && text ? rule.parse(text) : text;
  return value === null ? {problem: rule.hint} : {value};
};
