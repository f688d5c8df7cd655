export {routes} from './routes.js';
export {deleteAccount} from './service.js';
