import { addDays } from 'date-fns/addDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n/i18n';
import { SUM_TOLERANCE } from '../track/sumField';
import { DAYS_PER_WEEK, formatDate } from './dates';
import { formatDuration } from './numbers';

// Progress is rounded down and distance gaps are rounded up, so a goal never looks met before it is.

/** `33.2`, without the unit. */
export function formatProgress(distanceM, { unitLengthM, formatDistance }) {
  const stepM = unitLengthM / 10;
  return formatDistance(Math.floor((distanceM + SUM_TOLERANCE) / stepM) * stepM, 1);
}

/** `4.2 mi`. */
export function formatDistanceGap(gapM, { unitLengthM, formatDistanceWithUnit }) {
  const stepM = unitLengthM / 10;
  return formatDistanceWithUnit(Math.ceil((gapM - SUM_TOLERANCE) / stepM) * stepM, 1);
}

/** From 0 to 100. */
export function getPercent(distanceM, targetM) {
  return Math.min(100, Math.floor(((distanceM + SUM_TOLERANCE) / targetM) * 100));
}

/** `18 s`, and from one minute on `1:05`. */
export function formatSeconds(durationS) {
  return durationS < 60 ? i18n.t('goals.seconds', { count: durationS }) : formatDuration(durationS);
}

/** `18 s /km`. It subtracts the paces as displayed, so that the three figures agree. */
export function formatPaceGap({ paceSPerKm, paceTargetSPerKm }, { unitLengthM, getPaceUnit }) {
  const roundPace = (sPerKm) => Math.round((sPerKm * unitLengthM) / 1000);
  const gapS = Math.max(1, roundPace(paceSPerKm) - roundPace(paceTargetSPerKm));
  return `${formatSeconds(gapS)} ${getPaceUnit('run')}`;
}

/** `4–10 January` or `28 Dec–3 Jan`. */
export function formatWeekRange(weekStart) {
  const monday = parseISO(weekStart);
  const sunday = addDays(monday, DAYS_PER_WEEK - 1);
  const [startPattern, endPattern] = isSameMonth(monday, sunday)
    ? ['d', 'd MMMM']
    : ['d MMM', 'd MMM'];
  return `${formatDate(monday, startPattern)}–${formatDate(sunday, endPattern)}`;
}

/** What remains of an unmet distance goal for each day. Today counts until it has a session. */
export function formatDailyRate(goal, todayIndex, unitFormat) {
  const laterDayCount = DAYS_PER_WEEK - 1 - todayIndex;
  if (laterDayCount === 0) return i18n.t('goals.lastDay');
  const dayCount = laterDayCount + (goal.dailyDistancesM[todayIndex] > 0 ? 0 : 1);
  const rateM = (goal.distanceTargetM - goal.distanceM) / dayCount;
  return i18n.t('goals.dailyRate', { distance: formatDistanceGap(rateM, unitFormat) });
}

/** @returns {'met' | 'onTrack' | 'behind'} On track is a seventh of the target for each past day. */
export function getDistanceStatus(goal, todayIndex) {
  if (goal.isDistanceMet) return 'met';
  return goal.distanceM >= (goal.distanceTargetM * todayIndex) / DAYS_PER_WEEK
    ? 'onTrack'
    : 'behind';
}
