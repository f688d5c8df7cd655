import {api, path} from './api';

export const followService = {
  set: (makerId, following) =>
    api[following ? 'put' : 'delete'](path`/follows/${makerId}`),
};
