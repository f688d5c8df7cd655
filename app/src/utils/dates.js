import {dayOf, shiftDay, startOfDay} from '../../../domain/days.js';
import {countOf} from '../../../domain/text.js';

export const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

// A launch day reads the same in every time zone.
const dayFormatter = parts => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    ...parts,
    timeZone: 'UTC',
  });
  return day => formatter.format(startOfDay(day));
};

const MONTH_DAY = {month: 'short', day: 'numeric'};
const formatMonthDay = dayFormatter(MONTH_DAY);

/** "Jan 7, 2027" */
export const formatDay = dayFormatter({...MONTH_DAY, year: 'numeric'});

/** "Thu" */
export const formatWeekday = dayFormatter({weekday: 'short'});

/** "Thu, Jan 7" */
export const formatWeekdayAndDay = dayFormatter({
  ...MONTH_DAY,
  weekday: 'short',
});

/** "Today", "Jan 4", or in another year "Mar 9, 2025". */
export const formatShortDay = (day, today) => {
  if (day === today) {
    return 'Today';
  }
  return day.slice(0, 4) === today.slice(0, 4)
    ? formatMonthDay(day)
    : formatDay(day);
};

export const endOfDay = day => startOfDay(shiftDay(day, 1)).getTime();

/** "2d 5h", "6h 12m" or "12m". A started minute counts. */
export const formatDuration = milliseconds => {
  const rounded = Math.max(Math.ceil(milliseconds / MINUTE), 0) * MINUTE;
  const days = Math.floor(rounded / DAY);
  const hours = Math.floor((rounded % DAY) / HOUR);
  const minutes = (rounded % HOUR) / MINUTE;
  if (days > 0) {
    return `${days}d ${hours}h`;
  }
  return hours > 0 ? `${hours}h ${minutes}m` : `${minutes}m`;
};

/**
 * "just now", "4 min ago", "2 hours ago", then the day.
 * With `short`: "now", "4m", "2h".
 */
export const formatAgo = (time, now, {short = false} = {}) => {
  const elapsed = now - new Date(time).getTime();
  if (elapsed < MINUTE) {
    return short ? 'now' : 'just now';
  }
  if (elapsed < HOUR) {
    const minutes = Math.floor(elapsed / MINUTE);
    return short ? `${minutes}m` : `${minutes} min ago`;
  }
  if (elapsed < DAY) {
    const hours = Math.floor(elapsed / HOUR);
    return short ? `${hours}h` : `${countOf(hours, 'hour')} ago`;
  }
  return formatShortDay(dayOf(time), dayOf(now));
};
