import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {findImage} from '../../features/images/index.js';
import {readProduct} from '../../features/products/index.js';
import {notFound} from '../../platform/errors.js';
import {refuseWhenImagesWait} from '../../platform/images.js';
import {sharedBody} from '../../platform/sharedReply.js';
import {KEPT_FOR_GOOD} from '../assets.js';
import {sharedViews} from './sharedView.js';

const CARDS = join(import.meta.dirname, '../cards');
const FOR_OTHER_SITES = {
  helmet: {crossOriginResourcePolicy: {policy: 'cross-origin'}},
};

// The frame has a window in its middle, through which the image shows.
const frameImage = bytes =>
  sharp({create: {width: 1200, height: 630, channels: 3, background: 'white'}})
    .composite([{input: bytes}, {input: join(CARDS, 'frame.png')}])
    .jpeg({quality: 90, chromaSubsampling: '4:4:4'})
    .toBuffer();

/** The badge that makers embed, and the cards that a shared link unfurls with. */
export const pictures = async (app, {context}) => {
  const svg = sharedViews(context, 'image/svg+xml; charset=utf-8');
  const jpeg = draw => sharedBody(context, 'image/jpeg', draw);

  app.get(
    '/products/:id/badge.svg',
    FOR_OTHER_SITES,
    svg('xml/badge', async ({params}) => ({
      product: await readProduct(context, params.id),
    })),
  );
  app.get(
    '/card.jpg',
    FOR_OTHER_SITES,
    jpeg(() => readFile(join(CARDS, 'sunup.jpg'))),
  );
  app.get(
    '/cards/:imageId.jpg',
    {...FOR_OTHER_SITES, ...KEPT_FOR_GOOD},
    jpeg(async ({params}) => {
      const image = await findImage(context, params.imageId);
      if (!image) {
        throw notFound('This image');
      }
      refuseWhenImagesWait();
      return frameImage(image.bytes);
    }),
  );
};
