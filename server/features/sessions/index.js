export {guardRoutes, refuseSuspended} from './guard.js';
export {findViewer, openSession} from './service.js';
