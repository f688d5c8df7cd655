export {routes} from './routes.js';
export {
  closeReports,
  closeReportsAbout,
  eraseFromReports,
  fileReport,
} from './service.js';
export {holdTarget, readTargets} from './targets.js';
