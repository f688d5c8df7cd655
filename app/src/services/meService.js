import {api} from './api';

export const meService = {
  get: () => api.get('/me'),
  relations: () => api.get('/me/relations'),
};
