import {api} from './api';

export const accountService = {
  signIns: () => api.get('/me/providers'),
  startLink: (provider, client) =>
    api.post(`/me/providers/${provider}/start`, {client}),
  finishLink: (provider, proof) => api.post(`/me/providers/${provider}`, proof),
  unlink: provider => api.delete(`/me/providers/${provider}`),
  delete: () => api.delete('/me'),
};
