export {DATE_ORDERS} from './dates.js';
export {importArchive} from './service.js';
