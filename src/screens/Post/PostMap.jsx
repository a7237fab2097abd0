import Shield from 'lucide-react-native/icons/shield';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EdgeFade, RadialGlow } from '../../components/Gradients';
import { PolylineMap } from '../../components/map/PolylineMap';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors, mapColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

// The top leaves room for the author.
const MAP_PADDING = { top: 76, right: 36, bottom: 24, left: 36 };

/** The thumbnail of a post: a static map of the lines that the server has clipped. */
export const PostMap = memo(function PostMap({ session: { polylines, sport, isClipped } }) {
  const { t } = useTranslation();
  const isFullyClipped = isClipped && polylines.length === 0;
  return (
    <View style={styles.frame}>
      <PolylineMap
        polylines={polylines}
        sport={sport}
        padding={MAP_PADDING}
        isThumbnail
        style={StyleSheet.absoluteFill}
      />
      {isFullyClipped && (
        <View style={styles.placeholder}>
          <RadialGlow color={colors.cobalt} opacity={0.7} />
          <View>
            <Shield size={48} color={mapColors.route} />
          </View>
        </View>
      )}
      <EdgeFade edge="top" color={colors.charcoal} height={84} />
      <EdgeFade edge="bottom" color={colors.charcoal} height={24} />
      {isClipped && (
        <Row gap={spacing.xs} style={styles.note}>
          <Shield size={13} strokeWidth={2.5} color={mapColors.route} />
          <Text variant="tag" color="accent" isDense>
            {t(isFullyClipped ? 'feed.post.fullyClipped' : 'feed.post.clipped')}
          </Text>
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.56 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', marginTop: 40 },
  note: { position: 'absolute', left: spacing.xl, bottom: 0 },
});
