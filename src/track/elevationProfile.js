import { getTotals } from './points';

const INTERVAL_COUNT = 200;

/**
 * Returns at most 201 `{ distanceM, altM, lat, lng }`, evenly spread by distance, which strictly
 * increases. Empty when no point has an altitude.
 */
export function getElevationProfile(points) {
  const totalM = getTotals(points).distanceM;
  const profile = [];
  let nextIntervalIndex = 0;
  for (const { distanceM, altM, lat, lng } of points) {
    const intervalIndex = totalM > 0 ? Math.floor((distanceM / totalM) * INTERVAL_COUNT) : 0;
    if (altM === null || intervalIndex < nextIntervalIndex) continue;
    profile.push({ distanceM, altM, lat, lng });
    nextIntervalIndex = intervalIndex + 1;
  }
  return profile;
}
