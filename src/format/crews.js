import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { i18n } from '../i18n/i18n';
import { joinDetails } from './text';

export function formatMemberCount(crew) {
  return i18n.t('crews.memberCount', { count: crew.memberCount });
}

export function formatCrewAccess(crew) {
  return i18n.t(crew.isPublic ? 'crews.publicCrew' : 'crews.privateCrew');
}

/** `Private crew · 24 members`. */
export function formatCrewDetails(crew) {
  return joinDetails(formatCrewAccess(crew), formatMemberCount(crew));
}

/** `Running · 24 min`. */
export function formatPresence({ mode, isPaused, since }, now = new Date()) {
  const totalMinutes = differenceInMinutes(now, new Date(since));
  const hours = Math.floor(totalMinutes / 60);
  const durationKey = hours > 0 ? 'crews.presence.hoursAndMinutes' : 'crews.presence.minutes';
  return joinDetails(
    i18n.t(isPaused ? 'crews.presence.paused' : `crews.presence.modes.${mode}`),
    totalMinutes > 0 && i18n.t(durationKey, { hours, minutes: totalMinutes % 60 }),
  );
}
