import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../theme/colors';

export function Logo({ size = 36 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.cobalt} />
      <Path
        d="M29 18l7 6-7 6M14 10l7 6-7 6M14 26l7 6-7 6"
        fill="none"
        stroke={colors.white}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
