export {routes} from './routes.js';
export {readDay, readTrending} from './service.js';
export {readDayStamp} from './stamp.js';
