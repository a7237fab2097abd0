import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import RouteIcon from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useRecorderState } from '../../../data/hooks/recorder';
import { useUnitFormat } from '../../../format/useUnitFormat';
import { colors, palettes } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { getDistanceM } from '../../../track/geometry';
import { createRouteFollower } from '../../../track/routeProgress';

export const GUIDANCE_HEIGHT = 36;

const APPEARANCES = {
  approaching: { Icon: Navigation, backgroundColor: colors.mapOverlay, color: colors.white },
  onRoute: { Icon: RouteIcon, backgroundColor: colors.mapOverlay, color: colors.white },
  offRoute: { Icon: TriangleAlert, backgroundColor: colors.amber, color: colors.ink },
  finished: { Icon: Flag, backgroundColor: palettes.dark.success, color: colors.ink },
};

/** The distance left on the followed route, or a warning, at the bottom of the map. */
export function RouteGuidance({ route, coordinates }) {
  const { t } = useTranslation();
  const { formatDistanceWithUnit } = useUnitFormat();
  const { points } = useRecorderState();
  const follower = useMemo(
    () => createRouteFollower(coordinates, route.distanceM),
    [coordinates, route.distanceM],
  );

  const { status, remainingM } = follower.update(points);
  const { Icon, backgroundColor, color } = APPEARANCES[status];
  const isOffRoute = status === 'offRoute';
  const distanceM =
    status === 'approaching' ? getDistanceM(points.at(-1), coordinates[0]) : remainingM;
  useAnnouncement(isOffRoute && t('routes.follow.offRoute'));

  return (
    <Row style={[styles.pill, { backgroundColor }]}>
      <Icon size={16} strokeWidth={2.5} color={color} />
      <Text
        role={isOffRoute ? 'alert' : undefined}
        variant={isOffRoute ? 'row' : 'caption'}
        numberOfLines={1}
        style={[styles.name, { color }]}
      >
        {isOffRoute ? t('routes.follow.offRoute') : route.name}
      </Text>
      <Text variant="row" isTabular style={{ color }}>
        {t(`routes.follow.statuses.${status}`, { distance: formatDistanceWithUnit(distanceM) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: radii.sheet + spacing.sm,
    left: spacing.page,
    right: spacing.page,
    minHeight: GUIDANCE_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
  name: { flex: 1 },
});
