import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { RadialGlow } from '../Gradients';

export function PremiumGlow() {
  return <RadialGlow color={colors.cobalt} opacity={0.9} style={styles.glow} />;
}

const styles = StyleSheet.create({
  glow: { top: -270, left: '-15%', width: '190%', height: 580 },
});
