export {guardRoutes, refuseSuspended} from './guard.js';
export {routes} from './routes.js';
export {
  closeSession,
  closeSessionsOf,
  findViewer,
  openSession,
  SESSION_IDLE_DAYS,
  start,
} from './service.js';
