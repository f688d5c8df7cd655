import {millisecondsInDay} from 'date-fns/constants';
import {dayOf} from '../../domain/days.js';

/** The server's only source of time. `readTime` gives epoch milliseconds. */
export const createClock = (readTime = Date.now) => {
  // Every request asks for the day, so its text is made once.
  let last = {};
  return {
    now: () => new Date(readTime()),
    today: () => {
      const time = readTime();
      const number = Math.floor(time / millisecondsInDay);
      if (number !== last.number) {
        last = {number, day: dayOf(time)};
      }
      return last.day;
    },
  };
};
