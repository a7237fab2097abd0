import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import fieldLimits from '../../data/api/fieldLimits.json';
import { getMeetingPoint } from '../../data/events';
import { formatNumber } from '../../format/numbers';
import { i18n } from '../../i18n/i18n';

const DEFAULT_START_HOUR = 9;

export function getNewEventValues(crewId = null) {
  return {
    title: '',
    description: '',
    sport: 'run',
    startAt: setHours(startOfDay(addDays(new Date(), 1)), DEFAULT_START_HOUR),
    repeatsWeekly: false,
    meetingPoint: null,
    meetLabel: '',
    routeId: null,
    targetDistanceM: null,
    targetPaceSPerKm: null,
    visibility: crewId ? 'crew' : 'public',
    crewId,
    maxAttendees: '',
  };
}

export function getStoredEventValues(event) {
  return {
    title: event.title,
    description: event.description,
    sport: event.sport,
    startAt: new Date(event.startAt),
    includesLaterWeeks: false,
    meetingPoint: getMeetingPoint(event),
    meetLabel: event.meetLabel,
    routeId: event.routeId,
    targetDistanceM: event.targetDistanceM,
    targetPaceSPerKm: event.targetPaceSPerKm,
    visibility: event.visibility,
    maxAttendees: String(event.maxAttendees ?? ''),
  };
}

/** Converts the form's values to the API's fields. */
export function toEventFields({
  startAt,
  meetingPoint,
  maxAttendees,
  includesLaterWeeks,
  ...fields
}) {
  return {
    ...fields,
    startAt: startAt.toISOString(),
    meetLat: meetingPoint.lat,
    meetLng: meetingPoint.lng,
    maxAttendees: maxAttendees.trim() === '' ? null : Number(maxAttendees),
  };
}

/** Only the edited fields are sent, so later weeks keep their own values of the others. */
export function getChangedFields(initialValues, values) {
  const initialFields = toEventFields(initialValues);
  return Object.fromEntries(
    Object.entries(toEventFields(values)).filter(([name, value]) => value !== initialFields[name]),
  );
}

export function validateStart(startAt) {
  return startAt > new Date() || i18n.t('events.editor.pastStart');
}

export function validateMaxAttendees(text, goingCount = 0) {
  const { minimum: lowestLimit, maximum } = fieldLimits.EventCreate.maxAttendees;
  const minimum = Math.max(lowestLimit, goingCount);
  const count = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  if (text.trim() === '' || (count >= minimum && count <= maximum)) return true;
  return i18n.t('common.validation.range', { minimum, maximum: formatNumber(maximum) });
}
