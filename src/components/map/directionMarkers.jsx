import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import {
  getCumulativeDistancesM,
  interpolateCoordinate,
  projectCoordinate,
} from '../../track/geometry';

// No two add up to 1, so the arrows of an out-and-back's two legs do not cover each other.
const LENGTH_FRACTIONS = [0.1, 0.38, 0.76];

function DirectionMarker({ bearingDegrees }) {
  return (
    <Svg width={18} height={18} viewBox="-9 -9 18 18">
      <Circle r={8.5} fill={colors.white} />
      <Path
        d="M0-5.5 4.2 4 0 1.8-4.2 4Z"
        transform={`rotate(${bearingDegrees})`}
        fill={colors.cobalt}
      />
    </Svg>
  );
}

/** Map markers whose arrows show which way a line of positive length runs. Memoize the result. */
export function getDirectionMarkers(coordinates) {
  const distancesM = getCumulativeDistancesM(coordinates);
  return LENGTH_FRACTIONS.map((lengthFraction) => {
    const targetM = distancesM.at(-1) * lengthFraction;
    const index = distancesM.findIndex((distanceM) => distanceM > targetM);
    const [from, to] = coordinates.slice(index - 1, index + 1);
    const edgeFraction =
      (targetM - distancesM[index - 1]) / (distancesM[index] - distancesM[index - 1]);
    const { x, y } = projectCoordinate(to, from);
    return {
      id: `direction-${lengthFraction}`,
      coordinate: interpolateCoordinate(from, to, edgeFraction),
      content: <DirectionMarker bearingDegrees={(Math.atan2(x, y) * 180) / Math.PI} />,
    };
  });
}
