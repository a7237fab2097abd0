import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors, medalColors } from '../theme/colors';
import { Text } from './Text';

// Outlines in a box of 100 by 100.
const SHAPE_PATHS = {
  shield: 'M50 2 91 15v36c0 23-17 39-41 47C26 90 9 74 9 51V15Z',
  hexagon: 'M50 2 92 26v48L50 98 8 74V26Z',
  circle: 'M50 4a46 46 0 1 0 0 92 46 46 0 0 0 0-92Z',
  rosette:
    'M61.1 8.5A14 14 0 0 1 80.4 19.6A14 14 0 0 1 91.5 38.9A14 14 0 0 1 91.5 61.1A14 14 0 0 1 80.4 80.4A14 14 0 0 1 61.1 91.5A14 14 0 0 1 38.9 91.5A14 14 0 0 1 19.6 80.4A14 14 0 0 1 8.5 61.1A14 14 0 0 1 8.5 38.9A14 14 0 0 1 19.6 19.6A14 14 0 0 1 38.9 8.5A14 14 0 0 1 61.1 8.5Z',
};

/** A medal inscribed with a short `text`. `metal` is a key of `medalColors`. */
export function Medal({
  text,
  shape = 'shield',
  metal = 'gold',
  size = 52,
  fontSize = size * (text.length > 3 ? 0.2 : 0.25),
}) {
  const gradientId = useId();
  const { stops, text: textColor } = medalColors[metal];
  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0.1} y1={0} x2={0.9} y2={1}>
            {stops.map((color, index) => (
              <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={SHAPE_PATHS[shape]} fill={`url(#${gradientId})`} />
        <Path
          d={SHAPE_PATHS[shape]}
          transform="translate(10 10) scale(0.8)"
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.5}
          strokeWidth={1.8}
        />
      </Svg>
      <Text
        variant="section"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25, color: textColor }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ medal: { alignItems: 'center', justifyContent: 'center' } });
