import assert from 'node:assert/strict';
import unescape from 'lodash/unescape.js';

const hiddenFieldsOf = html =>
  Object.fromEntries(
    [
      ...html.matchAll(
        /type="hidden" name="(_csrf|formId|keptLogo)" value="(.*?)"/g,
      ),
    ].map(([, name, value]) => [name, unescape(value)]),
  );

const toBody = fields => {
  const hasFile = Object.values(fields).some(value => value instanceof Blob);
  const body = hasFile ? new FormData() : new URLSearchParams();
  for (const [name, values] of Object.entries(fields)) {
    [values].flat().forEach(value => body.append(name, value));
  }
  return body;
};

/**
 * A browser with no script at the website on `url`, signed in as `member` if
 * there is one. A page is `{status, headers, location, html, text}`.
 */
export const visitor = (url, member) => {
  const cookies = new Map(member && [['sunup_session', member.token]]);

  const request = async (path, options) => {
    const response = await fetch(new URL(path, url), {
      redirect: 'manual',
      headers: {cookie: [...cookies].map(pair => pair.join('=')).join('; ')},
      ...options,
    });
    const {status, headers} = response;
    assert.ok(status < 500, `${path} answered ${status}`);
    for (const cookie of headers.getSetCookie()) {
      cookies.set(...cookie.split(';')[0].split('='));
    }
    const html = await response.text();
    const text = unescape(html.replace(/<[^>]*>/g, '')).replace(/\s+/g, ' ');
    return {status, headers, location: headers.get('location'), html, text};
  };

  const post = (path, fields) =>
    request(path, {method: 'POST', body: toBody(fields)});

  return {
    get: request,
    post,
    /** Posts `fields` with the hidden ones of `page`: by default, of a fresh `path`. */
    send: async (path, fields, page) =>
      post(path, {
        ...hiddenFieldsOf((page ?? (await request(path))).html),
        ...fields,
      }),
  };
};

/** The error that stands at a field of a page's main form. */
export const problemAt = (page, field) => {
  const note = page.html.match(
    new RegExp(`class="problem" id="main-${field}-note">.*?</svg>([^<]*)`),
  );
  return note && unescape(note[1]).trim();
};

export const LAUNCH = {
  name: 'Pinglet',
  tagline: 'Uptime checks that call you',
  description: 'Checks every minute.',
  websiteUrl: 'pinglet.example',
  categoryIds: ['monitoring'],
  launchDay: '2026-03-11',
};

/** A member of the test server, with their `web` visitor and a way to `launch`. */
export const webMember = async (server, name) => {
  const member = await server.member(name);
  const web = visitor(server.url, member);
  const submit = fields => web.send('/submit', {...LAUNCH, ...fields});
  const launch = async fields => {
    const page = await submit(fields);
    assert.equal(page.status, 303, page.text);
    return page.location.match(/launches\/(\w+)/)[1];
  };
  return {...member, web, submit, launch};
};
