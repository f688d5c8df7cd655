import {pruneAttempts} from './attempts.js';
import {revokeDueGrants} from './grants.js';

export {ATTEMPT_MINUTES, startSignIn} from './attempts.js';
export {removeIdentitiesOf, saveIdentity} from './identities.js';
export {listProviders, readProviders as prepare} from './providers/index.js';
export {routes} from './routes.js';
export {finishSignIn} from './signIn.js';

export const start = context => {
  const {jobs} = context;
  jobs.every(600, 'prune sign-in attempts', () => pruneAttempts(context));
  jobs.every(30, 'revoke grants', () => revokeDueGrants(context));
};
