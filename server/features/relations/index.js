export {moveFollowers, removeRelationsOf, setFollowing} from './follows.js';
export {routes} from './routes.js';
