import {expect} from '@playwright/test';

const PROVIDER_NAMES = {
  google: 'Google',
  apple: 'Apple',
  github: 'GitHub',
  x: 'X',
};
const SIGN_IN_START = /\/api\/(auth|me\/providers)\/\w+\/start$/;

// The browser itself logs these when the API refuses or can't be reached.
const EXPECTED_ERRORS = [
  /^Failed to load resource: .*(status of 4\d\d|net::).* \S+\/api\//,
  /^Failed to load resource: net::ERR_INTERNET_DISCONNECTED/,
  /^WebSocket connection to .* failed/,
];

/**
 * One person's browser. `problems()` lists its console errors, and requests
 * to any host but the demo and its local provider, which are also refused.
 */
export const attachDevice = async (page, demo) => {
  const context = page.context();
  const {hostname} = new URL(demo.url);
  const allowed = [...EXPECTED_ERRORS];
  const problems = [];

  context.on('console', message => {
    if (message.type() === 'error') {
      problems.push(`${message.text()} ${message.location().url}`);
    }
  });
  context.on('weberror', event => problems.push(event.error().stack));
  await context.route(
    url => url.hostname !== hostname,
    route => {
      problems.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );

  const open = (path = '') => page.goto(`/app/${path}`);

  const answerAs = login =>
    page.route(SIGN_IN_START, async route => {
      const response = await route.fetch();
      const json = await response.json();
      json.authorizeUrl &&= `${json.authorizeUrl}&login_hint=${encodeURIComponent(login)}`;
      await route.fulfill({response, json});
    });

  return {
    page,
    /** Loads the app at a screen's address, such as `product/ID`. */
    open,
    /** From now on the provider skips its page and answers as `login`. */
    answerAs,
    /** Signs in from the Me tab, then loads `path` if there is one. */
    signIn: async (login, {provider = 'google', path} = {}) => {
      await answerAs(login);
      await open('me');
      await page
        .getByRole('button', {
          name: `Continue with ${PROVIDER_NAMES[provider]}`,
        })
        .click();
      await expect(page.getByRole('button', {name: 'Settings'})).toBeVisible();
      if (path !== undefined) {
        await open(path);
      }
    },
    setOnline: isOnline => context.setOffline(!isOnline),
    /** Lets the test pass in spite of problems that match `pattern`. */
    allow: pattern => allowed.push(pattern),
    problems: () =>
      problems.filter(text => !allowed.some(pattern => pattern.test(text))),
  };
};
