import {api, path} from './api';

export const memberService = {
  get: idOrHandle => api.get(path`/users/${idOrHandle}`),
  /** `list` is `products`, `followers` or `following`. */
  list: (idOrHandle, list, cursor) =>
    api.get(path`/users/${idOrHandle}/${list}`, {params: {cursor}}),
};
