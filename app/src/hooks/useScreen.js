import {createContext, useContext} from 'react';
import {createStore, useStore} from 'zustand';

/** What a screen's list tells its header bar. */
export const createScreenStore = () =>
  createStore(() => ({isScrolled: false, refresh: null, isRefreshing: false}));

export const ScreenContext = createContext(createScreenStore());

export const useScreen = selector =>
  useStore(useContext(ScreenContext), selector);

export const useUpdateScreen = () => useContext(ScreenContext).setState;
