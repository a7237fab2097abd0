import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFileImport } from '../../data/hooks/files';

/** Profile's link to the screen, which also shows how far a running import is. */
export function ImportExportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, fraction } = useFileImport();
  return (
    <ListRow
      icon={Download}
      title={t('files.title')}
      value={
        phase === 'running' && t('files.report.percent', { percent: Math.floor(fraction * 100) })
      }
      hasDivider
      onPress={() => navigation.navigate('ImportExport')}
    />
  );
}
