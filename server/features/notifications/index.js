export {start} from './outbox.js';
export {
  matchActivityToComments,
  recordComment,
  recordFollow,
  recordUpvotes,
  withdrawFollow,
  withdrawUpvotes,
} from './record.js';
export {routes} from './routes.js';
