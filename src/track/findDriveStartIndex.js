import { getPointMode } from './lines';
import { interpolatePoint } from './points';

const WINDOW_MS = 90_000;
/** No runner holds this speed for `WINDOW_MS` outside a track final. */
const VEHICLE_SPEED_MPS = 8;

function getSpeedMps(from, to) {
  return (to.distanceM - from.distanceM) / ((to.t - from.t) / 1000);
}

/** The index of the last point before a run or walk continues at a vehicle's speed, or -1. */
export function findDriveStartIndex({ points, segments }) {
  return points.slice(0, -1).findIndex((point, index) => {
    const next = points[index + 1];
    if (getSpeedMps(point, next) < VEHICLE_SPEED_MPS) return false;
    const windowEnd = {
      ...interpolatePoint(points, 't', point.t + WINDOW_MS),
      t: point.t + WINDOW_MS,
    };
    const isRiding = [next, windowEnd].some((end) => getPointMode(end, segments) === 'ride');
    return !isRiding && getSpeedMps(point, windowEnd) >= VEHICLE_SPEED_MPS;
  });
}
