export {
  adjustCommentCounts,
  adjustVoteCounts,
  lockProducts,
} from './counters.js';
export {checkProduct} from './draft.js';
export {productNotFound, readAnyProduct, readProduct} from './read.js';
export {productDetailSchema, routes} from './routes.js';
export {
  dayRank,
  fromProductsAbove,
  isPublic,
  productColumns,
  productFields,
  productSchema,
  rankOrder,
  readCategoryLabels,
  selectProductList,
  selectProductPage,
  selectProducts,
  unrankedColumns,
} from './shape.js';
export {websiteKey} from './website.js';
export {
  createProduct,
  deleteProducts,
  insertProducts,
  removeMaker,
  setProductHidden,
  updateProduct,
} from './write.js';
