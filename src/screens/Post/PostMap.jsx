import Shield from 'lucide-react-native/icons/shield';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EdgeFade } from '../../components/Gradients';
import { PolylineMap } from '../../components/map/PolylineMap';
import { Tag } from '../../components/Tag';
import { colors } from '../../theme/colors';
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
      <EdgeFade edge="top" color={colors.charcoal} height={84} />
      <EdgeFade edge="bottom" color={colors.charcoal} height={24} />
      {isClipped && (
        <Tag
          icon={Shield}
          title={t(isFullyClipped ? 'feed.post.fullyClipped' : 'feed.post.clipped')}
          color="overlay"
          style={isFullyClipped ? styles.centerTag : styles.cornerTag}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', width: '100%', aspectRatio: 1.56 },
  centerTag: { marginTop: spacing.section },
  cornerTag: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
  },
});
