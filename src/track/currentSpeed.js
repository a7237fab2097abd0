import { getTotals, interpolatePoint } from './points';

const WINDOW_S = 20;
const MIN_WINDOW_S = 6;

/** Returns the speed over the last 20 s of moving time, or null when too little has passed. */
export function getCurrentSpeedMps(points) {
  const end = getTotals(points);
  if (end.movingTimeS < MIN_WINDOW_S) return null;
  const start = interpolatePoint(points, 'movingTimeS', end.movingTimeS - WINDOW_S);
  return (end.distanceM - start.distanceM) / (end.movingTimeS - start.movingTimeS);
}
