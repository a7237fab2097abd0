import { getSpeedMps, offsetCoordinate, projectCoordinate } from './geometry';

const POSITION_WINDOW_MS = 20_000;
const WINDOW_LENGTH_IN_ACCURACIES = 1.6;

const MIN_ALTITUDE_WINDOW_MS = 10_000;
export const MAX_ALTITUDE_WINDOW_MS = 60_000;
const ALTITUDE_WINDOW_MS_PER_NOISE_M = 100_000;

/** Watches and bike computers report no accuracy, and filter their own fixes. */
const DEFAULT_ACCURACY_M = 3;

export function getAccuracyM(sample) {
  return sample.accuracyM || DEFAULT_ACCURACY_M;
}

/** Returns the nearest indexes at least `windowMs` before and after `index`, or the line's ends. */
function findWindow(samples, index, windowMs) {
  const { t } = samples[index];
  let first = index;
  let last = index;
  while (first > 0 && t - samples[first].t < windowMs) first -= 1;
  while (last < samples.length - 1 && samples[last].t - t < windowMs) last += 1;
  return { first, last };
}

/**
 * Evaluates at `index` the least-squares line through the non-null values within `windowMs` on
 * either side, weighted by nearness. Unlike a moving average, it reproduces steady motion exactly,
 * also at the ends of a line and beside a gap, so it shifts no split and loses no distance.
 */
function fitValue(samples, index, windowMs, getValue) {
  const { first, last } = findWindow(samples, index, windowMs);
  const sums = { weight: 0, time: 0, timeSquared: 0, value: 0, timeValue: 0 };
  for (let otherIndex = first; otherIndex <= last; otherIndex += 1) {
    const time = (samples[otherIndex].t - samples[index].t) / windowMs;
    const weight = 1 - Math.abs(time);
    const value = weight > 0 ? getValue(samples[otherIndex]) : null;
    if (value === null) continue;
    sums.weight += weight;
    sums.time += weight * time;
    sums.timeSquared += weight * time * time;
    sums.value += weight * value;
    sums.timeValue += weight * time * value;
  }
  const determinant = sums.weight * sums.timeSquared - sums.time ** 2;
  if (determinant === 0) return sums.value / sums.weight;
  return (sums.value * sums.timeSquared - sums.time * sums.timeValue) / determinant;
}

/** Takes the faster of the two sides, because the net speed across a U-turn is zero. */
function estimateSpeedMps(samples, index) {
  const { first, last } = findWindow(samples, index, POSITION_WINDOW_MS);
  return Math.max(
    first < index ? getSpeedMps(samples[first], samples[index]) : 0,
    last > index ? getSpeedMps(samples[index], samples[last]) : 0,
  );
}

/**
 * Returns the smoothed `{ t, lat, lng }` of `samples[index]`. The window spans a fixed number of
 * accuracies along the path, so precise fixes keep their corners at any speed.
 */
function smoothPosition(samples, index) {
  const sample = samples[index];
  const windowLengthM = WINDOW_LENGTH_IN_ACCURACIES * getAccuracyM(sample);
  const windowMs = Math.min(
    POSITION_WINDOW_MS,
    (1000 * windowLengthM) / estimateSpeedMps(samples, index),
  );
  const eastM = fitValue(samples, index, windowMs, (other) => projectCoordinate(other, sample).x);
  const northM = fitValue(samples, index, windowMs, (other) => projectCoordinate(other, sample).y);
  const { lat, lng } = offsetCoordinate(sample, eastM, northM);
  return { t: sample.t, lat, lng };
}

/** Returns the mean deviation of the altitudes near `index` from the line between their neighbors. */
function estimateAltitudeNoiseM(samples, index) {
  const { first, last } = findWindow(samples, index, MAX_ALTITUDE_WINDOW_MS);
  const nearbySamples = samples.slice(first, last + 1).filter(({ altM }) => altM !== null);
  let deviationSumM = 0;
  for (let middleIndex = 1; middleIndex < nearbySamples.length - 1; middleIndex += 1) {
    const previous = nearbySamples[middleIndex - 1];
    const middle = nearbySamples[middleIndex];
    const next = nearbySamples[middleIndex + 1];
    const fraction = (middle.t - previous.t) / (next.t - previous.t);
    deviationSumM += Math.abs(middle.altM - previous.altM - fraction * (next.altM - previous.altM));
  }
  return deviationSumM / Math.max(1, nearbySamples.length - 2);
}

/**
 * Returns the smoothed altitude of `samples[index]`, or null when it has none. The window grows with
 * the noise, so a barometer keeps its small hills and GPS altitude is smoothed most.
 */
export function smoothAltitude(samples, index) {
  if (samples[index].altM === null) return null;
  const noiseWindowMs = ALTITUDE_WINDOW_MS_PER_NOISE_M * estimateAltitudeNoiseM(samples, index);
  const windowMs = Math.min(
    MAX_ALTITUDE_WINDOW_MS,
    Math.max(MIN_ALTITUDE_WINDOW_MS, noiseWindowMs),
  );
  return fitValue(samples, index, windowMs, (sample) => sample.altM);
}

/** Returns `{ samples, getPosition(index) }`: a cached, smoothed view of a growing list. */
export function createSmoothedLine(samples) {
  const cache = [];

  function getPosition(index) {
    // A position stops changing once the samples reach the end of its window.
    const dependsUntilT = Math.min(samples.at(-1).t, samples[index].t + POSITION_WINDOW_MS);
    if (cache[index]?.dependsUntilT !== dependsUntilT) {
      cache[index] = { dependsUntilT, position: smoothPosition(samples, index) };
    }
    return cache[index].position;
  }

  return { samples, getPosition };
}
