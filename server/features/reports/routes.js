import {REPORT_REASONS, REPORT_TARGET_TYPES} from '../../../domain/reports.js';
import * as schema from '../../platform/schemas.js';
import {fileReport} from './service.js';

export const routes = async (app, {context}) => {
  app.post(
    '/reports',
    {
      config: {access: 'member'},
      preHandler: app.limit.posts,
      schema: {
        summary: 'Report a product, comment or member; 409 while one is open',
        body: schema.object(
          {
            targetType: schema.oneOf(REPORT_TARGET_TYPES),
            targetId: schema.id,
            reason: schema.oneOf(Object.keys(REPORT_REASONS)),
          },
          {note: schema.nullable(schema.text)},
        ),
        response: {201: schema.object({id: schema.id, status: schema.text})},
      },
    },
    async ({viewer, body}, reply) =>
      reply.code(201).send(await fileReport(context, viewer.memberId, body)),
  );
};
