import {createRequire} from 'node:module';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import {api} from '../server/api.js';
import {memberSchema} from '../server/features/members/index.js';
import {productSchema} from '../server/features/products/index.js';
import {addLimits} from '../server/platform/limits.js';
import {refusal} from '../server/platform/schemas.js';
import {readSettings} from '../server/platform/settings.js';

export const OPEN_API_FILE = new URL('../docs/openapi.yaml', import.meta.url);

const {description, version} = createRequire(import.meta.url)(
  '../package.json',
);

const SESSION = {session: []};
const SECURITY = {
  anyone: [],
  viewer: [{}, SESSION],
  member: [SESSION],
  account: [SESSION],
};

const NAMES = new Map([
  [productSchema, 'Product'],
  [memberSchema, 'Member'],
  [refusal, 'Refusal'],
]);

const withReferences = schemas =>
  cloneDeepWith(schemas, part =>
    NAMES.has(part) ? {$ref: NAMES.get(part)} : undefined,
  );

const describeRoute = ({schema, url, route}) => ({
  url,
  schema: {
    ...schema,
    tags: [url.split('/')[2]],
    security: SECURITY[route.config.access],
    response: withReferences({...schema.response, default: refusal}),
  },
});

/** The OpenAPI description of the routes, from their own schemas. */
export const describeApi = async () => {
  const settings = readSettings({});
  const app = Fastify();
  NAMES.forEach(($id, schema) => app.addSchema({$id, ...schema}));
  await app.register(swagger, {
    refResolver: {buildLocalReference: schema => schema.$id},
    transform: describeRoute,
    openapi: {
      info: {title: 'Sunup', description, version},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
  });
  await addLimits(app, settings);
  await app.register(api, {prefix: '/api', context: {settings}}).ready();
  const yaml = app.swagger({yaml: true});
  await app.close();
  return yaml;
};
