import { getSpeedMps } from '../geometry';

const MODE_PATTERNS = {
  run: /\b(run|running|jog|jogging)\b/,
  walk: /\b(walk|walking|hike|hiking|trekking|mountaineering)\b/,
  ride: /\b(ride|e?bike|biking|bicycle|cycle|cycling|cyclocross|mtb)\b/,
};

const OTHER_SPORT_PATTERN =
  /\b(swim|ski|snowboard|snowmobil|skat|row|kayak|canoe|paddl|sail|boat|(wind|kite)?surf|golf|horse|motor|driv|car\b|fly|flight|transition)/;

/** The activity types in Strava's older GPX exports. */
const NUMERIC_TYPES = new Map([
  ['1', 'ride'],
  ['4', 'walk'],
  ['9', 'run'],
  ['10', 'walk'],
]);

const SPEED_INTERVAL_MS = 20_000;
const MIN_MOVING_SPEED_MPS = 0.5;
const MAX_TYPICAL_SPEED_MPS = { walk: 1.9, run: 4.7 };
const MAX_RUN_SPEED_MPS = 6.2;

/** `TrailRun` and `trail_run` both become `trail run`. */
function splitWords(label) {
  return label
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();
}

/** Returns the mode that `text` mentions, or null. */
export function findMentionedMode(text) {
  const words = splitWords(text);
  return Object.keys(MODE_PATTERNS).find((mode) => MODE_PATTERNS[mode].test(words)) ?? null;
}

/** Returns the mode of a file's sport `label`, 'other' for another sport, or null when unknown. */
export function classifySport(label) {
  if (OTHER_SPORT_PATTERN.test(splitWords(label))) return 'other';
  return NUMERIC_TYPES.get(label) ?? findMentionedMode(label);
}

function getMedianMovingSpeedMps(lines) {
  const speedsMps = [];
  for (const line of lines) {
    let [start] = line;
    for (const fix of line) {
      if (fix.t - start.t < SPEED_INTERVAL_MS) continue;
      speedsMps.push(getSpeedMps(start, fix));
      start = fix;
    }
  }
  const movingSpeedsMps = speedsMps.filter((speedMps) => speedMps >= MIN_MOVING_SPEED_MPS);
  return movingSpeedsMps.sort((a, b) => a - b)[Math.floor(movingSpeedsMps.length / 2)] ?? 0;
}

/** Infers the mode of a timed leg whose file states none, from its name and its speed. */
export function inferMode({ name, lines }) {
  const speedMps = getMedianMovingSpeedMps(lines);
  if (speedMps > MAX_RUN_SPEED_MPS) return 'ride';
  const typicalMode = ['walk', 'run'].find((mode) => speedMps <= MAX_TYPICAL_SPEED_MPS[mode]);
  return findMentionedMode(name) ?? typicalMode ?? 'ride';
}
