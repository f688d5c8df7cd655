import {pageQuery} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {deleteComment, editComment} from './amend.js';
import {postComment} from './post.js';
import {listComments, listReplies, listUnanswered, readThread} from './read.js';
import {commentSchema} from './shape.js';

const params = schema.object({id: schema.id});
const querystring = schema.object({}, pageQuery);
const optionalId = schema.nullable(schema.id);

const viewerOf = request => request.viewer?.memberId ?? null;

const productView = request => ({
  productId: request.params.id,
  viewerId: viewerOf(request),
});

const commentView = request => ({
  commentId: request.params.id,
  viewerId: viewerOf(request),
});

const listOptions = (summary, more) => ({
  config: {access: 'viewer'},
  schema: {
    summary,
    params,
    querystring,
    response: {200: schema.listOf(commentSchema, more)},
  },
});

export const routes = async (app, {context}) => {
  app.get(
    '/products/:id/comments',
    listOptions("A product's comments, newest first, with their first replies"),
    request => listComments(context, productView(request), request.query),
  );

  app.get(
    '/products/:id/comments/unanswered',
    listOptions('The comments that no maker of the product has answered', {
      count: schema.integer,
    }),
    request => listUnanswered(context, productView(request), request.query),
  );

  app.get(
    '/comments/:id/replies',
    listOptions("A comment's replies, oldest first"),
    request => listReplies(context, commentView(request), request.query),
  );

  app.get(
    '/comments/:id/thread',
    {
      config: {access: 'viewer'},
      schema: {
        summary: 'A comment or reply, and the thread that holds it',
        params,
        response: {
          200: schema.object({thread: commentSchema, comment: commentSchema}),
        },
      },
    },
    request => readThread(context, commentView(request)),
  );

  app.post(
    '/products/:id/comments',
    {
      config: {access: 'member'},
      preHandler: app.limit.posts,
      schema: {
        summary: 'Comment or reply; a repeated clientId is stored once',
        params,
        body: schema.object(
          {body: schema.text},
          {parentId: optionalId, replyToId: optionalId, clientId: optionalId},
        ),
        response: {201: commentSchema},
      },
    },
    (request, reply) => {
      reply.code(201);
      return postComment(context, {
        ...request.body,
        productId: request.params.id,
        authorId: viewerOf(request),
      });
    },
  );

  app.patch(
    '/comments/:id',
    {
      config: {access: 'member'},
      preHandler: app.limit.posts,
      schema: {
        summary: "Edit one's own comment in its first 15 minutes",
        params,
        body: schema.object({body: schema.text}),
        response: {200: commentSchema},
      },
    },
    request => editComment(context, commentView(request), request.body.body),
  );

  app.delete(
    '/comments/:id',
    {
      config: {access: 'member'},
      schema: {
        summary: "Delete one's own comment",
        params,
        response: {204: schema.noContent},
      },
    },
    async (request, reply) => {
      await deleteComment(context, commentView(request));
      return reply.code(204).send();
    },
  );
};
