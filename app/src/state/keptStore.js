import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {storage} from '../services/storage';
import {signedOut} from './session';

const ADAPTER = {
  getItem: storage.read,
  setItem: storage.write,
  removeItem: storage.remove,
};

const createKeptStore = (name, initial) =>
  create(persist(() => initial, {name, storage: ADAPTER}));

/** A store of preferences that belong to the device, whoever is signed in. */
export const createDeviceStore = (name, initial) =>
  createKeptStore(`device:${name}`, initial);

/** A store that is kept through restarts and sign-in, and wiped at sign-out. */
export const createPersonalStore = (name, initial) => {
  const store = createKeptStore(`personal:store:${name}`, initial);
  signedOut.listen(() => store.setState(initial, true));
  return store;
};

/** Resolves once a kept store has read its state back. */
export const whenRestored = store =>
  new Promise(resolve =>
    store.persist.hasHydrated()
      ? resolve()
      : store.persist.onFinishHydration(resolve),
  );
