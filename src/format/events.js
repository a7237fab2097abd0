import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { i18n } from '../i18n/i18n';
import { getDistanceM } from '../track/geometry';
import { DAYS_PER_WEEK, formatDate } from './dates';

const SHORTEST_MONTH_DAYS = 28;

/** `0.8 km away`, or null without a `position`. */
export function formatDistanceAway(meetingPoint, position, unitFormat) {
  if (!position) return null;
  const distanceM = getDistanceM(position, meetingPoint);
  return i18n.t('events.away', { distance: unitFormat.formatDistanceWithUnit(distanceM, 1) });
}

/** The month of a start so distant that its day number is ambiguous, or null. */
export function formatLaterMonth(startAt, now = new Date()) {
  const isNear = differenceInCalendarDays(startAt, now) < SHORTEST_MONTH_DAYS;
  return isNear ? null : formatDate(startAt, 'MMM yyyy');
}

/** `Run today`, `Run tomorrow`, `Ride on Sunday` or `Ride on 24 Jan`. */
export function formatNextGroupRun(event, now = new Date()) {
  const dayCount = differenceInCalendarDays(event.startAt, now);
  return i18n.t(`events.groupRuns.${['nextToday', 'nextTomorrow'][dayCount] ?? 'nextOn'}`, {
    sport: i18n.t(`common.sports.${event.sport}`),
    day: formatDate(event.startAt, dayCount < DAYS_PER_WEEK ? 'EEEE' : 'd MMM'),
  });
}
