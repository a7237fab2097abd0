import { getCumulativeDistancesM, getDistanceM, projectCoordinate } from './geometry';

/** The largest `radiusM` that `findPositions` supports. */
export const MAX_SEARCH_RADIUS_M = 50;
const CACHE_RADIUS_M = 250;

/**
 * Finds where on a line of `coordinates` a point may be. It keeps the edges around the last
 * search, so following a track along a long route reads only a few of them.
 */
export function createRouteLocator(coordinates) {
  const distancesM = getCumulativeDistancesM(coordinates);
  const edgeIndexes = coordinates.slice(1).map((_, index) => index);
  let cacheCenter = null;
  let cachedIndexes = [];

  function projectOnEdge(point, index) {
    const from = projectCoordinate(coordinates[index], point);
    const to = projectCoordinate(coordinates[index + 1], point);
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const nearestFraction = -(from.x * dx + from.y * dy) / (dx * dx + dy * dy || 1);
    const fraction = Math.min(Math.max(nearestFraction, 0), 1);
    return {
      fraction,
      alongM: distancesM[index] + (distancesM[index + 1] - distancesM[index]) * fraction,
      offsetM: Math.hypot(from.x + dx * fraction, from.y + dy * fraction),
    };
  }

  /** A vertex counts once, for the edge that it starts, when neither of its edges comes closer. */
  function isClosestApproach(point, index, fraction) {
    if (fraction === 1) return index === edgeIndexes.length - 1;
    return fraction > 0 || index === 0 || projectOnEdge(point, index - 1).fraction === 1;
  }

  function listNearbyIndexes(point) {
    if (!cacheCenter || getDistanceM(cacheCenter, point) > CACHE_RADIUS_M) {
      cacheCenter = point;
      cachedIndexes = edgeIndexes.filter(
        (index) => projectOnEdge(point, index).offsetM <= CACHE_RADIUS_M + MAX_SEARCH_RADIUS_M,
      );
    }
    return cachedIndexes;
  }

  return {
    lengthM: distancesM.at(-1),

    /** Returns the distance along the line of each closest approach within `radiusM` of `point`. */
    findPositions(point, radiusM) {
      return listNearbyIndexes(point).flatMap((index) => {
        const { fraction, alongM, offsetM } = projectOnEdge(point, index);
        return offsetM <= radiusM && isClosestApproach(point, index, fraction) ? [alongM] : [];
      });
    },
  };
}
