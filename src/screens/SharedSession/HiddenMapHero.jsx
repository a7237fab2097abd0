import Shield from 'lucide-react-native/icons/shield';
import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../components/page/Screen';
import { mapColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

/** Replaces the map when the whole track is inside a privacy zone. */
export function HiddenMapHero() {
  const { top } = useContentInsets();
  return (
    <View aria-hidden style={[styles.hero, { paddingTop: top + spacing.section }]}>
      <View style={styles.zone}>
        <Shield size={40} color={mapColors.route} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: 40, backgroundColor: mapColors.land },
  zone: {
    padding: 40,
    borderWidth: 1.5,
    borderColor: mapColors.route,
    borderRadius: radii.full,
    backgroundColor: mapColors.halo,
  },
});
