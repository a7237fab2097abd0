import { Circle } from 'react-native-svg';
import { getScreenPoint, getWorldDistance } from './camera';

export function SvgMapCircle({ camera, center, radiusM, fillColor, strokeColor }) {
  const { x, y } = getScreenPoint(camera, center);
  const radius = getWorldDistance(radiusM, center.lat) * camera.scale;

  return <Circle cx={x} cy={y} r={radius} fill={fillColor} stroke={strokeColor} strokeWidth={2} />;
}
