import {api, path} from './api';

export const voteService = {
  set: (productId, voted) =>
    api.request({
      method: voted ? 'put' : 'delete',
      url: path`/votes/${productId}`,
    }),
};
