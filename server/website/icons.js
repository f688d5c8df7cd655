import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';

const {resolve} = createRequire(import.meta.url);
const outlines = new Map();

/** The path data of a Material Design icon, by the name that the app uses. */
export const iconOutline = name => {
  if (!outlines.has(name)) {
    const svg = readFileSync(resolve(`@mdi/svg/svg/${name}.svg`), 'utf8');
    outlines.set(name, svg.match(/ d="(.+?)"/)[1]);
  }
  return outlines.get(name);
};

export const icon = name =>
  `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${iconOutline(name)}"/></svg>`;
