import {AUTH_PATH, BROWSER_BASE} from '../../../domain/appLinks.js';

const LEFT_FROM = 'sunup:leftFrom';

/** Web pages, in a new tab. A provider's page takes over this one. */
export const browser = {
  client: 'web',

  open: async url => window.open(url, '_blank', 'noopener,noreferrer'),

  authorize: url =>
    new Promise(resolve => {
      sessionStorage.setItem(LEFT_FROM, location.pathname + location.search);
      // Only Back brings this same page to life again.
      window.addEventListener('pageshow', () => resolve(), {once: true});
      location.assign(url);
    }),

  /** Reports a return from a provider, and goes back to the screen it began on. */
  watchReturns: listener => {
    const {pathname, href} = location;
    if (pathname === `${BROWSER_BASE}/${AUTH_PATH}`) {
      const leftFrom = sessionStorage.getItem(LEFT_FROM);
      sessionStorage.removeItem(LEFT_FROM);
      history.replaceState(null, '', leftFrom ?? `${BROWSER_BASE}/`);
      listener(href);
    }
    return () => {};
  },
};
