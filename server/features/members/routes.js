import multipart from '@fastify/multipart';
import {MAX_IMAGE_BYTES} from '../../../domain/fields.js';
import {invalid} from '../../platform/errors.js';
import {imageTooLarge} from '../../platform/images.js';
import * as schema from '../../platform/schemas.js';
import {AVATAR_FIELD, removeAvatar, setAvatar} from './avatar.js';
import {readMe, updatePrefs, updateProfile} from './me.js';
import {memberFields} from './shape.js';

const prefsFields = {
  upvotes: schema.boolean,
  comments: schema.boolean,
  follows: schema.boolean,
};

export const meSchema = schema.object({
  ...memberFields,
  websiteUrl: schema.text,
  suspended: schema.boolean,
  moderator: schema.boolean,
  providers: schema.arrayOf(schema.text),
  prefs: schema.object(prefsFields),
});

const readUpload = async request => {
  try {
    const file = await request.file();
    return await file.toBuffer();
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? imageTooLarge(AVATAR_FIELD)
      : invalid('Send the picture as the only part of a multipart form.', {
          field: AVATAR_FIELD,
        });
  }
};

export const routes = async (app, {context}) => {
  await app.register(multipart, {
    limits: {parts: 1, fileSize: MAX_IMAGE_BYTES},
  });

  app.get(
    '/me',
    {
      config: {access: 'account'},
      schema: {summary: 'The signed-in member', response: {200: meSchema}},
    },
    ({viewer}) => readMe(context, viewer.memberId),
  );

  app.patch(
    '/me',
    {
      config: {access: 'member'},
      schema: {
        summary: "Change the member's name, handle, bio or website",
        body: schema.object(
          {},
          {
            displayName: schema.text,
            handle: schema.text,
            bio: schema.text,
            websiteUrl: schema.text,
          },
        ),
        response: {200: meSchema},
      },
    },
    ({viewer, body}) => updateProfile(context, viewer.memberId, body),
  );

  app.patch(
    '/me/prefs',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Switch kinds of push on or off',
        body: schema.object({}, prefsFields),
        response: {200: schema.object(prefsFields)},
      },
    },
    ({viewer, body}) => updatePrefs(context, viewer.memberId, body),
  );

  app.put(
    '/me/avatar',
    {
      config: {access: 'member'},
      preHandler: app.limit.uploads,
      schema: {
        summary: 'Replace the avatar with the one file in a multipart form',
        consumes: ['multipart/form-data'],
        response: {200: meSchema},
      },
    },
    async request => {
      const {memberId} = request.viewer;
      await setAvatar(context, memberId, await readUpload(request));
      return readMe(context, memberId);
    },
  );

  app.delete(
    '/me/avatar',
    {
      config: {access: 'member'},
      schema: {summary: 'Remove the avatar', response: {200: meSchema}},
    },
    async ({viewer}) => {
      await removeAvatar(context, viewer.memberId);
      return readMe(context, viewer.memberId);
    },
  );
};
