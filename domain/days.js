import {utc} from '@date-fns/utc';
import {addDays} from 'date-fns/addDays';

// A day is a UTC date written YYYY-MM-DD, so days compare as strings.

export const FIRST_DAY = '2020-01-01';

/** How many launch days each trending period covers, today included. */
export const PERIOD_DAYS = {week: 7, month: 30, year: 365};

export const dayOf = time => new Date(time).toISOString().slice(0, 10);

export const startOfDay = day => new Date(`${day}T00:00:00Z`);

export const isDay = text =>
  /^[1-9]\d{3}-\d\d-\d\d$/.test(text) &&
  // Date rolls 30 February over into March.
  Boolean(startOfDay(text).toJSON()?.startsWith(text));

export const shiftDay = (day, count) =>
  dayOf(addDays(startOfDay(day), count, {in: utc}));

export const firstDayOfPeriod = (period, today) =>
  shiftDay(today, 1 - PERIOD_DAYS[period]);
