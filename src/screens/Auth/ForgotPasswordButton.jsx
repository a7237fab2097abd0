import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/metrics';

/** Sits under a password field, where its touch target fills the gaps around it. */
export function ForgotPasswordButton({ onPress }) {
  const { t } = useTranslation();
  return <TextButton title={t('auth.forgot.action')} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
