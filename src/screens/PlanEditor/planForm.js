import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { i18n } from '../../i18n/i18n';

const DEFAULT_START_HOUR = 7;
const MAX_YEARS_AHEAD = 5;

/** A plan for the morning of `date`, or at least an hour from `now` if that is later. */
export function getNewPlanValues(date, now) {
  return {
    title: '',
    sport: 'run',
    startAt: max([setHours(parseISO(date), DEFAULT_START_HOUR), startOfHour(addHours(now, 2))]),
    targetDistanceM: null,
    targetPaceSPerKm: null,
    routeId: null,
  };
}

export function getStoredPlanValues({
  title,
  sport,
  startAt,
  targetDistanceM,
  targetPaceSPerKm,
  routeId,
}) {
  return { title, sport, startAt: new Date(startAt), targetDistanceM, targetPaceSPerKm, routeId };
}

/** A copy of `plan` at its next weekday and time after both `plan` and `now`. */
export function getCopiedPlanValues(plan, now) {
  const weekCount = Math.max(differenceInWeeks(now, plan.startAt), 0) + 1;
  return { ...getStoredPlanValues(plan), startAt: addWeeks(plan.startAt, weekCount) };
}

/** Converts the form's values to the API's fields. */
export function toPlanFields({ title, startAt, ...fields }) {
  return {
    ...fields,
    // Pasted text can hold tabs, which the server would refuse after the editor has closed.
    title: title.trim().replace(/\s+/g, ' '),
    startAt: startAt.toISOString(),
    utcOffsetMinutes: -startAt.getTimezoneOffset(),
  };
}

/** An edit may keep `storedStartAt` although it has passed. */
export function validateStart(startAt, { now, storedStartAt }) {
  if (startAt.getTime() === Date.parse(storedStartAt)) return true;
  if (startAt <= now) return i18n.t('plans.editor.pastStart');
  return (
    startAt < addYears(now, MAX_YEARS_AHEAD) ||
    i18n.t('plans.editor.distantStart', { count: MAX_YEARS_AHEAD })
  );
}
