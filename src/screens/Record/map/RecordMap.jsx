import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EdgeFade } from '../../../components/Gradients';
import { IconButton } from '../../../components/IconButton';
import { CityArtwork } from '../../../components/map/CityArtwork';
import { useContentInsets } from '../../../components/page/Screen';
import { Row } from '../../../components/Row';
import { useRecorderState } from '../../../data/hooks/recorder';
import { mapColors } from '../../../theme/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '../../../theme/metrics';
import { GUIDANCE_HEIGHT, RouteGuidance } from '../active/RouteGuidance';
import { LocationPlaceholder } from '../location/LocationPlaceholder';
import { useGpsSignal } from '../location/useGpsSignal';
import { StatusTag } from '../StatusTag';
import { LiveMap } from './LiveMap';
import { useRecordCamera } from './useRecordCamera';

const MIN_VISIBLE_HEIGHT = 96;

/** The area above the panel. A `route` to follow comes with its memoized `routeCoordinates`. */
export function RecordMap({ permission, route, routeCoordinates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const barTop = useContentInsets().top + spacing.sm;
  const { sessionId, points } = useRecorderState();
  const gps = useGpsSignal(permission.isGranted);
  const position = permission.isMissing ? null : (gps.position ?? points.at(-1));
  const camera = useRecordCamera({ position, points, routeCoordinates });
  const barBottom = barTop + MIN_TARGET_SIZE;
  const hasGuidance = Boolean(route) && points.length > 0;
  const isFollowing = camera.view === 'follow';

  return (
    <View style={[styles.area, { minHeight: barBottom + MIN_VISIBLE_HEIGHT + radii.sheet }]}>
      {position && (
        <LiveMap
          position={position}
          routeCoordinates={routeCoordinates}
          bounds={camera.bounds}
          padding={{
            top: barBottom + spacing.md,
            right: spacing.xl,
            bottom: radii.sheet + spacing.lg + (hasGuidance ? GUIDANCE_HEIGHT : 0),
            left: spacing.xl,
          }}
          onPan={camera.releaseCamera}
        />
      )}
      {!position && (
        <View style={styles.backdrop}>
          <CityArtwork />
        </View>
      )}
      <EdgeFade edge="top" color={mapColors.land} height={barBottom} />
      {!position && permission.foreground && (
        <LocationPlaceholder
          permission={permission}
          style={{ marginTop: barBottom, marginBottom: radii.sheet }}
        />
      )}
      {hasGuidance && <RouteGuidance route={route} coordinates={routeCoordinates} />}
      <Row isSpread gap={spacing.xs} style={[styles.bar, { top: barTop }]}>
        <IconButton
          icon={ChevronDown}
          variant="overlay"
          label={t(sessionId ? 'record.minimize' : 'common.close')}
          onPress={() => navigation.goBack()}
        />
        <StatusTag signal={permission.isMissing ? 'off' : gps.signal} />
        <IconButton
          icon={isFollowing ? Scan : LocateFixed}
          variant="overlay"
          label={t(isFollowing ? 'record.showOverview' : 'record.followPosition')}
          isDisabled={!position}
          onPress={camera.toggleView}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map continues behind the panel's rounded corners.
  area: { flex: 1, marginBottom: -radii.sheet, backgroundColor: mapColors.land },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.3 },
  bar: { position: 'absolute', left: spacing.page, right: spacing.page, pointerEvents: 'box-none' },
});
