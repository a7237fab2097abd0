import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/state/toast';
import { useGpxExport } from '../../data/hooks/files';
import { usePalette } from '../../theme/tone';

/**
 * Shares a session or route as the GPX file `name`. The server writes the file, so a session that
 * `isLocal` must be uploaded first.
 */
export function ExportGpxRow({ resource, id, name, isLocal = false, hasDivider }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { mutate, isPending } = useGpxExport();
  return (
    <ListRow
      icon={FileDown}
      title={t('files.gpx.title')}
      subtitle={t(`files.gpx.${isLocal ? 'local' : resource}`)}
      trailing={isPending && <ActivityIndicator color={palette.muted} />}
      hasChevron={false}
      hasDivider={hasDivider}
      isDisabled={isLocal || isPending}
      onPress={() => mutate({ resource, id, name }, { onError: showErrorToast })}
    />
  );
}
