export {CATALOGUE, prepare} from './catalogue.js';
export {readCategory} from './detail.js';
export {
  addCategory,
  CATEGORY_FIELDS,
  CATEGORY_ICONS,
  renameCategory,
} from './edit.js';
export {categoryFields, listCategories} from './list.js';
export {matchCategories} from './match.js';
export {listCategoryProducts} from './products.js';
export {routes} from './routes.js';
