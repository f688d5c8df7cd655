import {api, path} from './api';

// A photo on a slow connection needs longer than any other request.
const UPLOAD_TIMEOUT = 90_000;

export const meService = {
  get: () => api.get('/me'),
  update: fields => api.patch('/me', fields),
  setAvatar: file => {
    const form = new FormData();
    form.append('avatar', file);
    return api.putForm('/me/avatar', form, {timeout: UPLOAD_TIMEOUT});
  },
  removeAvatar: () => api.delete('/me/avatar'),
  relations: () => api.get('/me/relations'),
  relationTo: memberId => api.get(path`/me/relations/${memberId}`),
  /** `list` is `launches`, `feed` or `upvotes`. */
  products: (list, cursor) => api.get(path`/me/${list}`, {params: {cursor}}),
  markFeedSeen: readAt => api.post('/me/feed/seen', {readAt}),
  suggestions: () => api.get('/me/suggestions'),
};
