import {readdir, readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {basename, join} from 'node:path';
import range from 'lodash/range.js';
import subsetFont from 'subset-font';
import {normalizePath} from 'vite';

const {resolve} = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const ICON_FONT = resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`);
const GLYPH_MAP = resolve(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);

// Latin with its accents, punctuation, currencies, arrows and the minus sign.
const TEXT_CODES = [...range(0x20, 0x180), ...range(0x1a0, 0x2213)];

const filesIn = async (folder, pattern) =>
  (await readdir(folder, {recursive: true}))
    .filter(name => pattern.test(name))
    .map(name => join(folder, name));

/** The icons whose names stand in quotes, or in a CSV cell, within `folders`. */
const findGlyphs = async folders => {
  const glyphs = JSON.parse(await readFile(GLYPH_MAP));
  const files = await Promise.all(
    folders.map(folder => filesIn(folder, /\.(csv|js)$/)),
  );
  const sources = await Promise.all(files.flat().map(file => readFile(file)));
  const words = new Set(sources.join().match(/(?<=['",])[a-z\d-]+(?=['",])/g));
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => words.has(name)),
  );
};

const toWoff2 = async (file, codes) =>
  subsetFont(await readFile(file), String.fromCodePoint(...codes), {
    targetFormat: 'woff2',
    keepFeatures: ['ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
  });

/**
 * Gives the page the phones' fonts under the same names, cut down to Latin
 * text and to the icons in use. Text fonts keep a fixed address, which the
 * website uses too.
 */
export const fonts = ({textFolder, iconSources}) => {
  const faces = [];
  let base;
  let glyphs;

  return {
    name: 'sunup:fonts',
    enforce: 'pre',
    configResolved: config => {
      base = config.base;
    },
    buildStart: async () => {
      glyphs = await findGlyphs(iconSources);
    },
    load: {
      filter: {id: normalizePath(GLYPH_MAP)},
      handler: () => JSON.stringify(glyphs),
    },
    async generateBundle() {
      const addFace = async (file, codes, display, naming) => {
        const family = basename(file, '.ttf');
        const source = await toWoff2(file, codes);
        const id = this.emitFile({type: 'asset', source, ...naming(family)});
        faces.push({family, display, url: base + this.getFileName(id)});
      };
      faces.length = 0;
      for (const file of await filesIn(textFolder, /\.ttf$/)) {
        await addFace(file, TEXT_CODES, 'swap', family => ({
          fileName: `fonts/${family}.woff2`,
        }));
      }
      await addFace(ICON_FONT, Object.values(glyphs), 'block', family => ({
        name: `${family}.woff2`,
      }));
    },
    transformIndexHtml: () =>
      faces
        .flatMap(({family, display, url}) => [
          {
            tag: 'link',
            attrs: {rel: 'preload', as: 'font', href: url, crossorigin: true},
          },
          {
            tag: 'style',
            children: `@font-face{font-family:${family};src:url(${url});font-display:${display}}`,
          },
        ])
        .map(tag => ({...tag, injectTo: 'head'})),
  };
};
