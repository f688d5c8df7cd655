import {Refusal, unavailable} from '../../platform/errors.js';
import {castVotes} from './cast.js';

const MAX_BATCH = 500;
const MAX_WAITING = 2500;
const LANES = 2;

/**
 * Votes that arrive while a transaction is committing share the next one, so a
 * rush costs few disk syncs and a popular product's row is locked once for all
 * of them. A lone vote waits for nothing.
 */
const createLane = context => {
  let waiting = [];
  let isWriting = false;

  // A member's wishes for one product keep their order, one to a batch.
  const takeBatch = () => {
    const batch = new Map();
    const later = [];
    for (const entry of waiting) {
      const key = `${entry.wish.memberId} ${entry.wish.productId}`;
      if (batch.has(key) || batch.size === MAX_BATCH) {
        later.push(entry);
      } else {
        batch.set(key, entry);
      }
    }
    waiting = later;
    return [...batch.values()];
  };

  const write = async batch => {
    try {
      const outcomes = await castVotes(
        context,
        batch.map(entry => entry.wish),
      );
      batch.forEach(({resolve, reject}, index) =>
        (outcomes[index] instanceof Refusal ? reject : resolve)(
          outcomes[index],
        ),
      );
    } catch (error) {
      batch.forEach(entry => entry.reject(error));
    }
  };

  const drain = async () => {
    isWriting = true;
    while (waiting.length > 0) {
      await write(takeBatch());
    }
    isWriting = false;
  };

  return wish =>
    new Promise((resolve, reject) => {
      if (waiting.length >= MAX_WAITING) {
        throw unavailable();
      }
      waiting.push({wish, resolve, reject});
      if (!isWriting) {
        drain();
      }
    });
};

/** Returns a function that casts one vote. Lanes share no product, so none waits for another. */
export const createVoteQueue = context => {
  const lanes = Array.from({length: LANES}, () => createLane(context));
  return wish => lanes[wish.productId.charCodeAt(0) % lanes.length](wish);
};
