import {join, sep} from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import {redirectToPublicUrl} from './canonicalHost.js';

const BUILD = join(import.meta.dirname, '../../app/dist');
const UNLISTED = {schema: {hide: true}};
const BUILT_FILE = /^([\w-]+\/)?[\w.-]+\.(css|js|png|svg|woff2)$/;

// The names under assets/ change with their content.
const CACHING = {
  assets: 'public, max-age=31536000, immutable',
  fonts: 'public, max-age=2592000',
};

const setCaching = (reply, path) => {
  const folder = path.split(sep).at(-2);
  reply.header('cache-control', CACHING[folder] ?? 'no-cache');
};

/** The phone app's browser build, at /app/ and at each screen's address below it. */
export const browserApp = async (app, {context}) => {
  app.addHook('onRequest', redirectToPublicUrl(context.settings));
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        connectSrc: [
          "'self'",
          context.settings.PUBLIC_URL.replace('http', 'ws'),
        ],
        fontSrc: ["'self'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        scriptSrc: ["'self'"],
        // React Native for Web writes its style sheet as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    // A sign-in window must still reach the app after its visit to a provider.
    crossOriginOpenerPolicy: false,
  });
  await app.register(fastifyStatic, {
    root: BUILD,
    serve: false,
    preCompressed: true,
    setHeaders: setCaching,
  });

  app.get('/app', UNLISTED, (request, reply) => reply.redirect('/app/', 301));
  app.get('/app/*', UNLISTED, (request, reply) => {
    const path = request.params['*'];
    return reply.sendFile(BUILT_FILE.test(path) ? path : 'index.html');
  });
};
