import { getDistanceM, getSpeedMps } from './geometry';
import { getAccuracyM } from './smoothing';

const MIN_SPEED_MPS = 0.5;
const STOP_DURATION_S = 10;
const STOP_RADIUS_M = MIN_SPEED_MPS * STOP_DURATION_S;

/** The largest displacement that is attributed to the drift of a stationary receiver. */
export const MAX_DRIFT_M = 15;

/** Every position of the 10 s is checked, so that a U-turn is not taken for a stop. */
function isStopping(line, index) {
  const origin = line.getPosition(index - 1);
  for (let laterIndex = index; laterIndex < line.samples.length; laterIndex += 1) {
    const position = line.getPosition(laterIndex);
    if (position.t - origin.t >= STOP_DURATION_S * 1000) {
      return getSpeedMps(origin, position) < MIN_SPEED_MPS;
    }
    if (getDistanceM(origin, position) >= STOP_RADIUS_M) return false;
  }
  return false;
}

/** Motion resumes when it leaves the drift radius without falling under the minimum speed. */
function isResuming(line, index) {
  const origin = line.getPosition(index - 1);
  const driftM = Math.min(
    MAX_DRIFT_M,
    Math.max(STOP_RADIUS_M, 2 * getAccuracyM(line.samples[index])),
  );
  for (let laterIndex = index; laterIndex < line.samples.length; laterIndex += 1) {
    const position = line.getPosition(laterIndex);
    if (getSpeedMps(origin, position) < MIN_SPEED_MPS) return false;
    if (getDistanceM(origin, position) >= driftM) return true;
  }
  return false;
}

/**
 * Whether the interval that ends at `line.samples[index]` is moving time. It looks ahead, so the
 * seconds that reveal a stop are excluded and those that reveal a restart are included.
 */
export function isIntervalMoving(line, index, wasMoving) {
  return wasMoving ? !isStopping(line, index) : isResuming(line, index);
}
