import {utc} from '@date-fns/utc';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {dayOf, FIRST_DAY, isDay, shiftDay} from '../../../domain/days.js';
import {invalid} from '../../platform/errors.js';
import {quoted} from './table.js';

/** The ways to read three numbers as a day, a month and a year. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

// A two-digit year comes first only when the operator says so.
const USUAL_ORDERS = ['dmy', 'mdy'];
const SPREADSHEET_EPOCH = '1899-12-30';
const WORDED_FORMATS = ['d MMMM y', 'MMMM d y', 'y MMMM d'];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const TIME_OF_DAY =
  /(?:T|\s(?:at\s)?)(\d\d?:\d\d(?::\d\d(?:\.\d+)?)?)\s?([ap]m)?\s?(?:Z|UTC|GMT)?(?:([+-]\d\d):?(\d\d)?)?$/i;

const toDay = time => (isValid(time) ? dayOf(time) : '');

const fullYear = year => (year.length === 2 ? `20${year}` : year);

const fromNumbers = (numbers, order) => {
  const letters = numbers[0].length === 4 ? 'ymd' : order;
  const part = letter => numbers[letters.indexOf(letter)].padStart(2, '0');
  return `${fullYear(part('y'))}-${part('m')}-${part('d')}`;
};

const fromWords = ([first, second, third]) => {
  const last = /^\d{4}$/.test(first) ? third : fullYear(third);
  const text = `${first} ${second} ${last}`.replace(/\bsept\b/i, 'Sep');
  return toDay(
    WORDED_FORMATS.map(format => parse(text, format, 0, {in: utc})).find(
      isValid,
    ),
  );
};

const fromOneNumber = digits => {
  switch (digits.length) {
    case 5:
      return shiftDay(SPREADSHEET_EPOCH, Number(digits));
    case 8:
      return digits.replace(/(\d{4})(\d\d)/, '$1-$2-');
    case 10:
    case 13:
      return dayOf(Number(digits.padEnd(13, '0')));
    default:
      return '';
  }
};

const fromDate = (text, order) => {
  if (/^\d+([.,]\d+)?$/.test(text)) {
    return fromOneNumber(text.split(/[.,]/)[0]);
  }
  const parts = text
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/i, '')
    .split(/[\s,./'年月日\p{Dash}]+/u)
    .filter(Boolean);
  if (parts.length !== 3) {
    return '';
  }
  return parts.every(part => /^\d+$/.test(part))
    ? fromNumbers(parts, order)
    : fromWords(parts);
};

/** The UTC launch day that `typed` means when read in `order`, or null. */
const readInOrder = (typed, order) => {
  const text = typed.normalize('NFKC');
  const [, time, half = '', hours, minutes = '00'] =
    text.match(TIME_OF_DAY) ?? [];
  const date = fromDate(text.replace(TIME_OF_DAY, ''), order);
  if (!isDay(date)) {
    return null;
  }
  const day = hours
    ? toDay(new Date(`${date} ${time} ${half} GMT${hours}${minutes}`))
    : date;
  return day >= FIRST_DAY ? day : null;
};

/** A launch day as people and spreadsheets write it, read in one of `orders`. */
export const readLaunchDay = (text, orders) => {
  for (const order of orders) {
    const day = readInOrder(text, order);
    if (day) {
      return day;
    }
  }
  throw invalid(
    text
      ? `${quoted(text)} isn't a date from ${FIRST_DAY} on. Write it as YYYY-MM-DD.`
      : "Launch day can't be empty.",
  );
};

const ambiguous = ({row, text, readings}) =>
  invalid(
    `Row ${row}, launch day: ${quoted(text)} can be read in more than one way. Run again with ` +
      readings
        .map(({order, day}) => `--date-order ${order} for ${day}`)
        .join(' or ') +
      '.',
  );

/**
 * Learns the order of a date column from all its values: one 25/03/2024 settles
 * 04/03/2024. `settle()` gives the orders to read it in, or refuses to guess.
 */
export const createDateSurvey = () => {
  const provenOrders = new Set();
  let firstDoubt;

  const add = (row, text) => {
    const readings = USUAL_ORDERS.map(order => ({
      order,
      day: readInOrder(text, order),
    })).filter(reading => reading.day);
    const [one, other] = readings;
    if (one && !other) {
      provenOrders.add(one.order);
    } else if (one?.day !== other?.day) {
      firstDoubt ??= {row, text, readings};
    }
  };

  const settle = () => {
    if (!firstDoubt) {
      return USUAL_ORDERS;
    }
    if (provenOrders.size !== 1) {
      throw ambiguous(firstDoubt);
    }
    return [...provenOrders];
  };

  return {add, settle};
};
