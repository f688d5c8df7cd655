import {notFound} from '../../platform/errors.js';
import {findImage} from './service.js';

// A changed picture gets a new id, so an address never changes its content.
const HEADERS = {
  'content-type': 'image/webp',
  'cache-control': 'public, max-age=31536000, immutable',
  'x-content-type-options': 'nosniff',
};

export const sendImage = (reply, bytes) => reply.headers(HEADERS).send(bytes);

export const imageRoutes = async (app, {context}) => {
  app.get('/images/:id.webp', async (request, reply) => {
    const image = await findImage(context, request.params.id);
    if (!image) {
      throw notFound('This image');
    }
    return sendImage(reply, image.bytes);
  });
};
