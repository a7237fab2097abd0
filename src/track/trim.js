import { buildTrack } from './segments';

/** Returns the `Track` of the first `endS` whole seconds. The remaining points are unchanged. */
export function trimTrack({ points, segments, elapsedTimeS }, endS) {
  const remainingPoints = points.filter((point) => point.t <= endS * 1000);
  return buildTrack(remainingPoints, segments, Math.min(endS, elapsedTimeS));
}
