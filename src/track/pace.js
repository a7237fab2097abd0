/** Returns the seconds per kilometer of a track, a segment or a split, or null without distance. */
export function getAveragePaceSPerKm({ distanceM, durationS, movingTimeS = durationS }) {
  return distanceM > 0 ? movingTimeS / (distanceM / 1000) : null;
}
