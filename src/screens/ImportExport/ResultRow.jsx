import { useNavigation } from '@react-navigation/native';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { TrackThumbnail } from '../../components/map/TrackThumbnail';
import { SessionRow } from '../../components/session/SessionRow';
import { fromLocalSummary } from '../../data/sessions/sessionView';
import { formatDay } from '../../format/dates';
import { formatNumber } from '../../format/numbers';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { radii } from '../../theme/metrics';
import { MAX_ARCHIVE_SIZE_GB, MAX_FILE_SIZE_MB } from '../../track/files/TrackFileError';
import { MAX_DURATION_DAYS, MAX_POINT_COUNT } from '../../track/limits';
import { encodePolyline } from '../../track/polyline';

function ResultCard(listRowProps) {
  return (
    <Card style={styles.card}>
      <ListRow {...listRowProps} />
    </Card>
  );
}

function ImportedRow({ result }) {
  // The card above the list reports the uploads, so the row does not.
  return <SessionRow session={{ ...fromLocalSummary(result.summary), isLocal: false }} />;
}

function DuplicateRow({ result: { fileName, sessionId, startedAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ResultCard
      icon={CopyCheck}
      title={fileName}
      subtitle={joinDetails(t('files.report.duplicate'), formatDay(startedAt))}
      onPress={() => navigation.navigate('SessionSummary', { sessionId })}
    />
  );
}

function FailedRow({ result: { fileName, code, value } }) {
  const { t } = useTranslation();
  const cause = t(`files.causes.${code}`, {
    value,
    megabytes: MAX_FILE_SIZE_MB,
    gigabytes: MAX_ARCHIVE_SIZE_GB,
    days: MAX_DURATION_DAYS,
    points: formatNumber(MAX_POINT_COUNT),
  });
  return (
    <ResultCard
      leading={<IconTile icon={FileX} color="danger" />}
      title={fileName}
      subtitle={cause}
    />
  );
}

function RouteResultRow({ result: { fileName, route, routeId }, onSaveRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = useUnitFormat().formatDistanceWithUnit(route.distanceM, 1);
  const polylines = useMemo(() => [encodePolyline(route.coordinates)], [route]);
  const name = route.name || fileName;
  return (
    <ResultCard
      leading={<TrackThumbnail polylines={polylines} sport={route.sport ?? 'run'} />}
      title={name}
      subtitle={joinDetails(distance, t(routeId ? 'files.route.saved' : 'files.route.offer'))}
      onPress={routeId && (() => navigation.navigate('RouteDetail', { routeId }))}
      trailing={
        !routeId && (
          <Button
            title={t('common.save')}
            label={t('files.route.saveNamed', { name })}
            size="small"
            variant="contrast"
            onPress={onSaveRoute}
          />
        )
      }
    />
  );
}

const ROWS = {
  imported: ImportedRow,
  duplicate: DuplicateRow,
  failed: FailedRow,
  route: RouteResultRow,
};

export function ResultRow({ result, onSaveRoute }) {
  const KindRow = ROWS[result.kind];
  return <KindRow result={result} onSaveRoute={onSaveRoute} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, paddingHorizontal: 10, borderRadius: radii.row },
});
