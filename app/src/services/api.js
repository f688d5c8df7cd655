import axios from 'axios';
import {SERVER_URL} from '../constants/serverUrl';
import {createSignal} from '../utils/signal';
import {credentials} from './credentials';

const TIMEOUT = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

export const OFFLINE = {status: 0, code: 'offline', message: "You're offline."};
const TOO_SLOW = {
  status: 0,
  code: 'timeout',
  message: 'Sunup is taking too long to answer.',
};
const UNREADABLE = {code: 'unreadable', message: 'Something went wrong.'};

/** The server's time in epoch milliseconds, each time it answers. */
export const serverAnswered = createSignal();
export const serverUnreachable = createSignal();
/** The server no longer accepts the token that the app holds. */
export const sessionRefused = createSignal();

/** `{status, code, message, field?}`, with a message that is fit to show. */
export class ApiError extends Error {
  constructor({message, ...details}) {
    super(message);
    Object.assign(this, details);
  }
}

export const bearer = token => ({Authorization: `Bearer ${token}`});

const noteAnswer = ({headers}) => {
  const time = Number(headers['x-server-time']);
  if (time) {
    serverAnswered.emit(time);
  }
};

const toApiError = ({response, code, config}) => {
  if (code === 'ETIMEDOUT') {
    return new ApiError(TOO_SLOW);
  }
  const refusal = response?.data?.message && response.data;
  if (!response || (!refusal && GATEWAY_STATUSES.includes(response.status))) {
    serverUnreachable.emit();
    return new ApiError(OFFLINE);
  }
  noteAnswer(response);
  // A late refusal of an earlier session says nothing about this one.
  if (response.status === 401 && config.token === credentials.token()) {
    sessionRefused.emit();
  }
  return new ApiError({...(refusal || UNREADABLE), status: response.status});
};

/** Resolves with the reply's body, and rejects with an ApiError. */
export const api = axios.create({
  baseURL: `${SERVER_URL}/api`,
  timeout: TIMEOUT,
  transitional: {clarifyTimeoutError: true},
});

api.interceptors.request.use(config => {
  config.token = credentials.token();
  if (config.token) {
    config.headers.set(bearer(config.token), false);
  }
  if (config.data === undefined) {
    // axios would label a bodiless PUT as a form, which the API doesn't read.
    config.headers.setContentType(false);
  }
  return config;
});

api.interceptors.response.use(
  response => {
    noteAnswer(response);
    return response.data;
  },
  error => Promise.reject(axios.isCancel(error) ? error : toApiError(error)),
);

/** A template tag for a route, which keeps each value inside its segment. */
export const path = (parts, ...values) =>
  String.raw({raw: parts}, ...values.map(encodeURIComponent));
