import { StyleSheet, View } from 'react-native';
import { CrewEmblem, getCrewAppearance } from '../../components/CrewEmblem';
import { RadialGlow } from '../../components/Gradients';
import { useContentInsets } from '../../components/page/Screen';
import { Row } from '../../components/Row';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatCrewDetails } from '../../format/crews';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

const HEADER_CLEARANCE = 72;

export function CrewHero({ crew, overline, stats }) {
  const insets = useContentInsets();
  const { gradient } = getCrewAppearance(crew);
  return (
    <View style={[styles.hero, { paddingTop: insets.top + HEADER_CLEARANCE }]}>
      <RadialGlow color={gradient.from} opacity={0.8} style={styles.leftGlow} />
      <RadialGlow color={gradient.to} opacity={0.55} style={styles.rightGlow} />
      <Row gap={spacing.md}>
        <CrewEmblem crew={crew} size={54} />
        <View style={styles.texts}>
          {Boolean(overline) && (
            <Text variant="overline" color="accent">
              {overline}
            </Text>
          )}
          <Text role="heading" variant={crew.name.length > 16 ? 'title' : 'headline'}>
            {crew.name}
          </Text>
          <Text variant="caption" color="muted">
            {formatCrewDetails(crew)}
          </Text>
        </View>
      </Row>
      <StatRow stats={stats} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.xl,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.charcoal,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: 2 },
  leftGlow: { top: -250, left: '-80%', width: '180%', height: 500 },
  rightGlow: { top: -190, left: '35%', width: '120%', height: 360 },
});
