import {basename} from 'node:path/posix';
import {APP_SCHEME} from '../../domain/appLinks.js';

/** Where things are on the website. */
export const paths = {
  day: day => `/days/${day}`,
  product: ({id}) => `/products/${id}`,
  badge: ({id}) => `/products/${id}/badge.svg`,
  maker: ({handle}) => `/makers/${handle}`,
  category: ({slug}) => `/categories/${slug}`,
  feed: (path = '') => `${path}/feed.xml`,
  shareCard: imageUrl =>
    imageUrl ? `/cards/${basename(imageUrl, '.webp')}.jpg` : '/card.jpg',
  launch: ({id}) => `/launches/${id}`,
  moderateProduct: ({id}) => `/moderation/products/${id}`,
  moderateMember: ({handle}) => `/moderation/members/${handle}`,
};

/** Where the same things are in the browser app. */
export const appPaths = {
  home: '/app/',
  me: '/app/me',
  day: day => `/app/days/${day}`,
  product: ({id}) => `/app/products/${id}`,
  maker: ({handle}) => `/app/makers/@${handle}`,
  category: ({slug}) => `/app/categories/${slug}`,
};

/** The link that opens the same screen in an installed phone app. */
export const phoneLink = appPath => appPath.replace(appPaths.home, APP_SCHEME);
