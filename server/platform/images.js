import sharp from 'sharp';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGABYTES,
  MAX_IMAGE_MEGAPIXELS,
} from '../../domain/fields.js';
import {invalid, tooLarge, unavailable} from './errors.js';

const SIDE = 256;
const MAX_WAITING_IMAGES = 50;
const TRANSPARENT = {r: 0, g: 0, b: 0, alpha: 0};

// A small SVG can take minutes to draw, so no limit on size would bound it.
sharp.block({operation: ['VipsForeignLoadSvg']});
sharp.cache(false);

/** Call it before drawing: sharp's own queue has no end. */
export const refuseWhenImagesWait = () => {
  if (sharp.counters().queue >= MAX_WAITING_IMAGES) {
    throw unavailable();
  }
};

export const imageTooLarge = field =>
  tooLarge(`An image can be at most ${MAX_IMAGE_MEGABYTES} MB.`, {field});

/**
 * Redraws an upload as a small square WebP, upright and with no metadata.
 * `fit` is `cover` to crop it or `contain` to pad it.
 */
export const encodeImage = async (bytes, {fit, field}) => {
  const refuseFile = () => {
    throw invalid(
      "That file isn't an image we can read. Use a PNG, JPEG or WebP.",
      {
        field,
      },
    );
  };
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw imageTooLarge(field);
  }
  if (bytes.length === 0) {
    refuseFile();
  }
  refuseWhenImagesWait();
  const image = sharp(bytes, {limitInputPixels: false, autoOrient: true});
  const {width, height} = await image.metadata().catch(refuseFile);
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw tooLarge(
      `An image can be at most ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
      {
        field,
      },
    );
  }
  return image
    .resize(SIDE, SIDE, {fit, background: TRANSPARENT})
    .webp({quality: 85})
    .toBuffer()
    .catch(refuseFile);
};
