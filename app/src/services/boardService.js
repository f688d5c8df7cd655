import {api, path} from './api';

export const boardService = {
  /** `day` may be "today". With `previous`, the day before comes along. */
  day: (day, params) => api.get(path`/days/${day}`, {params}),
  trending: period => api.get('/trending', {params: {period}}),
};
