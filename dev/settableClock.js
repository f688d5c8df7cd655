import {createClock} from '../server/platform/clock.js';

/** A server clock that can be set to any time, and runs on from there. */
export const createSettableClock = () => {
  let offset = 0;
  return {
    ...createClock(() => Date.now() + offset),
    set: time => {
      offset = new Date(time).getTime() - Date.now();
    },
  };
};
