import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';

/** Children side by side, centered vertically. `isSpread` pushes them to both ends. */
export function Row({ gap = spacing.sm, isSpread = false, style, ...viewProps }) {
  return <View style={[styles.row, { gap }, isSpread && styles.spread, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
