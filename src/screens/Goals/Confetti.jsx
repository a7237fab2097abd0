import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, headerGlowColors } from '../../theme/colors';

const PIECE_COUNT = 90;
const DURATION_MS = 4200;
/** The moment at which the pieces fill the screen. Reduced motion shows this frame only. */
const STILL_PROGRESS = 0.4;
const PIECE_COLORS = [...headerGlowColors, colors.amber, colors.green, colors.white];

/** `startX`, `startY` and `fallDistance` are fractions of the screen. Every piece ends below it. */
function createPiece(_, index) {
  const startY = -0.05 - Math.random() * 0.9;
  return {
    color: PIECE_COLORS[index % PIECE_COLORS.length],
    length: 8 + Math.random() * 9,
    startX: (index + Math.random()) / PIECE_COUNT,
    startY,
    fallDistance: 2.05 + Math.random() * 0.8,
    phase: Math.random() * 2 * Math.PI,
    totalAngle: 10 + Math.random() * 16,
  };
}

function Piece({ piece, progress, screenWidth, screenHeight }) {
  const { color, length, startX, startY, fallDistance, phase, totalAngle } = piece;
  const transform = useDerivedValue(() => {
    const angle = phase + totalAngle * progress.get();
    return [
      { translateX: startX * screenWidth + 22 * Math.sin(angle / 2) },
      { translateY: (startY + fallDistance * progress.get()) * screenHeight },
      { rotate: angle / 1.5 },
      { scaleY: 0.65 + 0.35 * Math.cos(angle * 1.5) },
    ];
  });
  return (
    <RoundedRect
      x={-length / 2}
      y={-4}
      width={length}
      height={8}
      r={2}
      color={color}
      transform={transform}
    />
  );
}

/** One shower of confetti over its parent. */
export function Confetti() {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [pieces] = useState(() => Array.from({ length: PIECE_COUNT }, createPiece));
  const progress = useSharedValue(isMotionReduced ? STILL_PROGRESS : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [isMotionReduced, progress]);

  return (
    <View aria-hidden testID="confetti" style={styles.layer}>
      <Canvas style={{ width, height }}>
        {pieces.map((piece, index) => (
          <Piece
            key={index}
            piece={piece}
            progress={progress}
            screenWidth={width}
            screenHeight={height}
          />
        ))}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
