import {api, path} from './api';

export const searchService = {
  best: q => api.get('/search', {params: {q}}),
  group: (group, q, cursor) =>
    api.get(path`/search/${group}`, {params: {q, cursor}}),
};
