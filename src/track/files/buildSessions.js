import { MIN_POINT_COUNT } from '../limits';
import { measureTrackInSteps } from '../measureTrack';
import { getEndTimeMs, getStartTimeMs } from './legs';
import { restoreTrack } from './restoreTrack';
import { splitOverlongLeg } from './splitOverlongLeg';
import { inferMode } from './sports';
import { TrackFileError } from './TrackFileError';

/** Handheld receivers start a track after each signal loss, and a race has one per sport. */
const MAX_LEG_GAP_MS = 30 * 60_000;

/** Some apps start a segment at each lap, one sample after the previous one ends. */
const MAX_LAP_GAP_MS = 2000;

/** What devices write for a recording that its owner did not name. */
const GENERATED_NAME =
  /^(\d{4}-\d\d-\d\d[T\d\s:.+Z-]*|route \d{4}-.*|active log.*|.*\.(gpx|tcx|fit))$/i;

function groupLegs(legs) {
  const groups = [];
  for (const leg of [...legs].sort((a, b) => getStartTimeMs(a) - getStartTimeMs(b))) {
    const group = groups.at(-1);
    const gapMs = group ? getStartTimeMs(leg) - getEndTimeMs(group.at(-1)) : Infinity;
    if (gapMs >= 0 && gapMs <= MAX_LEG_GAP_MS) group.push(leg);
    else groups.push([leg]);
  }
  return groups;
}

/** Converts legs to the input of `measureTrack`: the gaps between lines become pauses. */
function toRecording(legs) {
  const modes = legs.map((leg) => leg.sport ?? inferMode(leg));
  const commands = [];
  let endMs = getStartTimeMs(legs[0]);
  legs.forEach((leg, legIndex) => {
    leg.lines.forEach((line, lineIndex) => {
      const startMs = line[0].t;
      if (startMs - endMs > MAX_LAP_GAP_MS) {
        commands.push({ t: endMs, type: 'pause' }, { t: startMs, type: 'resume' });
      }
      if (lineIndex === 0) commands.push({ t: startMs, type: 'mode', mode: modes[legIndex] });
      endMs = line.at(-1).t;
    });
  });
  return { mode: modes[0], fixes: legs.flatMap((leg) => leg.lines.flat()), commands };
}

async function measureLegs(legs, yieldControl) {
  const steps = measureTrackInSteps(toRecording(legs));
  let step = steps.next();
  while (!step.done) {
    await yieldControl();
    step = steps.next();
  }
  return step.value;
}

/** Returns the reason that a measured `track` cannot be stored, or null. */
export function findTrackError(track) {
  if (track.limit) return new TrackFileError(`${track.limit}_limit`);
  return track.points.length < MIN_POINT_COUNT ? new TrackFileError('too_few_points') : null;
}

async function buildSession(legs, yieldControl) {
  const [{ name, exported, utcOffsetMinutes }] = legs;
  const restoredTrack = legs.length === 1 ? restoreTrack(legs[0]) : null;
  const track = restoredTrack ?? (await measureLegs(legs, yieldControl));
  const error = findTrackError(track);
  if (error) return { error };
  const title = exported || !GENERATED_NAME.test(name) ? name : '';
  const isSportInferred = legs.some(({ sport }) => sport === null);
  return {
    session: { title, track, isSportInferred, timeZone: exported?.timeZone, utcOffsetMinutes },
  };
}

/** Measures timed `legs`, and resolves `{ session }` or `{ error }` for each session among them. */
export async function buildSessions(legs, yieldControl) {
  const items = [];
  for (const group of groupLegs(legs.flatMap(splitOverlongLeg))) {
    items.push(await buildSession(group, yieldControl));
  }
  return items;
}
