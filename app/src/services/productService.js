import {api, path} from './api';

export const productService = {
  get: id => api.get(path`/products/${id}`),
  figures: id => api.get(path`/products/${id}/figures`),
};
