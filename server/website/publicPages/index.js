import {feeds} from './feeds.js';
import {pages} from './pages.js';
import {pictures} from './pictures.js';
import {sitemaps} from './sitemaps.js';

/** What is the same for every visitor. Nothing here reads or sets a cookie. */
export const publicPages = async (app, {context}) => {
  for (const routes of [pages, feeds, sitemaps, pictures]) {
    app.register(routes, {context});
  }
};
