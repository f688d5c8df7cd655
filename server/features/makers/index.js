export {assignMaker} from './assign.js';
export {listLaunchesOf, listOwnLaunches} from './launches.js';
export {readProfile} from './profile.js';
export {routes} from './routes.js';
