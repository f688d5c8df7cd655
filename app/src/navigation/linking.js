import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import {APP_SCHEME, AUTH_PATH, BROWSER_BASE} from '../../../domain/appLinks.js';
import {SCREENS, TABS} from './routes';

const LEADING_BASE = new RegExp(`^${BROWSER_BASE}`);

// A screen has one address, whichever tab it was opened in.
const PATHS = {screens: mapValues(SCREENS, ({path}) => path)};

const routeAt = path => {
  try {
    const {name, params} = getStateFromPath(path, PATHS).routes[0];
    return {name, params};
  } catch {
    // An unknown or damaged address.
    return {name: 'Today'};
  }
};

const stateAt = address => {
  const route = routeAt(address.replace(LEADING_BASE, ''));
  const {tab, linkTab = tab} = SCREENS[route.name];
  const {root} = TABS[linkTab];
  const routes = route.name === root ? [route] : [{name: root}, route];
  return {routes: [{name: linkTab, state: {index: routes.length - 1, routes}}]};
};

const addressOf = state => {
  const {name, params} = findFocusedRoute(state);
  // A tab's stack has no state until something happens in it.
  const route =
    name in TABS
      ? {name: params?.screen ?? TABS[name].root, params: params?.params}
      : {name, params};
  const isHome = route.name === 'Today' && !route.params?.day;
  return (
    BROWSER_BASE + (isHome ? '/' : getPathFromState({routes: [route]}, PATHS))
  );
};

/** Links (`app.sunup://products/ID`) and a browser's addresses (`/app/products/ID`). */
export const LINKING = {
  prefixes: [APP_SCHEME],
  filter: url => !url.startsWith(APP_SCHEME + AUTH_PATH),
  config: {
    screens: mapValues(TABS, ({root}) => ({
      initialRouteName: root,
      screens: {},
    })),
  },
  getStateFromPath: stateAt,
  getPathFromState: addressOf,
};
