import {readdirSync} from 'node:fs';
import {sendImage} from '../../server/features/images/index.js';
import {notFound} from '../../server/platform/errors.js';
import {encodeImage} from '../../server/platform/images.js';
import {iconOutline} from '../../server/website/icons.js';

// In an order that keeps neighbours far apart.
export const LOGO_COLORS = `
  15906b 5b4bdb d9466f 1479d2 e5661c 7a5a3a 8a3fb8 0e8a8c c2302b 3f8f29 24344f d1408f 2f55d4
  c77d0a 0b7a9e a83252 5f7f1c 7048e8 dd4b39 1d6b50 44598a b8541f 9c36b5`
  .trim()
  .split(/\s+/);

const AVATAR_COLORS = [
  'ffd9a0',
  'bfe3d0',
  'c9d8ff',
  'ffc9d4',
  'e0d0ff',
  'bfe6f2',
  'f4e3a1',
];

const tile = (fill, opacity = 1) =>
  `<rect width="42" height="42" fill="${fill}" opacity="${opacity}"/>`;

const STYLES = {
  solid: color => ({ground: tile(color), ink: 'white'}),
  folded: color => ({
    ground: `${tile(color)}<path d="M42 0V42H0Z" opacity=".16"/>`,
    ink: 'white',
  }),
  glowing: color => ({
    ground: `${tile(color)}<circle cx="6" cy="2" r="27" fill="white" opacity=".16"/>`,
    ink: 'white',
  }),
  pale: color => ({ground: tile('white') + tile(color, 0.2), ink: color}),
};

export const LOGO_STYLES = Object.keys(STYLES);

// An id says how to draw its picture, so the database holds none of them.
export const logoIdOf = ({style, color, icon}) =>
  `sample-logo-${style}-${color}-${icon}`;

export const avatarIdOf = handle => `sample-avatar-${handle}`;

// The drawing libraries load on first use, to keep the demo's start short.
const ICON_FILES = new Set(
  readdirSync(new URL('svg', import.meta.resolve('@mdi/svg/package.json'))),
);

const drawLogo = recipe => {
  const [style, color, ...icon] = recipe.split('-');
  const name = icon.join('-');
  if (
    !ICON_FILES.has(`${name}.svg`) ||
    !LOGO_STYLES.includes(style) ||
    !LOGO_COLORS.includes(color)
  ) {
    throw notFound('This image');
  }
  const {ground, ink} = STYLES[style](`#${color}`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 42 42">
    ${ground}<path transform="translate(9 9)" fill="${ink}" d="${iconOutline(name)}"/></svg>`;
};

const drawAvatar = async seed => {
  const {createAvatar} = await import('@dicebear/core');
  return createAvatar(await import('@dicebear/notionists'), {
    seed,
    backgroundColor: AVATAR_COLORS,
    beardProbability: 0,
    gestureProbability: 0,
    scale: 125,
    translateY: 4,
  }).toString();
};

const toWebp = async svg => {
  const {renderAsync} = await import('@resvg/resvg-js');
  const picture = await renderAsync(svg, {
    fitTo: {mode: 'width', value: 256},
    font: {loadSystemFonts: false},
  });
  return encodeImage(picture.asPng(), {fit: 'cover'});
};

/** Draws the sample's logos and avatars at the addresses of stored images. */
export const artRoutes = async app => {
  for (const [kind, draw] of Object.entries({
    logo: drawLogo,
    avatar: drawAvatar,
  })) {
    app.get(`/images/sample-${kind}-:recipe.webp`, async ({params}, reply) =>
      sendImage(reply, await toWebp(await draw(params.recipe))),
    );
  }
};
