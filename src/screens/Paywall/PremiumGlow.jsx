import { StyleSheet } from 'react-native';
import { RadialGlow } from '../../components/Gradients';
import { colors } from '../../theme/colors';

export function PremiumGlow() {
  return <RadialGlow color={colors.cobalt} opacity={0.9} style={styles.glow} />;
}

const styles = StyleSheet.create({
  glow: { top: -330, left: '-30%', width: '200%', height: 700 },
});
