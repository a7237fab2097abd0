/**
 * What every format is parsed into: a GPX track or route, a TCX activity or course, a FIT session.
 *
 * @typedef {object} Leg
 * @property {string} name
 * @property {string} sportLabel As the file spells it.
 * @property {'run' | 'walk' | 'ride' | 'other' | null} sport Null when the label decides nothing.
 * @property {object[][]} lines Fixes, split at pauses. `t` is NaN where the file has no time.
 * @property {boolean} isRoute Planned rather than recorded, so its times are not real.
 * @property {number} [utcOffsetMinutes] Of the recording device, where the file states it.
 * @property {string} [invalidTime] The first timestamp that could not be parsed.
 * @property {object} [exported] The session details of a GPX file that Paceflock wrote.
 */

/** @returns {Leg} */
export function createLeg(fields) {
  return { name: '', sportLabel: '', sport: null, lines: [[]], isRoute: false, ...fields };
}

export function createFix(fields) {
  return { t: NaN, lat: NaN, lng: NaN, altM: null, accuracyM: null, ...fields };
}

/** Some devices write 0, 0 until they have a position. */
export function hasPosition({ lat, lng }) {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

// Route planners and unset clocks count from 1970, or from the GPS or FIT epoch.
const MIN_TIME_MS = Date.UTC(1991, 0, 1);

export function hasTime({ t }) {
  return t >= MIN_TIME_MS;
}

/** Returns `leg` with only the fixes that satisfy `predicate`, and without empty lines. */
export function filterFixes(leg, predicate) {
  const lines = leg.lines.map((line) => line.filter(predicate));
  return { ...leg, lines: lines.filter((line) => line.length > 0) };
}

export function getStartTimeMs(leg) {
  return leg.lines[0][0].t;
}

export function getEndTimeMs(leg) {
  return leg.lines.at(-1).at(-1).t;
}
