import {customAlphabet} from 'nanoid';
import slugify from 'slugify';
import {checkField, FIELDS} from '../../../domain/fields.js';
import {cleanLine, firstCharacters} from '../../../domain/text.js';

const NAMELESS = 'New member';
const HANDLE_OF_LAST_RESORT = 'member';
const MOST_DIGITS = 12;

const randomDigits = customAlphabet('0123456789');

const toDisplayName = text =>
  checkField(
    FIELDS.displayName,
    firstCharacters(cleanLine(text), FIELDS.displayName.max),
  ).value;

const toStem = text =>
  checkField(FIELDS.handle, text).value ??
  slugify(text.normalize(), {lower: true, strict: true});

/** A display name and the stem of a handle, from whatever is known of someone. */
export const deriveNames = ({name, login}) => {
  const known = [name, login].filter(Boolean).map(String);
  const stems = known.map(toStem).filter(Boolean);
  return {
    displayName: known.map(toDisplayName).find(Boolean) ?? NAMELESS,
    stem:
      stems.findLast(stem => stem.length >= FIELDS.handle.min) ??
      stems.at(-1) ??
      HANDLE_OF_LAST_RESORT,
  };
};

/** The stem itself on the first attempt, then with ever more random digits. */
export const proposeHandle = (stem, attempt) => {
  const suffix =
    attempt === 1 && stem.length >= FIELDS.handle.min
      ? ''
      : `-${randomDigits(Math.min(attempt, MOST_DIGITS))}`;
  return stem.slice(0, FIELDS.handle.max - suffix.length) + suffix;
};
