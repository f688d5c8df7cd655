import {createCategoryFinder} from '../../../domain/categoryFinder.js';
import {checkField, FIELDS} from '../../../domain/fields.js';
import {toPhrase} from '../../../domain/searchText.js';
import {listCategories} from '../../features/categories/index.js';

const FILTER = {...FIELDS.search, min: 0};

/** What the category picker shows. With no script, its filter comes in the `form`. */
export const loadCategoryPicker = async (context, form) => {
  const categories = await listCategories(context);
  const {value: filter = ''} = checkField(FILTER, form?.get('filter') ?? '');
  const found = filter
    ? createCategoryFinder(categories)(toPhrase(filter))
    : categories;
  return {categories, filter, foundIds: new Set(found.map(({id}) => id))};
};
