import FitParser from 'fit-file-parser';
import { createFix, createLeg } from './legs';
import { classifySport } from './sports';
import { TrackFileError } from './TrackFileError';

const UNSPECIFIC_SPORTS = ['generic', 'multisport', 'all'];
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

function toFix(record) {
  return createFix({
    t: Number(record.timestamp),
    lat: record.position_lat ?? NaN,
    lng: record.position_long ?? NaN,
    altM: record.enhanced_altitude ?? record.altitude ?? null,
    accuracyM: record.gps_accuracy ?? null,
  });
}

/** Returns `{ startMs, endMs }` for each time that the timer was stopped and started again. */
function listPauses(events) {
  const pauses = [];
  let startMs = null;
  for (const { event, event_type: eventType, timestamp } of events) {
    if (event !== 'timer') continue;
    if (String(eventType).startsWith('stop')) {
      startMs ??= Number(timestamp);
    } else if (eventType === 'start' && startMs !== null) {
      pauses.push({ startMs, endMs: Number(timestamp) });
      startMs = null;
    }
  }
  return pauses;
}

function getUtcOffsetMinutes({ local_timestamp: localTime, timestamp } = {}) {
  const offsetMinutes = Math.round((localTime - timestamp) / 60_000);
  return Math.abs(offsetMinutes) <= MAX_UTC_OFFSET_MINUTES ? offsetMinutes : undefined;
}

/** FIT sports are an enumeration, so one that is not ours is known to be another. */
function getSportFields(sport = 'generic') {
  if (UNSPECIFIC_SPORTS.includes(sport)) return {};
  const sportLabel = String(sport).replace(/_/g, ' ');
  return { sportLabel, sport: classifySport(sportLabel) ?? 'other' };
}

function readActivity(file, fixes) {
  // A device that lost power wrote no session message.
  const sessions = file.sessions.length > 0 ? file.sessions : [{ sport: file.sports[0]?.sport }];
  const utcOffsetMinutes = getUtcOffsetMinutes(file.activity);
  const legs = sessions.map(({ sport }) =>
    createLeg({ ...getSportFields(sport), utcOffsetMinutes }),
  );
  const pauses = listPauses(file.events);

  let legIndex = 0;
  let pauseIndex = 0;
  for (const fix of fixes) {
    while (fix.t >= Number(sessions[legIndex + 1]?.start_time)) legIndex += 1;
    const { lines } = legs[legIndex];
    for (; fix.t >= pauses[pauseIndex]?.endMs; pauseIndex += 1) lines.push([]);
    const isPaused = fix.t > pauses[pauseIndex]?.startMs;
    if (!isPaused) lines.at(-1).push(fix);
  }
  return legs;
}

function readLegs(file) {
  const fixes = file.records.map(toFix);
  if (file.file_ids[0]?.type !== 'course') return readActivity(file, fixes);
  const { name = '', sport } = file.course ?? {};
  return [createLeg({ ...getSportFields(sport), name, isRoute: true, lines: [fixes] })];
}

/** Resolves the legs of a FIT file, which may be several files chained together. */
export async function parseFit(bytes) {
  const files = await new FitParser().parseFilesAsync(bytes).catch((cause) => {
    throw new TrackFileError('malformed', { cause });
  });
  const hasActivityData = files.some(
    ({ records, sessions }) => records.length + sessions.length > 0,
  );
  if (!hasActivityData) throw new TrackFileError('not_activity');
  return files.flatMap(readLegs);
}
