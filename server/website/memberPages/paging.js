import {PAGE_SIZE} from '../../platform/paging.js';

/** The page of a list that an address asks for. */
export const pageAskedFor = ({cursor = ''}, limit = PAGE_SIZE) => ({
  cursor: String(cursor),
  limit,
});
