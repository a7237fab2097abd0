import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { headerGlowColors } from '../theme/colors';

/** Stretches a unit square, painted with the gradient `id`, over its parent. */
function GradientLayer({ id, style, children }) {
  return (
    <View aria-hidden style={[style ?? StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>{children}</Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent from the top left to the bottom right. The parent clips the corners. */
export function GradientFill({ from, to }) {
  const id = useId();
  return (
    <GradientLayer id={id}>
      <LinearGradient id={id} x1={0} y1={0} x2={0.9} y2={0.9}>
        <Stop offset={0} stopColor={from} />
        <Stop offset={1} stopColor={to} />
      </LinearGradient>
    </GradientLayer>
  );
}

/** Fades its parent's `top` or `bottom` edge into `color`, so that text on a map is legible. */
export function EdgeFade({ edge, color, height }) {
  const id = useId();
  // The overlap of one point covers the seam where the parent ends between two pixels.
  return (
    <GradientLayer id={id} style={{ left: 0, right: 0, [edge]: -1, height }}>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={color} stopOpacity={edge === 'top' ? 1 : 0} />
        <Stop offset={1} stopColor={color} stopOpacity={edge === 'top' ? 0 : 1} />
      </LinearGradient>
    </GradientLayer>
  );
}

/** A soft ellipse of `color` that fills the box given in `style`. */
export function RadialGlow({ color, opacity, style }) {
  const id = useId();
  return (
    <GradientLayer id={id} style={style}>
      <RadialGradient id={id} cx={0.5} cy={0.5} r={0.5}>
        <Stop offset={0} stopColor={color} stopOpacity={opacity} />
        <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.32} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </GradientLayer>
  );
}

/** The wash of color at the top of light screens. */
export function HeaderGlow() {
  const [blue, purple, coral] = headerGlowColors;
  return (
    <>
      <RadialGlow color={blue} opacity={0.55} style={styles.blueGlow} />
      <RadialGlow color={purple} opacity={0.4} style={styles.purpleGlow} />
      <RadialGlow color={coral} opacity={0.32} style={styles.coralGlow} />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  blueGlow: { top: -140, left: '8%', width: '90%', height: 270 },
  purpleGlow: { top: -120, left: '54%', width: '66%', height: 240 },
  coralGlow: { top: -80, left: '78%', width: '50%', height: 210 },
});
