import { getDistanceM } from '../track/geometry';

// About 100 m, which is all that a nearby search needs to tell the server.
const COORDINATE_DIGITS = 3;
const MIN_MOVE_M = 200;

/**
 * Reads the permission without prompting, and then the position. `previousCoordinate` is kept
 * until the user has moved away from it, so GPS noise does not change the keys of cached searches.
 *
 * @param {import('../platform/types').Location} location
 * @returns {Promise<{ status: 'located' | 'undetermined' | 'denied' | 'unavailable', coordinate?: object }>}
 */
export async function readCurrentLocation(location, previousCoordinate) {
  const { foreground } = await location.getPermission();
  if (foreground !== 'granted') return { status: foreground };

  const fix = await location.getCurrentFix().catch(() => null);
  if (!fix) return { status: 'unavailable' };
  if (previousCoordinate && getDistanceM(previousCoordinate, fix) < MIN_MOVE_M) {
    return { status: 'located', coordinate: previousCoordinate };
  }
  const [lat, lng] = [fix.lat, fix.lng].map((value) => Number(value.toFixed(COORDINATE_DIGITS)));
  return { status: 'located', coordinate: { lat, lng } };
}
