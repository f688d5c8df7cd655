import helmet from '@fastify/helmet';
import {assets} from './assets.js';
import {redirectToPublicUrl} from './canonicalHost.js';
import {answerErrorsWithPages} from './errorPages.js';
import {memberPages} from './memberPages/index.js';
import {publicPages} from './publicPages/index.js';

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      // The last two show a logo that is chosen but not stored yet.
      imgSrc: ["'self'", 'data:', 'blob:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // A maker may see that a visitor came from Sunup, but not from which page.
  referrerPolicy: {policy: 'strict-origin-when-cross-origin'},
  strictTransportSecurity: {includeSubDomains: false},
  xFrameOptions: {action: 'deny'},
};

/** Everything outside the API and the browser app. */
export const website = async (app, {context}) => {
  await app.register(helmet, SECURITY_HEADERS);
  app.addHook('onRequest', redirectToPublicUrl(context.settings));
  answerErrorsWithPages(app, context);
  app.register(assets, {context});
  app.register(publicPages, {context});
  app.register(memberPages, {context});
};
