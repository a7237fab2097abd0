import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { getCrewAppearance } from '../../components/CrewEmblem';
import { useIsNarrow } from '../../components/page/useIsNarrow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatCrewAccess, formatMemberCount } from '../../format/crews';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

/** A crew in its own colors. `tag` (`Tag` props) replaces the note on who can join. */
export function CrewCard({ crew, tag, style, ...cardProps }) {
  const { Icon, gradient } = getCrewAppearance(crew);
  const isNarrow = useIsNarrow();
  return (
    <Card tone="dark" gradient={gradient} style={[styles.card, style]} {...cardProps}>
      <View>
        <Icon size={28} color={colors.white} />
      </View>
      <View>
        <Text
          variant="section"
          isDense
          numberOfLines={3}
          style={[styles.name, isNarrow && styles.narrowName]}
        >
          {crew.name}
        </Text>
        <Text variant="caption" isDense>
          {formatMemberCount(crew)}
        </Text>
        <Tag title={formatCrewAccess(crew)} {...tag} style={styles.tag} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', paddingRight: spacing.sm },
  name: { lineHeight: 23, marginBottom: 2 },
  narrowName: { fontSize: 17, lineHeight: 20 },
  tag: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
});
