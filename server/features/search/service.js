import {FIELDS} from '../../../domain/fields.js';
import {toPhrase} from '../../../domain/searchText.js';
import {readFields} from '../../platform/fields.js';
import {
  PAGE_SIZE,
  readCursor,
  toPage,
  wholeList,
} from '../../platform/paging.js';
import {findCategories} from './categories.js';
import {GROUPS} from './groups.js';
import {correctTypo} from './typos.js';

const SHOWN = {products: 6, makers: 4, categories: 8};

/** Runs `find` on what was typed and, if that finds nothing, on what it may have meant. */
const forgivingATypo = async (context, typed, find) => {
  const phrase = toPhrase(readFields({q: FIELDS.search}, {q: typed}).q);
  const groups = await Promise.all(find([phrase]));
  const readings =
    groups.flat().length > 0 ? [] : await correctTypo(context, phrase);
  if (readings.length === 0) {
    return {groups, corrected: false};
  }
  const close = await Promise.all(find(readings));
  return {groups: close, corrected: close.flat().length > 0};
};

/** The best few of each group. `corrected` says that a typo was forgiven. */
export const search = async (context, typed) => {
  const {groups, corrected} = await forgivingATypo(context, typed, readings => [
    GROUPS.products.find(context, {readings, limit: SHOWN.products}),
    GROUPS.makers.find(context, {readings, limit: SHOWN.makers}),
    findCategories(context, readings),
  ]);
  const [products, makers, categories] = groups;
  return {
    products,
    makers,
    categories: categories.slice(0, SHOWN.categories),
    corrected,
  };
};

/** A page of all the matching `products` or `makers`. */
export const searchGroup = async (
  context,
  group,
  {q, cursor, limit = PAGE_SIZE},
) => {
  const {find, keyOf, keyKinds} = GROUPS[group];
  const after = readCursor(cursor, keyKinds)?.slice(0, keyKinds.length);
  const {groups} = await forgivingATypo(context, q, readings => [
    find(context, {readings, after, limit: limit + 1}),
  ]);
  return toPage(groups[0], limit, keyOf);
};

export const searchCategories = async (context, typed) => {
  const {groups} = await forgivingATypo(context, typed, readings => [
    findCategories(context, readings),
  ]);
  return wholeList(groups[0]);
};
