import {join} from 'node:path';
import {Eta} from 'eta';
import * as helpers from './viewHelpers.js';

export const HTML = 'text/html; charset=utf-8';

// Legal in a name, but an XML reader gives up on the whole document.
const NOT_IN_XML = /[\ufffe\uffff]/g;

const eta = new Eta({
  views: join(import.meta.dirname, 'views'),
  cache: true,
  rmWhitespace: true,
  autoTrim: false,
  functionHeader: `const {${Object.keys(helpers)}} = it.helpers;`,
});

/**
 * Fills a template from views/. It finds `data`, `settings`, `now` and `today`
 * on `it`, and may call whatever viewHelpers.js exports.
 */
export const render = ({settings, clock}, view, data) =>
  eta
    .render(view, {
      helpers,
      settings,
      now: clock.now(),
      today: clock.today(),
      ...data,
    })
    .replace(NOT_IN_XML, '');
