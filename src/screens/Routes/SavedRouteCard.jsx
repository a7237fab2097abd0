import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EdgeFade } from '../../components/Gradients';
import { PolylineMap } from '../../components/map/PolylineMap';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../format/numbers';
import { formatOwnTime, formatRouteSize } from '../../format/routes';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/metrics';
import { ToneContext } from '../../theme/tone';
import { StartRouteButton } from './StartRouteButton';
import { useRouteNavigation } from './useRouteNavigation';

export const CARD_SIZE = { width: 252, height: 244 };
const MAP_PADDING = { top: 48, right: 28, bottom: 84, left: 28 };

export function SavedRouteCard({ route }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteNavigation();
  const size = formatRouteSize(route, useUnitFormat());
  const sport = t(`common.sports.${route.sport}`);
  return (
    <ToneContext value="dark">
      <View>
        <Touchable
          label={joinDetails(route.name, sport, size, formatOwnTime(route))}
          onPress={() => openRoute(route.id)}
          style={styles.card}
        >
          <View style={styles.map}>
            <PolylineMap
              polylines={[route.polyline]}
              sport={route.sport}
              padding={MAP_PADDING}
              isThumbnail
              style={StyleSheet.absoluteFill}
            />
          </View>
          <EdgeFade edge="bottom" color={colors.ink} height={110} />
          <Row isSpread>
            <Tag color="overlay" title={sport} />
            {route.ownTimeS !== null && (
              <Tag color="overlay" icon={Trophy} title={formatDuration(route.ownTimeS)} />
            )}
          </Row>
          <View style={styles.texts}>
            <Text variant="button" isDense numberOfLines={2}>
              {route.name}
            </Text>
            <Text variant="caption" isDense color="muted">
              {size}
            </Text>
          </View>
        </Touchable>
        <StartRouteButton route={route} variant="primary" style={styles.startButton} />
      </View>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CARD_SIZE,
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.charcoal,
    overflow: 'hidden',
  },
  map: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  texts: { margin: spacing.xs, marginRight: MIN_TARGET_SIZE + spacing.sm },
  startButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
