import { isIntervalMoving, MAX_DRIFT_M } from './autoPause';
import { isSignalGap } from './fixFilter';
import { getDistanceM } from './geometry';
import { getTotals, roundTo } from './points';
import { POSITION_WINDOW_MS, smoothAltitude, smoothPosition } from './smoothing';

const MIN_STEP_M = 5;
const GAIN_HYSTERESIS_M = 3;

/** Longer than the look-ahead of smoothing and auto-pause together. */
const FINALIZATION_DELAY_MS = 60_000;

/**
 * Distance is a sum of straight steps of at least `MIN_STEP_M`. No step ends during a stop, so a
 * stop of any length adds only its net displacement, and drift adds nothing while it lasts.
 */
function addDistance(state, position) {
  const stepM = getDistanceM(state.stepStart, position);
  const certainM = state.isMoving ? stepM : stepM - MAX_DRIFT_M;
  state.distanceM = Math.max(state.distanceM, state.stepStartDistanceM + certainM);
  if (state.isMoving && stepM >= MIN_STEP_M) {
    state.stepStart = position;
    state.stepStartDistanceM += stepM;
  }
}

function addGain(state, altM) {
  if (altM === null) return;
  state.referenceAltM ??= altM;
  const changeM = altM - state.referenceAltM;
  if (Math.abs(changeM) < GAIN_HYSTERESIS_M) return;
  state.elevGainM += Math.max(0, changeM);
  state.referenceAltM = altM;
}

/** Makes later distance and gain count from `position` and `altM`. */
function resetReferences(state, position, altM) {
  state.stepStart = position;
  state.stepStartDistanceM = state.distanceM;
  state.referenceAltM = altM;
}

/**
 * Measures one unbroken line and appends it to `points`, continuing their cumulative values.
 *
 * A point's values depend on the samples that follow it. Points older than
 * `FINALIZATION_DELAY_MS` are computed once; `updateTail` recomputes the newer ones, so the cost
 * of a sample does not depend on the length of the line.
 */
export function createLineAccumulator({ points, isAutoPauseEnabled }) {
  const firstPointIndex = points.length;
  const samples = [];
  const finalPositions = [];
  const line = { samples, getPosition };
  const finalState = { ...getTotals(points), isMoving: true };
  let finalCount = 0;

  function getAgeMs(index) {
    return samples.at(-1).t - samples[index].t;
  }

  function getPosition(index) {
    if (getAgeMs(index) < POSITION_WINDOW_MS) return smoothPosition(samples, index);
    finalPositions[index] ??= smoothPosition(samples, index);
    return finalPositions[index];
  }

  function measureSample(state, index) {
    const sample = samples[index];
    const previous = samples[index - 1];
    const position = getPosition(index);
    const altM = smoothAltitude(samples, index);

    if (previous && isAutoPauseEnabled)
      state.isMoving = isIntervalMoving(line, index, state.isMoving);
    if (!previous || (!state.isMoving && isSignalGap(previous, sample))) {
      resetReferences(state, position, altM);
    } else {
      addDistance(state, position);
      if (state.isMoving) {
        state.movingTimeS += (sample.t - previous.t) / 1000;
        addGain(state, altM);
      }
    }

    points[firstPointIndex + index] = {
      t: sample.t,
      lat: roundTo(sample.lat, 6),
      lng: roundTo(sample.lng, 6),
      altM: roundTo(altM, 1),
      accuracyM: roundTo(sample.accuracyM, 1),
      distanceM: roundTo(state.distanceM, 1),
      movingTimeS: roundTo(state.movingTimeS, 3),
      elevGainM: roundTo(state.elevGainM, 1),
      startsLine: !previous,
    };
  }

  return {
    addSample(sample) {
      samples.push(sample);
      for (; getAgeMs(finalCount) >= FINALIZATION_DELAY_MS; finalCount += 1) {
        measureSample(finalState, finalCount);
      }
    },

    /** Writes the points that are not final, and returns `{ isMoving }` as of the last sample. */
    updateTail() {
      const state = { ...finalState };
      for (let index = finalCount; index < samples.length; index += 1) measureSample(state, index);
      return { isMoving: state.isMoving };
    },
  };
}
