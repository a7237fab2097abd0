// A flat run would otherwise stretch its few meters of altitude noise into mountains.
const MIN_ALTITUDE_RANGE_M = 30;
const TOP_MARGIN = 8;
const BOTTOM_MARGIN = 18;

const SIDE_MARGIN = 6;

/** Maps a `profile` of at least two points, in increasing distance, onto a chart of the given size. */
export function createElevationGeometry(profile, { width, height }) {
  const altitudesM = profile.map(({ altM }) => altM);
  const minAltM = Math.min(...altitudesM);
  const rangeM = Math.max(Math.max(...altitudesM) - minAltM, MIN_ALTITUDE_RANGE_M);
  const startM = profile[0].distanceM;
  const lengthM = profile.at(-1).distanceM - startM;

  function getX({ distanceM }) {
    return SIDE_MARGIN + ((distanceM - startM) / lengthM) * (width - 2 * SIDE_MARGIN);
  }

  function getY({ altM }) {
    const plotHeight = height - TOP_MARGIN - BOTTOM_MARGIN;
    return TOP_MARGIN + (1 - (altM - minAltM) / rangeM) * plotHeight;
  }

  function findNearestPoint(x) {
    return profile.reduce((nearest, point) =>
      Math.abs(getX(point) - x) < Math.abs(getX(nearest) - x) ? point : nearest,
    );
  }

  const linePath = `M${profile.map((point) => `${getX(point).toFixed(1)} ${getY(point).toFixed(1)}`).join('L')}`;
  return {
    getX,
    getY,
    findNearestPoint,
    linePath,
    areaPath: `${linePath}V${height}H${SIDE_MARGIN}Z`,
  };
}
