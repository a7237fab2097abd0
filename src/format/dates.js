import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { uses24HourClock } from 'react-native-localize';
import { i18n } from '../i18n/i18n';

export const DAYS_PER_WEEK = 7;
const NEAR_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

// `new Date('2027-01-08')` is midnight in UTC, which is the day before in the Americas.
function toDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Formats a Date, epoch milliseconds or an ISO string with a date-fns `pattern`. */
export function formatDate(value, pattern) {
  return format(toDate(value), pattern);
}

/** The API's calendar date: `2027-01-08`. */
export function formatIsoDate(value) {
  return formatDate(value, 'yyyy-MM-dd');
}

/** The calendar date of the Monday that starts the week of `value`. */
export function getWeekStart(value) {
  return formatIsoDate(startOfISOWeek(toDate(value)));
}

/** `06:42` or `6:42 AM`, as the phone is set. */
export function formatTime(value) {
  return formatDate(value, uses24HourClock() ? 'HH:mm' : 'h:mm a');
}

/** `Today`, `Yesterday`, `Tomorrow`, `Sun 3 Jan` or `12 Dec 2026`. */
export function formatDay(value, now = new Date()) {
  const date = toDate(value);
  const nearDayKey = NEAR_DAY_KEYS[differenceInCalendarDays(date, now)];
  if (nearDayKey) return i18n.t(`common.dates.${nearDayKey}`);
  return format(date, isSameYear(date, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** `Just now`, `12 min ago`, `5 h ago`, and the day from 24 hours on. */
export function formatTimeAgo(value, now = new Date()) {
  const minutes = differenceInMinutes(now, toDate(value));
  if (minutes < 1) return i18n.t('common.dates.justNow');
  if (minutes < 60) return i18n.t('common.dates.minutesAgo', { count: minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? i18n.t('common.dates.hoursAgo', { count: hours }) : formatDay(value, now);
}
