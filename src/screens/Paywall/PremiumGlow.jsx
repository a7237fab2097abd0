import { StyleSheet } from 'react-native';
import { RadialGlow } from '../../components/Gradients';
import { colors } from '../../theme/colors';

export function PremiumGlow() {
  return <RadialGlow color={colors.cobalt} opacity={0.9} style={styles.glow} />;
}

const styles = StyleSheet.create({
  glow: { top: -270, left: '-15%', width: '190%', height: 580 },
});
