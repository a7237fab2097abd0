import { readFile } from 'node:fs/promises';
import { findTrackError } from '../../src/track/files/buildSessions';
import { readTrackSource } from '../../src/track/files/readTrackSource';
import { measureTrack } from '../../src/track/measureTrack';
import { MODES } from '../../src/track/modes';
import { roundTo } from '../../src/track/points';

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

function measureJsonTrack(bytes) {
  const track = measureTrack(parseJsonTrack(bytes));
  const error = findTrackError(track);
  if (error) throw error;
  return track;
}

/** Resolves the track of each session that the app would import from `bytes`. */
async function measureImportedTracks(name, bytes) {
  const items = [];
  await readTrackSource(
    {
      name,
      sizeBytes: bytes.length,
      readBytes: async ({ offset, length }) => bytes.subarray(offset, offset + length),
    },
    { onItem: (item) => items.push(item) },
  );

  const { fileName, error } = items.find((item) => item.error) ?? {};
  if (error) throw fileName === name ? error : new Error(`${fileName}: ${error.message}`);
  const tracks = items.flatMap(({ session }) => (session ? [session.track] : []));
  if (tracks.length === 0) {
    const distances = items.map(({ route }) => `${Math.round(route.distanceM)} m`).join(', ');
    throw new Error(`file has no recorded times; the app offers it as a route (${distances})`);
  }
  return tracks;
}

/**
 * Resolves `{ file, distanceM, movingTimeS, elevGainM }`, summed over the sessions in the file, or
 * `{ file, error }`.
 */
export async function measureTrackFile(file) {
  try {
    const bytes = await readFile(file);
    const isJson = /\.json$/i.test(file) || /^\s*\{/.test(bytes.toString('utf8', 0, 100));
    const tracks = isJson ? [measureJsonTrack(bytes)] : await measureImportedTracks(file, bytes);
    const sumTotal = (key) =>
      roundTo(
        tracks.reduce((sum, track) => sum + track[key], 0),
        3,
      );
    return {
      file,
      distanceM: sumTotal('distanceM'),
      movingTimeS: sumTotal('movingTimeS'),
      elevGainM: sumTotal('elevGainM'),
    };
  } catch (error) {
    return { file, error: error.message };
  }
}
