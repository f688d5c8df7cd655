import {setTimeout} from 'node:timers/promises';

const RETRY_MS = 1000;

/**
 * Returns a function that queues items for `send`, which gets up to `batchSize`
 * of them, longest waiting first, and then rests for `restMs()`. An item queued
 * again while it waits is sent once, which is how bursts merge.
 */
export const createPacer = (
  {log, stopped},
  {send, restMs, batchSize = Infinity},
) => {
  const waiting = new Set();
  let isSending = false;

  const drain = async () => {
    isSending = true;
    while (waiting.size > 0 && !stopped.aborted) {
      const batch = [...waiting].slice(0, batchSize);
      batch.forEach(item => waiting.delete(item));
      const rested = setTimeout(restMs(), null, {ref: false});
      try {
        await send(batch);
        await rested;
      } catch (err) {
        log.warn({err}, 'A live update will be tried again');
        batch.forEach(item => waiting.add(item));
        await setTimeout(RETRY_MS, null, {ref: false});
      }
    }
    isSending = false;
  };

  return items => {
    items.forEach(item => waiting.add(item));
    if (!isSending) {
      drain();
    }
  };
};
