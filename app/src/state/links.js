import {SERVER_URL} from '../constants/serverUrl';
import {browser} from '../services/browser';
import {shareUrl} from '../services/share';
import {showToast} from './toast';

/** Opens an http or https address in the browser. */
export const openLink = url =>
  browser.open(url).catch(() => showToast("That link couldn't be opened."));

/** Opens a page of Sunup's website, such as `/terms`. */
export const openWebsite = path => openLink(SERVER_URL + path);

/** Shares a public page of Sunup's website, such as `/products/ID`. */
export const sharePage = (path, title) =>
  shareUrl({title, url: SERVER_URL + path}).then(
    ({wasCopied}) => wasCopied && showToast('Link copied.'),
    () => showToast("That link couldn't be shared."),
  );
