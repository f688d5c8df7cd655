import {LRUCache} from 'lru-cache';

// Other processes' writes raise no event here; this bounds how late we see them.
const LIFETIME_MS = 1000;
const ENTRIES_PER_EVENT = 250;
const STAMPED_BYTES = 24e6;

export const createCache = events => {
  const shelves = new Map();
  const stamped = new LRUCache({
    maxSize: STAMPED_BYTES,
    sizeCalculation: ({bytes}, key) => bytes.length + key.length,
  });

  const shelfFor = event => {
    if (!shelves.has(event)) {
      const shelf = new LRUCache({max: ENTRIES_PER_EVENT, ttl: LIFETIME_MS});
      events.on(event, () => shelf.clear());
      shelves.set(event, shelf);
    }
    return shelves.get(event);
  };

  /**
   * Shares one result among all who ask for `key`, for a second or until the
   * event `until`: by default, the next commit.
   */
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

  /** Keeps a result with `bytes` for as long as `key` comes with the same `stamp`. */
  const readStamped = async ({key, stamp}, load) => {
    const stampedKey = `${key} ${stamp}`;
    const result = stamped.get(stampedKey) ?? (await load());
    stamped.set(stampedKey, result);
    return result;
  };

  const clear = () => shelves.forEach(shelf => shelf.clear());

  return {read, readStamped, clear};
};
