import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { palettes } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { ToneContext } from '../theme/tone';
import { GradientFill } from './Gradients';
import { Touchable } from './Touchable';

/**
 * A rounded surface, pressable when it has `onPress`. `tone="dark"` makes a charcoal card on a
 * light screen, and `gradient` (`{ from, to }`) paints its background.
 */
export function Card({ tone, gradient, onPress, style, children, ...containerProps }) {
  const surroundingTone = useContext(ToneContext);
  const palette = palettes[tone ?? surroundingTone];
  const hasBorder = palette.tone === surroundingTone;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[
        styles.card,
        { backgroundColor: palette.card },
        hasBorder && { borderWidth: 1, borderColor: palette.border },
        style,
      ]}
      {...containerProps}
    >
      {gradient && <GradientFill {...gradient} />}
      <ToneContext value={palette.tone}>{children}</ToneContext>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});
