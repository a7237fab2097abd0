import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { usePlatform } from '../platformContext';
import { spacing } from '../theme/metrics';
import { Row } from './Row';
import { showToast } from './state/toast';
import { TextButton } from './TextButton';

/** Those of `names` (`termsUrl`, `privacyUrl`, `contactUrl`) that this build's configuration has. */
export function LegalLinks({ names, style }) {
  const { t } = useTranslation();
  const { config } = usePlatform();
  const configuredNames = names.filter((name) => config[name]);

  function openLink(url) {
    Linking.openURL(url).catch(() => showToast(t('profile.linkFailed', { url }), 'error'));
  }

  if (configuredNames.length === 0) return null;
  return (
    <Row gap={spacing.xl} style={[styles.links, style]}>
      {configuredNames.map((name) => (
        <TextButton
          key={name}
          role="link"
          title={t(`profile.links.${name}`)}
          color="muted"
          onPress={() => openLink(config[name])}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
