import {api} from './api';

export const prefsService = {
  change: switches => api.patch('/me/prefs', switches),
};
