import {isDay} from '../../domain/days.js';
import {invalid} from './errors.js';

export const PAGE_SIZE = 20;

/** The optional query fields of every paged route. */
export const pageQuery = {
  cursor: {type: 'string', maxLength: 400},
  limit: {type: 'integer', minimum: 1, maximum: 100, default: PAGE_SIZE},
};

const isText = value => typeof value === 'string';

const KEY_KINDS = {
  id: value => isText(value) && /^[\w-]+$/.test(value),
  day: value => isText(value) && isDay(value),
  time: value =>
    isText(value) &&
    isDay(value.slice(0, 10)) &&
    new Date(value).toJSON() === value,
  count: value => Number.isInteger(value) && Math.abs(value) < 2 ** 31,
};

const decode = cursor => {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    return null;
  }
};

/**
 * The sort key that a page starts after, or null for the first page.
 * `kinds` says what each part must be, such as `['time', 'id']`.
 */
export const readCursor = (cursor, kinds) => {
  if (!cursor) {
    return null;
  }
  const key = decode(cursor);
  if (
    !Array.isArray(key) ||
    !kinds.every((kind, i) => KEY_KINDS[kind](key[i]))
  ) {
    throw invalid("That page marker isn't valid. Start from the first page.");
  }
  return key;
};

/** A page from up to `limit + 1` rows; the extra one shows that more follow. */
export const toPage = (rows, limit, keyOf) => ({
  items: rows.slice(0, limit),
  nextCursor:
    rows.length > limit
      ? Buffer.from(JSON.stringify(keyOf(rows[limit - 1]))).toString(
          'base64url',
        )
      : null,
});

export const wholeList = items => ({items, nextCursor: null});
