import {api, path} from './api';

export const categoryService = {
  list: () => api.get('/categories'),
  get: idOrSlug => api.get(path`/categories/${idOrSlug}`),
  products: (idOrSlug, params) =>
    api.get(path`/categories/${idOrSlug}/products`, {params}),
};
