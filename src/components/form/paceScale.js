const PACE_RANGES_S_PER_KM = {
  run: { fastest: 150, typical: 330, slowest: 600 },
  walk: { fastest: 360, typical: 720, slowest: 1200 },
  ride: { fastest: 72, typical: 144, slowest: 360 },
};

/**
 * The scale on which a pace is picked: seconds per unit in steps of 1 for runs and walks, and
 * units per hour in steps of 0.5 for rides.
 */
export function createPaceScale(sport, unitLengthM) {
  const unitLengthKm = unitLengthM / 1000;
  const isSpeed = sport === 'ride';
  const step = isSpeed ? 0.5 : 1;

  function toPosition(paceSPerKm) {
    const paceSPerUnit = paceSPerKm * unitLengthKm;
    return Math.round((isSpeed ? 3600 / paceSPerUnit : paceSPerUnit) / step) * step;
  }

  function toPace(position) {
    return (isSpeed ? 3600 / position : position) / unitLengthKm;
  }

  const { fastest, typical, slowest } = PACE_RANGES_S_PER_KM[sport];
  const ends = [toPosition(fastest), toPosition(slowest)];
  return {
    minimum: Math.min(...ends),
    maximum: Math.max(...ends),
    step,
    typicalPaceSPerKm: typical,
    toPosition,
    toPace,
  };
}
