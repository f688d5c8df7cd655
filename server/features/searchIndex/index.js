export {hasWordStarting} from './keys.js';
export {bestMatches, entriesMatching, keepWordStarts} from './read.js';
export {MEMBERS, PRODUCTS} from './shelves.js';
export {
  indexMembers,
  indexProducts,
  unindexMembers,
  unindexProducts,
} from './write.js';
