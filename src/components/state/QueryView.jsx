import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing } from '../../theme/metrics';
import { EmptyState } from './EmptyState';

/** Calls `children` with the data of `query`, or shows its loading, offline or error state. */
export function QueryView({ query, skeleton, children }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={TriangleAlert}
        color="warning"
        title={t('common.states.errorTitle')}
        message={getErrorMessage(query.error)}
        action={{ title: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.sm } });
