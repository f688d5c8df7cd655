import {api, bearer} from './api';

export const authService = {
  providers: () => api.get('/auth/providers'),
  start: (provider, client) => api.post(`/auth/${provider}/start`, {client}),
  finish: (provider, proof) => api.post(`/auth/${provider}`, proof),
  closeSession: token => api.delete('/session', {headers: bearer(token)}),
};
