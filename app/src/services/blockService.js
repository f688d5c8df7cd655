import {api, path} from './api';

export const blockService = {
  list: cursor => api.get('/blocks', {params: {cursor}}),
  add: memberId => api.put(path`/blocks/${memberId}`),
  remove: memberId => api.delete(path`/blocks/${memberId}`),
};
