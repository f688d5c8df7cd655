import {useEffect, useState} from 'react';
import EmptyState from './EmptyState';

const loaders = [];

/** Fetches every lazy part, so that none is missing when the network goes. */
export const preloadLazyParts = () =>
  Promise.allSettled(loaders.map(load => load()));

// A browser remembers a failed import until the page is loaded again.
const FAILED = {
  icon: 'cloud-off-outline',
  title: "This part of Sunup didn't load",
  message: 'Check your connection, then load the page again.',
  action: {title: 'Reload', onPress: () => globalThis.location.reload()},
};

/**
 * A component that a browser fetches only when needed: `lazyPart(() =>
 * import('./Heavy'))`. Unlike React's `lazy`, one that has been preloaded shows
 * at once, and one that can't be fetched says so.
 */
export const lazyPart = importPart => {
  let Loaded = null;
  const load = async () => {
    Loaded ??= (await importPart()).default;
  };
  loaders.push(load);

  return function LazyPart(props) {
    const [status, setStatus] = useState(Loaded ? 'loaded' : 'loading');
    useEffect(() => {
      if (status === 'loading') {
        load().then(
          () => setStatus('loaded'),
          () => setStatus('failed'),
        );
      }
    }, [status]);

    if (status === 'loaded') {
      return <Loaded {...props} />;
    }
    return status === 'failed' && <EmptyState {...FAILED} />;
  };
};
