import {api, path} from './api';

const page = (route, cursor) => api.get(route, {params: {cursor}});

export const commentService = {
  list: (productId, cursor) =>
    page(path`/products/${productId}/comments`, cursor),
  unanswered: (productId, cursor) =>
    page(path`/products/${productId}/comments/unanswered`, cursor),
  replies: (id, cursor) => page(path`/comments/${id}/replies`, cursor),
  thread: id => api.get(path`/comments/${id}/thread`),
  post: (productId, comment) =>
    api.post(path`/products/${productId}/comments`, comment),
  edit: (id, body) => api.patch(path`/comments/${id}`, {body}),
  remove: id => api.delete(path`/comments/${id}`),
};
