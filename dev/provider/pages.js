import {Eta} from 'eta';
import {monogramOf} from '../../domain/monogram.js';
import {PROVIDER_NAMES} from '../../domain/providers.js';

const eta = new Eta({views: import.meta.dirname, cache: true});

const sendPage = (reply, template, data) =>
  reply.type('text/html; charset=utf-8').send(eta.render(template, data));

/** The account prompt. Each choice repeats the request with an answer added. */
export const sendChoice = (reply, {provider, logins, query}) => {
  const linkWith = answer => `?${new URLSearchParams({...query, ...answer})}`;
  return sendPage(reply, 'choice', {
    providerName: PROVIDER_NAMES[provider],
    fields: query,
    cancelLink: linkWith({cancel: 1}),
    logins: logins.map(({login, name, note}) => ({
      name,
      note,
      link: linkWith({login_hint: login, name}),
      ...monogramOf(name),
    })),
  });
};

/** A page that posts `fields` to `action` by itself, as Apple's does. */
export const sendFormPost = (reply, action, fields) =>
  sendPage(reply, 'formPost', {action, fields});
