import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { ToneContext } from '../../theme/tone';
import { Logo } from '../Logo';
import { EmptyState } from './EmptyState';

/** Continues the native launch screen while stored data is read. With `onRetry`, that failed. */
export function LaunchView({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ToneContext value="dark">
      <View style={styles.page}>
        <StatusBar barStyle="light-content" />
        {onRetry ? (
          <EmptyState
            icon={HardDrive}
            color="warning"
            title={t('common.states.launchErrorTitle')}
            message={t('common.states.launchErrorMessage')}
            action={{ title: t('common.retry'), onPress: onRetry }}
          />
        ) : (
          <Logo size={96} />
        )}
      </View>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ink },
});
