import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/state/Notice';
import { showErrorToast } from '../../components/state/toast';
import { Text } from '../../components/Text';
import { useArchiveExport } from '../../data/hooks/files';
import { useLocalSummaries } from '../../data/hooks/localSessions';
import { spacing } from '../../theme/metrics';

export function ExportCard() {
  const { t } = useTranslation();
  const localCount = useLocalSummaries().length;
  // A toast also reaches a user who left the screen during a long download.
  const { startExport, isPending } = useArchiveExport({ onError: showErrorToast });
  return (
    <Card>
      <View style={styles.texts}>
        <Text role="heading" variant="section">
          {t('files.export.title')}
        </Text>
        <Text variant="caption" color="muted">
          {t('files.export.message')}
        </Text>
      </View>
      {localCount > 0 && (
        <Notice icon={CloudOff} message={t('files.export.local', { count: localCount })} />
      )}
      <Button
        title={t(isPending ? 'files.export.pending' : 'files.export.start')}
        icon={Download}
        variant="contrast"
        isLoading={isPending}
        onPress={startExport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.xs } });
