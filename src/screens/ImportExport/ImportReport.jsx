import { FlashList } from '@shopify/flash-list';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { useSheetAction } from '../../components/sheet/useSheetAction';
import { Notice } from '../../components/state/Notice';
import { useFileImport } from '../../data/hooks/files';
import { formatNumber } from '../../format/numbers';
import { spacing } from '../../theme/metrics';
import { ImportProgressCard } from './ImportProgressCard';
import { ResultRow } from './ResultRow';
import { SaveRouteSheet } from './SaveRouteSheet';

/** The results that need the user come first. */
const KINDS = ['failed', 'route', 'imported', 'duplicate'];

const CONTENT_POSITION = { disabled: true };

function KindChips({ groups, selectedKind, onSelect }) {
  const { t } = useTranslation();
  const kinds = KINDS.filter((kind) => groups[kind].length > 0);
  if (kinds.length < 2) return null;
  return (
    <ChipRow>
      <Chip
        title={t('files.report.all')}
        isSelected={!selectedKind}
        onPress={() => onSelect(null)}
      />
      {kinds.map((kind) => (
        <Chip
          key={kind}
          title={t(`files.report.kinds.${kind}`, { count: groups[kind].length })}
          isSelected={kind === selectedKind}
          onPress={() => onSelect(kind)}
        />
      ))}
    </ChipRow>
  );
}

function ReportHeading({ phase, groups }) {
  const { t } = useTranslation();
  const { imported, route: routes } = groups;
  const hasOnlyRoutes = phase === 'finished' && imported.length === 0 && routes.length > 0;
  const { length: count } = hasOnlyRoutes ? routes : imported;
  const inferredCount = imported.filter(({ isSportInferred }) => isSportInferred).length;
  return (
    <>
      <Headline
        i18nKey={`files.report.headline.${hasOnlyRoutes ? 'routes' : phase}`}
        count={count}
        values={{ total: formatNumber(count) }}
      />
      {(phase === 'running' || imported.length > 0) && (
        <ImportProgressCard summaries={imported.map(({ summary }) => summary)} />
      )}
      {phase !== 'running' && inferredCount > 0 && (
        <Notice
          icon={Gauge}
          color="accent"
          message={t('files.report.inferred', { count: inferredCount })}
        />
      )}
    </>
  );
}

/** The screen from the start of an import until the user dismisses its results. */
export function ImportReport() {
  const { t } = useTranslation();
  const { phase, results, cancel, clearResults } = useFileImport();
  const [selectedKind, setSelectedKind] = useState(null);
  const [routeResult, setRouteResult] = useState(null);
  const routeSheet = useSheetAction();
  const groups = Object.fromEntries(
    KINDS.map((kind) => [kind, results.filter((result) => result.kind === kind)]),
  );

  function offerRoute(result) {
    setRouteResult(result);
    routeSheet.openSheet();
  }

  return (
    <Screen
      footer={
        phase === 'running' ? (
          <Button title={t('files.report.cancel')} variant="secondary" onPress={cancel} />
        ) : (
          <Button title={t('common.done')} onPress={clearResults} />
        )
      }
    >
      <ScreenHeader />
      <FlashList
        data={selectedKind ? groups[selectedKind] : Object.values(groups).flat()}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ResultRow result={item} onSaveRoute={() => offerRoute(item)} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReportHeading phase={phase} groups={groups} />
            <KindChips groups={groups} selectedKind={selectedKind} onSelect={setSelectedKind} />
          </View>
        }
        maintainVisibleContentPosition={CONTENT_POSITION}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {routeResult && (
        <SaveRouteSheet key={routeResult.id} result={routeResult} sheet={routeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm, paddingHorizontal: spacing.page },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
