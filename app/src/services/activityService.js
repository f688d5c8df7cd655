import {api} from './api';

const groups = params => api.get('/activity/groups', {params});

export const activityService = {
  list: cursor => groups({cursor}),
  countUnread: async () => (await groups({limit: 1})).unreadCount,
  markRead: untilId => api.post('/activity/read', {untilId}),
};
