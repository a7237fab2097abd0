import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Tag } from '../../components/Tag';
import { getFirstName } from '../../format/text';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

/** A crewmate's name and avatar over a pointer. Use it with `anchor: 'bottom'`. */
export function CrewmateMarker({ user, isSelected }) {
  return (
    <View style={styles.marker}>
      <Tag
        title={getFirstName(user.displayName)}
        style={[styles.name, isSelected && styles.selectedName]}
      />
      <View style={styles.pointer} />
      <View style={styles.frame}>
        <Avatar user={user} size={36} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', gap: spacing.xs, paddingBottom: 7 },
  name: { maxWidth: 110, backgroundColor: colors.mapOverlay },
  selectedName: { backgroundColor: colors.cobalt },
  frame: { padding: 3, borderRadius: radii.full, backgroundColor: colors.white },
  pointer: {
    position: 'absolute',
    bottom: 3,
    width: 14,
    height: 14,
    backgroundColor: colors.white,
    transform: [{ rotate: '45deg' }],
  },
});
