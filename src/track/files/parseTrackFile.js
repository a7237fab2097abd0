import { Gunzip } from 'fflate';
import { getDistanceM } from '../geometry';
import { buildSessions } from './buildSessions';
import { decompressBytes, hasSignature } from './decompression';
import { parseFit } from './fit';
import { filterFixes, hasPosition, hasTime } from './legs';
import { findMentionedMode } from './sports';
import { TrackFileError } from './TrackFileError';
import { parseXml } from './xml';
import { isZipArchive } from './zip';

/**
 * One result of a file. Exactly one property is set.
 *
 * @typedef {object} FileItem
 * @property {object} [session] `{ title, track, isSportInferred, timeZone?, utcOffsetMinutes? }`
 * @property {object} [route] `{ name, sport, coordinates, distanceM }`; `sport` may be null.
 * @property {TrackFileError} [error]
 */

const MAX_FIRST_FIX_AGE_MS = 30 * 60_000;

/** The content decides the format, because pickers and downloads change file names. */
async function parseLegs(fileBytes, yieldControl) {
  const isGzip = hasSignature(fileBytes, '\x1F\x8B');
  const bytes = isGzip ? await decompressBytes(fileBytes, Gunzip, yieldControl) : fileBytes;
  if (bytes.length === 0) throw new TrackFileError('empty');
  if (isZipArchive(bytes)) throw new TrackFileError('nested_archive');
  return hasSignature(bytes, '.FIT', 8) ? parseFit(bytes) : parseXml(bytes, yieldControl);
}

/** A planner may stamp a few points, or every point with the time of the download. */
function isRecording(leg) {
  const fixes = leg.lines.flat();
  const timedFixes = fixes.filter(hasTime);
  const hasDuration = timedFixes.some(({ t }) => t !== timedFixes[0].t);
  return !leg.isRoute && hasDuration && timedFixes.length >= fixes.length / 2;
}

function toTimedLeg(leg) {
  const timedLeg = filterFixes(leg, hasTime);
  for (const line of timedLeg.lines) {
    line.sort((a, b) => a.t - b.t);
    // Phones start with their last known fix, which would date the session to an earlier day.
    if (line.length > 2 && line[1].t - line[0].t > MAX_FIRST_FIX_AGE_MS) line.shift();
  }
  timedLeg.lines.sort((a, b) => a[0].t - b[0].t);
  return timedLeg;
}

function buildRouteItems({ name, sport, lines, isRoute, invalidTime }) {
  if (invalidTime && !isRoute) {
    return [{ error: new TrackFileError('invalid_time', { value: invalidTime }) }];
  }
  const coordinates = lines.flat().map(({ lat, lng, altM }) => ({ lat, lng, altM }));
  const distanceM = coordinates
    .slice(1)
    .reduce((sumM, coordinate, index) => sumM + getDistanceM(coordinates[index], coordinate), 0);
  if (distanceM === 0) return [];
  return [{ route: { name, sport: sport ?? findMentionedMode(name), coordinates, distanceM } }];
}

/**
 * Parses and measures a GPX, TCX or FIT file, plain or gzipped. Rejects with a `TrackFileError`
 * when it holds nothing to import.
 *
 * @param {Uint8Array} bytes
 * @param {() => Promise<void> | void} [yieldControl] Awaited between short steps; may throw to cancel.
 * @returns {Promise<FileItem[]>} At least one item.
 */
export async function parseTrackFile(bytes, yieldControl = () => {}) {
  const locatedLegs = (await parseLegs(bytes, yieldControl))
    .map((leg) => filterFixes(leg, hasPosition))
    .filter(({ lines }) => lines.length > 0);
  if (locatedLegs.length === 0) throw new TrackFileError('no_positions');

  const legs = locatedLegs.filter(({ sport }) => sport !== 'other');
  if (legs.length === 0) {
    throw new TrackFileError('unsupported_sport', { value: locatedLegs[0].sportLabel });
  }

  const items = [
    ...(await buildSessions(legs.filter(isRecording).map(toTimedLeg), yieldControl)),
    ...legs.filter((leg) => !isRecording(leg)).flatMap(buildRouteItems),
  ];
  if (items.length === 0) throw new TrackFileError('too_few_points');
  return items;
}
