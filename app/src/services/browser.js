import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {APP_SCHEME, AUTH_PATH} from '../../../domain/appLinks.js';
import {PALETTES} from '../constants/theme';

const RETURN_URL = APP_SCHEME + AUTH_PATH;

const OPTIONS = {
  toolbarColor: PALETTES.light.chrome,
  preferredBarTintColor: PALETTES.light.chrome,
  preferredControlTintColor: PALETTES.light.onChrome,
  // Without these, a visit to an authenticator app closes Android's tab.
  showInRecents: true,
  forceCloseOnRedirection: false,
};

/** Web pages, in the system's browser. */
export const browser = {
  client: 'phone',

  open: async url =>
    (await InAppBrowser.isAvailable())
      ? InAppBrowser.open(url, OPTIONS)
      : Linking.openURL(url),

  /** Shows a provider's page. Resolves with the address it returned to, if any. */
  authorize: async url => {
    if (await InAppBrowser.isAvailable()) {
      return (await InAppBrowser.openAuth(url, RETURN_URL, OPTIONS)).url;
    }
    await Linking.openURL(url);
  },

  /** Reports returns that arrive as links, as when Android ended the process. */
  watchReturns: listener => {
    const report = url => url?.startsWith(RETURN_URL) && listener(url);
    Linking.getInitialURL().then(report);
    const links = Linking.addEventListener('url', ({url}) => report(url));
    return () => links.remove();
  },
};
