import {createCategoryFinder} from '../../../domain/categoryFinder.js';
import {listCategories} from '../categories/index.js';

const finders = new WeakMap();

/** A finder that lasts as long as the cached list that it was made from. */
export const categoryFinder = async context => {
  const categories = await listCategories(context);
  if (!finders.has(categories)) {
    finders.set(categories, createCategoryFinder(categories));
  }
  return finders.get(categories);
};

export const findCategories = async (context, readings) => {
  const found = readings.flatMap(await categoryFinder(context));
  return [...new Map(found.map(category => [category.id, category])).values()];
};
