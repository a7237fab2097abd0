import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Headline } from '../../components/Headline';
import { PagedList } from '../../components/page/PagedList';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { EmptyState } from '../../components/state/EmptyState';
import { showErrorToast } from '../../components/state/toast';
import { Text } from '../../components/Text';
import { useAccount } from '../../data/accountContext';
import { useQueuedWrites } from '../../data/hooks/writes';
import { spacing } from '../../theme/metrics';
import { getWriteTitle } from './getWriteTitle';
import { WriteCard } from './WriteCard';

export function UnsentChangesScreen({ navigation }) {
  const { t } = useTranslation();
  const { writeQueue } = useAccount();
  const writes = useQueuedWrites();
  const [writeToDiscard, setWriteToDiscard] = useState(null);

  return (
    <Screen>
      <ScreenHeader />
      <PagedList
        query={{ data: writes }}
        header={
          writes.length > 0 ? (
            <View style={styles.header}>
              <Headline i18nKey="unsent.headline" count={writes.length} />
              <Text color="muted">{t('unsent.message')}</Text>
            </View>
          ) : null
        }
        empty={
          <EmptyState
            icon={CloudCheck}
            color="success"
            title={t('unsent.emptyTitle')}
            message={t('unsent.emptyMessage')}
            action={{ title: t('common.done'), onPress: () => navigation.goBack() }}
          />
        }
        renderItem={({ item }) => (
          <WriteCard
            write={item}
            onRetry={() => writeQueue.retry(item.subject).catch(showErrorToast)}
            onDiscard={() => setWriteToDiscard(item)}
          />
        )}
      />
      <ConfirmSheet
        isOpen={writeToDiscard !== null}
        title={t('unsent.discardTitle')}
        message={
          writeToDiscard && t('unsent.discardMessage', { title: getWriteTitle(writeToDiscard) })
        }
        confirmTitle={t('unsent.discard')}
        onConfirm={() => writeQueue.discard(writeToDiscard.subject)}
        onClose={() => setWriteToDiscard(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, marginBottom: spacing.lg } });
