// Draws every icon and launch image from app/src/assets/mark.svg.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';

const ANDROID = 'app/android/app/src/main/res';
const IOS = 'app/ios/Sunup/Images.xcassets';
const WEB = 'app/web/public';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const NAVY = '#111C2E';
const AMBER = '#FFB13D';
const MARK = {size: 48, centre: {x: 24, y: 23}};

const source = await readFile('app/src/assets/mark.svg', 'utf8');
const COLOURED = source.replace(/<\/?svg[^>]*>/g, '').trim();
// Systems that tint an icon read only its outline, so the chevron is cut out.
const WHITE = `<mask id="m">${COLOURED.replaceAll(AMBER, 'white').replaceAll(NAVY, 'black')}</mask><rect width="${MARK.size}" height="${MARK.size}" fill="white" mask="url(#m)"/>`;

/** A square in which the mark is `share` of the width. */
const toSvg = ({size, share, shapes = COLOURED, ground = 'none', radius = 0}) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${radius}" fill="${ground}"/>
  <g transform="translate(50 50) scale(${((100 * share) / MARK.size).toFixed(3)}) translate(-${MARK.centre.x} -${MARK.centre.y})">${shapes}</g>
</svg>
`;

const androidImages = ([density, scale]) => {
  const adaptive = {size: 108 * scale, share: 0.48};
  return {
    [`${ANDROID}/mipmap-${density}/ic_launcher.png`]: {
      size: 48 * scale,
      share: 0.72,
      ground: NAVY,
      radius: 22,
    },
    [`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`]: adaptive,
    [`${ANDROID}/mipmap-${density}/ic_launcher_monochrome.png`]: {
      ...adaptive,
      shapes: WHITE,
    },
    [`${ANDROID}/drawable-${density}/ic_notification.png`]: {
      size: 24 * scale,
      share: 1,
      shapes: WHITE,
    },
    [`${ANDROID}/drawable-${density}/launch_mark.png`]: {
      size: 288 * scale,
      share: 1 / 3,
    },
  };
};

const iosIcon = {size: 1024, share: 0.72};

const IMAGES = Object.assign(
  {
    [`${IOS}/AppIcon.appiconset/icon.png`]: {...iosIcon, ground: NAVY},
    [`${IOS}/AppIcon.appiconset/icon-dark.png`]: iosIcon,
    [`${IOS}/AppIcon.appiconset/icon-tinted.png`]: {
      ...iosIcon,
      shapes: WHITE,
      ground: 'black',
    },
    [`${IOS}/LaunchMark.imageset/mark@2x.png`]: {size: 192, share: 1},
    [`${IOS}/LaunchMark.imageset/mark@3x.png`]: {size: 288, share: 1},
    [`${WEB}/apple-touch-icon.png`]: {...iosIcon, size: 180, ground: NAVY},
    [`${WEB}/icon.svg`]: {size: 48, share: 0.88, ground: NAVY, radius: 22},
  },
  ...Object.entries(DENSITIES).map(androidImages),
);

const toPng = image => {
  const picture = sharp(Buffer.from(toSvg(image))).png({compressionLevel: 9});
  // The App Store refuses an icon that has an alpha channel.
  const isOpaque = image.ground && !image.radius;
  return (isOpaque ? picture.removeAlpha() : picture).toBuffer();
};

for (const [file, image] of Object.entries(IMAGES)) {
  await mkdir(dirname(file), {recursive: true});
  await writeFile(
    file,
    file.endsWith('.svg') ? toSvg(image) : await toPng(image),
  );
}
console.log(`Drew ${Object.keys(IMAGES).length} images.`);
