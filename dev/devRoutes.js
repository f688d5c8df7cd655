import {utc} from '@date-fns/utc';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {
  createProduct,
  productDetailSchema,
} from '../server/features/products/index.js';
import {invalid} from '../server/platform/errors.js';
import {newId} from '../server/platform/ids.js';
import * as schema from '../server/platform/schemas.js';

const launchBody = schema.object(
  {name: schema.text, tagline: schema.text, launchDay: schema.day},
  {
    description: schema.text,
    websiteUrl: schema.text,
    makerIds: schema.arrayOf(schema.id),
    categoryIds: schema.arrayOf(schema.id),
  },
);

const clockBody = schema.object({now: schema.text});

/** What tests and people trying the demo may do, and no real server allows. */
export const devRoutes = async (app, {context}) => {
  app.post(
    '/launches',
    {schema: {body: launchBody, response: {201: productDetailSchema}}},
    ({body}, reply) => {
      reply.code(201);
      return createProduct(context, {
        websiteUrl: `https://${newId()}.example.com`,
        ...body,
      });
    },
  );

  app.put(
    '/clock',
    {schema: {body: clockBody, response: {200: clockBody}}},
    async ({body}) => {
      const now = parseISO(body.now, {in: utc});
      if (!isValid(now)) {
        throw invalid('now must be an ISO time, such as 2026-03-10T12:00:00Z.');
      }
      context.clock.set(now);
      context.cache.clear();
      // The first round may be one that began before the clock moved.
      await context.jobs.runDue();
      await context.jobs.runDue();
      return {now: context.clock.now()};
    },
  );
};
