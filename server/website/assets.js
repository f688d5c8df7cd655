import {hash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import fastifyStatic from '@fastify/static';
import {sharedBody} from '../platform/sharedReply.js';

const STYLES = join(import.meta.dirname, 'styles');
const DOMAIN = join(import.meta.dirname, '../../domain');
// The picker's script filters with the same code as the app.
const SHARED_MODULES = ['categoryFinder.js', 'searchText.js'];

const stylesheet = readdirSync(STYLES)
  .sort()
  .map(file => readFileSync(join(STYLES, file), 'utf8'))
  .join('\n');

export const STYLESHEET_PATH = `/assets/site-${hash('sha1', stylesheet).slice(0, 10)}.css`;

/** Route options for an address whose content never changes. */
export const KEPT_FOR_GOOD = {
  onSend: async (request, reply) => {
    if (reply.statusCode < 400) {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    }
  },
};

/** The files in styles/ as one stylesheet, and those in public/ as they are. */
export const assets = async (app, {context}) => {
  app.register(fastifyStatic, {
    root: join(import.meta.dirname, 'public'),
    prefix: '/assets/',
    wildcard: false,
  });
  for (const file of SHARED_MODULES) {
    app.get(`/domain/${file}`, (request, reply) =>
      reply.sendFile(file, DOMAIN),
    );
  }
  app.get(
    STYLESHEET_PATH,
    KEPT_FOR_GOOD,
    sharedBody(context, 'text/css; charset=utf-8', () => stylesheet),
  );
  app.get('/favicon.ico', (request, reply) =>
    reply.redirect('/app/apple-touch-icon.png'),
  );
};
