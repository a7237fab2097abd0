import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { isPendingUpload } from '../../data/files/fileImport';
import { useFileImport } from '../../data/hooks/files';
import { useQueuedWrites } from '../../data/hooks/writes';
import { formatNumber } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { sumField } from '../../track/sumField';

export function ImportProgressCard({ summaries }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const { phase, fraction, fileName, isWaitingForUploads } = useFileImport();
  const uploadCount = useQueuedWrites(isPendingUpload).length;
  const stats = [
    { label: t('files.report.sessions'), value: formatNumber(summaries.length) },
    unitFormat.getDistanceStat(sumField(summaries, 'distanceM'), 1),
    {
      label: t('files.report.hours'),
      value: formatNumber(sumField(summaries, 'movingTimeS') / 3600, 1),
    },
  ];

  return (
    <Card tone="dark">
      <StatRow stats={stats} />
      {phase === 'running' && (
        <>
          <ProgressBar fraction={fraction} label={t('files.report.progress')} />
          <Row isSpread>
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.fileName}>
              {fileName}
            </Text>
            <Text variant="captionStrong" isTabular>
              {t('files.report.percent', { percent: Math.floor(fraction * 100) })}
            </Text>
          </Row>
        </>
      )}
      <Text variant="caption" color="muted">
        {phase === 'running'
          ? t(isWaitingForUploads ? 'files.report.waitingNote' : 'files.report.runningNote')
          : t('files.report.uploads', { count: uploadCount })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ fileName: { flex: 1 } });
