import {utc} from '@date-fns/utc';
import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {shiftDay} from '../../domain/days.js';

export {differenceInHours} from 'date-fns/differenceInHours';
export {letterOf, LETTERS} from '../../domain/alphabet.js';
export {FIRST_DAY, shiftDay, startOfDay} from '../../domain/days.js';
export {
  FIELDS,
  MAX_CATEGORIES,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGABYTES,
} from '../../domain/fields.js';
export {monogramOf} from '../../domain/monogram.js';
export {PROVIDER_MARKS} from '../../domain/providerMarks.js';
export {PROVIDER_NAMES} from '../../domain/providers.js';
export {REPORT_REASONS} from '../../domain/reports.js';
export {countOf, formatCount} from '../../domain/text.js';
export {CATEGORY_ICONS} from '../features/categories/index.js';
export {DAYS_AHEAD, RELAUNCH_MONTHS} from '../features/launches/index.js';
export {STYLESHEET_PATH} from './assets.js';
export {icon} from './icons.js';
export {appPaths, paths, phoneLink} from './paths.js';

export const formatDay = (day, pattern = 'MMM d, yyyy') =>
  format(day, pattern, {in: utc});

export const formatTime = time => formatDay(time, "MMM d, yyyy, HH:mm 'UTC'");

/** "Today", "Tomorrow" or "Yesterday" for those days, or undefined. */
export const nicknameOfDay = (day, today) =>
  ({
    [shiftDay(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [shiftDay(today, 1)]: 'Tomorrow',
  })[day];

/** The time between two moments, such as "3 hours". */
export const span = (from, to) =>
  formatDistanceStrict(from, to, {roundingMethod: 'floor'});

export const siteName = url => new URL(url).hostname.replace(/^www\./, '');

/** The attribute that marks a link to where the visitor is. */
export const current = isCurrent => (isCurrent ? ' aria-current="page"' : '');
