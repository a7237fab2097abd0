import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showErrorToast } from '../../components/state/toast';
import { Text } from '../../components/Text';
import { useFileImport } from '../../data/hooks/files';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { FilesArtwork } from './FilesArtwork';

const GRADIENT = { from: colors.navy, to: colors.charcoal };

export function ImportCard() {
  const { t } = useTranslation();
  const { chooseFiles } = useFileImport();
  return (
    <Card tone="dark" gradient={GRADIENT} style={styles.card}>
      <FilesArtwork />
      <View style={styles.texts}>
        <Text role="heading" variant="section" align="center">
          {t('files.import.title')}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {t('files.import.message')}
        </Text>
      </View>
      <Button
        title={t('files.import.choose')}
        icon={FolderOpen}
        onPress={() => chooseFiles().catch(showErrorToast)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
  texts: { gap: spacing.xs, paddingBottom: spacing.xs },
});
