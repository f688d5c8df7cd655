import {LRUCache} from 'lru-cache';

// Other processes' writes raise no event here; this bounds how late we see them.
const LIFETIME_MS = 1000;
const ENTRIES_PER_EVENT = 250;

/**
 * `read({key, until}, load)` shares one result among all who ask for `key`,
 * for a second or until the event `until`: by default, the next commit.
 */
export const createCache = events => {
  const shelves = new Map();

  const shelfFor = event => {
    if (!shelves.has(event)) {
      const shelf = new LRUCache({max: ENTRIES_PER_EVENT, ttl: LIFETIME_MS});
      events.on(event, () => shelf.clear());
      shelves.set(event, shelf);
    }
    return shelves.get(event);
  };

  const read = ({key, until = 'committed'}, load) => {
    const shelf = shelfFor(until);
    let result = shelf.get(key);
    if (!result) {
      result = load();
      shelf.set(key, result);
      result.catch(() => shelf.delete(key));
    }
    return result;
  };

  return {read, clear: () => shelves.forEach(shelf => shelf.clear())};
};
