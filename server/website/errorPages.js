import {Refusal} from '../platform/errors.js';
import {refuse} from '../platform/refuse.js';
import {HTML, render} from './render.js';

const HEADLINES = {
  401: {title: "You're signed out", icon: 'account-outline'},
  403: {title: "That isn't allowed", icon: 'lock-outline'},
  404: {title: 'Nothing on this horizon', icon: 'telescope'},
  429: {title: 'One moment', icon: 'timer-sand'},
  500: {title: 'Something went wrong', icon: 'weather-cloudy-alert'},
  503: {title: 'Back in a moment', icon: 'weather-cloudy-clock'},
};
const ANY_OTHER = {title: "That didn't work", icon: 'alert-circle-outline'};
const STALE_FORM =
  'That form has expired. Go back, reload the page and send it again.';

export const noSuchPage = () =>
  new Refusal(404, 'not_found', 'There is no page at this address.');

export const answerErrorsWithPages = (app, context) => {
  app.setErrorHandler((error, request, reply) => {
    const {status, message} = refuse(error, request, reply);
    return reply.type(HTML).send(
      render(context, 'error', {
        ...(HEADLINES[status] ?? ANY_OTHER),
        status,
        message: /^FST_CSRF/.test(error.code) ? STALE_FORM : message,
      }),
    );
  });
  app.setNotFoundHandler(() => {
    throw noSuchPage();
  });
};
