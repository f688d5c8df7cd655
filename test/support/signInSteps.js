import unescape from 'lodash/unescape.js';
import {apiClient} from './apiClient.js';

const MANUAL = {redirect: 'manual'};

const submitForm = html => {
  const fields = [...html.matchAll(/"hidden" name="(.*?)" value="(.*?)"/g)];
  return fetch(unescape(html.match(/action="(.*?)"/)[1]), {
    ...MANUAL,
    method: 'POST',
    body: new URLSearchParams(
      fields.map(([, name, value]) => [name, unescape(value)]),
    ),
  });
};

/**
 * Plays the browser: answers the local provider with `choice`, such as
 * `{login_hint}`, and gives the URL to which Sunup's callback then redirects.
 */
export const passProvider = async (authorizeUrl, choice) => {
  const page = await fetch(
    `${authorizeUrl}&${new URLSearchParams(choice)}`,
    MANUAL,
  );
  const callback = page.ok
    ? await submitForm(await page.text())
    : await fetch(page.headers.get('location'), MANUAL);
  if (callback.status !== 303) {
    throw new Error(`The callback got status ${callback.status}`);
  }
  return new URL(callback.headers.get('location'));
};

/** The first two steps under `path`: gives the body that the third one takes. */
export const collectCode = async (client, path, choice) => {
  const {body} = await client.post(`${path}/start`, {client: 'phone'});
  const {searchParams} = await passProvider(body.authorizeUrl, choice);
  return {...Object.fromEntries(searchParams), verifier: body.verifier};
};

/** All three steps against the server at `url`. Gives the last one's reply. */
export const signInAt = async (url, provider, login, profile) => {
  const guest = apiClient(url);
  const path = `/auth/${provider}`;
  const choice = {login_hint: login, ...profile};
  return guest.post(path, await collectCode(guest, path, choice));
};
