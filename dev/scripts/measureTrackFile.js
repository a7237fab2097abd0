import { readFile } from 'node:fs/promises';
import { MAX_DURATION_DAYS, MAX_POINT_COUNT, MIN_POINT_COUNT } from '../../src/track/limits';
import { measureTrack } from '../../src/track/measureTrack';
import { MODES } from '../../src/track/modes';

const LIMIT_MESSAGES = {
  points: `track reaches the limit of ${MAX_POINT_COUNT} points`,
  duration: `track exceeds the limit of ${MAX_DURATION_DAYS} days`,
};

function parseJsonTrack(bytes) {
  const { sport = 'run', points } = JSON.parse(new TextDecoder().decode(bytes)) ?? {};
  if (!Array.isArray(points) || points.includes(null)) {
    throw new Error('points must be an array of { t, lat, lng, altM, accuracyM }');
  }
  if (!MODES.includes(sport)) {
    throw new Error(`sport is ${JSON.stringify(sport)}; expected one of ${MODES.join(', ')}`);
  }
  return { mode: sport, fixes: points };
}

/** Resolves `{ file, distanceM, movingTimeS, elevGainM }`, or `{ file, error }`. */
export async function measureTrackFile(file) {
  try {
    const track = measureTrack(parseJsonTrack(await readFile(file)));
    if (track.limit) throw new Error(LIMIT_MESSAGES[track.limit]);
    if (track.points.length < MIN_POINT_COUNT) {
      throw new Error(`track has fewer than ${MIN_POINT_COUNT} usable points`);
    }
    const { distanceM, movingTimeS, elevGainM } = track;
    return { file, distanceM, movingTimeS, elevGainM };
  } catch (error) {
    return { file, error: error.message };
  }
}
