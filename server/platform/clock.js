import {dayOf} from '../../domain/days.js';

/** The server's only source of time. `readTime` gives epoch milliseconds. */
export const createClock = (readTime = Date.now) => ({
  now: () => new Date(readTime()),
  today: () => dayOf(readTime()),
});
