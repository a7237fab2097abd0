import { StyleSheet, View } from 'react-native';
import { LegalLinks } from '../../components/LegalLinks';
import { Logo } from '../../components/Logo';
import { spacing } from '../../theme/metrics';

export function AboutLinks() {
  return (
    <View style={styles.footer}>
      <Logo size={28} />
      <LegalLinks names={['termsUrl', 'privacyUrl', 'contactUrl']} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', marginTop: spacing.md } });
