import {api} from './api';

export const reportService = {
  send: report => api.post('/reports', report),
};
