import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import {MAX_IMAGE_BYTES} from '../../../domain/fields.js';
import {tooLarge} from '../../platform/errors.js';
import {imageTooLarge} from '../../platform/images.js';
import {MAX_BODY_BYTES} from '../../platform/limits.js';

// Room for a logo that travels in a hidden field.
const MAX_TEXT_BYTES = 2 * MAX_BODY_BYTES;
// Up to here an oversized image is read and dropped, so that its form can come back.
const MAX_UPLOAD_BYTES = 5 * MAX_IMAGE_BYTES;

const readParts = async request => {
  if (request.headers['content-length'] > MAX_UPLOAD_BYTES) {
    throw imageTooLarge();
  }
  let textBytes = 0;
  for await (const part of request.parts()) {
    if (part.file) {
      const bytes = await part.toBuffer();
      request.upload = part.filename ? bytes : null;
    } else {
      textBytes += Buffer.byteLength(String(part.value));
      request.body.append(part.fieldname, part.value);
    }
    if (textBytes >= MAX_TEXT_BYTES) {
      throw tooLarge('That form holds too much text to send.');
    }
  }
};

/**
 * Makes the body of each POST a URLSearchParams, so a field is always text.
 * The bytes of a chosen file are `request.upload`.
 */
export const readFormBodies = async app => {
  app.removeAllContentTypeParsers();
  await app.register(formbody, {parser: text => new URLSearchParams(text)});
  await app.register(multipart, {
    throwFileSizeLimit: false,
    // One byte over is enough for the image's own check to refuse it.
    limits: {
      files: 1,
      fileSize: MAX_IMAGE_BYTES + 1,
      fieldSize: MAX_TEXT_BYTES,
    },
  });
  app.decorateRequest('upload', null);
  app.addHook('preValidation', async request => {
    if (request.method === 'POST') {
      request.body ??= new URLSearchParams();
    }
    if (request.isMultipart()) {
      await readParts(request);
    }
  });
};
