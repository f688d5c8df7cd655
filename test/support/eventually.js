import {setTimeout} from 'node:timers/promises';

const PATIENCE_MS = 60_000;
const PAUSE_MS = 25;

/** Runs `check` until it stops throwing, and returns what it gave. */
export const eventually = async check => {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await setTimeout(PAUSE_MS);
    }
  }
};
