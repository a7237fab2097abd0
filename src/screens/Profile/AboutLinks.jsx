import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { TextButton } from '../../components/TextButton';
import { showToast } from '../../components/toast';
import { usePlatform } from '../../platformContext';
import { spacing } from '../../theme/metrics';

const LINK_NAMES = ['termsUrl', 'privacyUrl', 'contactUrl'];

/** The links that this build's configuration provides. */
export function AboutLinks() {
  const { t } = useTranslation();
  const { config } = usePlatform();

  function openLink(url) {
    Linking.openURL(url).catch(() => showToast(t('profile.linkFailed', { url }), 'error'));
  }

  return (
    <View style={styles.footer}>
      <Logo size={28} />
      <Row gap={spacing.xl}>
        {LINK_NAMES.filter((name) => config[name]).map((name) => (
          <TextButton
            key={name}
            role="link"
            title={t(`profile.links.${name}`)}
            color="muted"
            onPress={() => openLink(config[name])}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', marginTop: spacing.md } });
