import { isIntervalMoving, MAX_DRIFT_M } from './autoPause';
import { isSignalGap } from './fixFilter';
import { getDistanceM } from './geometry';
import { getTotals, roundTo } from './points';
import { createSmoothedLine, MAX_ALTITUDE_WINDOW_MS, smoothAltitude } from './smoothing';

const MIN_STEP_M = 5;
const GAIN_HYSTERESIS_M = 3;

/** The longest look-ahead of smoothing and auto-pause. */
const FINALIZATION_DELAY_MS = MAX_ALTITUDE_WINDOW_MS;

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

/** A climb or descent starts with a change of `GAIN_HYSTERESIS_M`, and then counts to its end. */
function addGain(state, altM) {
  if (altM === null) return;
  state.referenceAltM ??= altM;
  const changeM = altM - state.referenceAltM;
  const slopeSign = Math.sign(changeM);
  if (slopeSign !== state.slopeSign && Math.abs(changeM) < GAIN_HYSTERESIS_M) return;
  state.elevGainM += Math.max(0, changeM);
  state.referenceAltM = altM;
  state.slopeSign = slopeSign;
}

/** Makes later distance and gain count from `position` and `altM`. */
function resetReferences(state, position, altM) {
  state.stepStart = position;
  state.stepStartDistanceM = state.distanceM;
  state.referenceAltM = altM;
  state.slopeSign = 0;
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
  const line = createSmoothedLine(samples);
  const finalState = { ...getTotals(points), isMoving: true };
  let finalCount = 0;
  let tailState = null;

  function measureSample(state, index, altM) {
    const sample = samples[index];
    const previous = samples[index - 1];
    const position = line.getPosition(index);

    if (previous && isAutoPauseEnabled) {
      state.isMoving = isIntervalMoving(line, index, state.isMoving);
    }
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

  function finalizeUntil(t) {
    for (; finalCount < samples.length && samples[finalCount].t <= t; finalCount += 1) {
      measureSample(finalState, finalCount, smoothAltitude(samples, finalCount));
    }
    tailState = null;
  }

  return {
    addSample(sample) {
      samples.push(sample);
      finalizeUntil(sample.t - FINALIZATION_DELAY_MS);
    },

    /**
     * Writes the provisional points, and returns `{ isMoving }` as of the last sample. They have no
     * altitude, because a half-filled window would show gain that is then taken back.
     */
    updateTail() {
      if (!tailState) {
        tailState = { ...finalState };
        for (let index = finalCount; index < samples.length; index += 1) {
          measureSample(tailState, index, null);
        }
      }
      return { isMoving: tailState.isMoving };
    },

    /** Makes every point final. No sample may follow. */
    close() {
      finalizeUntil(Infinity);
    },
  };
}
