import {lazyPart} from '../components/common/lazyPart';
import TodayScreen from '../screens/Today';

/**
 * Every screen, with the `path` of its link. One with a `tab` lives in that tab
 * alone; the others can be pushed in any, and a link opens them in `linkTab`.
 */
export const SCREENS = {
  Today: {tab: 'TodayTab', path: 'days/:day?', component: TodayScreen},
  Trending: {
    tab: 'TrendingTab',
    path: 'trending',
    component: lazyPart(() => import('../screens/Trending')),
  },
  Categories: {
    tab: 'CategoriesTab',
    path: 'categories',
    component: lazyPart(() => import('../screens/Categories')),
  },
  Search: {
    tab: 'SearchTab',
    path: 'search',
    component: lazyPart(() => import('../screens/Search')),
  },
  SearchResults: {
    tab: 'SearchTab',
    path: 'search/:group',
    component: lazyPart(() => import('../screens/SearchResults')),
  },
  Me: {
    tab: 'MeTab',
    path: 'me',
    component: lazyPart(() => import('../screens/Me')),
  },
  EditProfile: {
    linkTab: 'MeTab',
    isForMembers: true,
    path: 'me/edit',
    component: lazyPart(() => import('../screens/EditProfile')),
  },
  Upvoted: {
    tab: 'MeTab',
    isForMembers: true,
    path: 'me/upvoted',
    component: lazyPart(() => import('../screens/Upvoted')),
  },
  Settings: {
    tab: 'MeTab',
    isForMembers: true,
    path: 'settings',
    component: lazyPart(() => import('../screens/Settings')),
  },
  BlockedMembers: {
    tab: 'MeTab',
    isForMembers: true,
    path: 'settings/blocked',
    component: lazyPart(() => import('../screens/BlockedMembers')),
  },
  Product: {
    linkTab: 'TodayTab',
    path: 'products/:id',
    component: lazyPart(() => import('../screens/Product')),
  },
  Profile: {
    linkTab: 'TodayTab',
    path: 'makers/:idOrHandle',
    component: lazyPart(() => import('../screens/Profile')),
  },
  Members: {
    linkTab: 'TodayTab',
    path: 'makers/:idOrHandle/:list(followers|following)',
    component: lazyPart(() => import('../screens/Members')),
  },
  Category: {
    linkTab: 'CategoriesTab',
    path: 'categories/:idOrSlug',
    component: lazyPart(() => import('../screens/Category')),
  },
};

/** The tabs in order. Each is titled after its first screen. */
export const TABS = {
  TodayTab: {root: 'Today', icon: 'weather-sunset-up'},
  TrendingTab: {root: 'Trending', icon: 'trending-up'},
  CategoriesTab: {root: 'Categories', icon: 'shape-outline'},
  SearchTab: {root: 'Search', icon: 'magnify'},
  MeTab: {root: 'Me', icon: 'account-circle-outline'},
};
