import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../components/page/Screen';
import { useIsCompact } from '../../components/page/useIsCompact';
import { palettes } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

/** The card under the map. `children` scroll when they do not fit; `footer` is always in reach. */
export function RecordPanel({ footer, children }) {
  const gap = useIsCompact() ? spacing.sm : spacing.lg;
  const paddingBottom = Math.max(useContentInsets().bottom, spacing.md);
  return (
    <View style={styles.panel}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.section, { gap, paddingTop: gap + 6 }]}
      >
        {children}
      </ScrollView>
      <View style={[styles.section, { gap, paddingTop: gap, paddingBottom }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palettes.dark.card,
    overflow: 'hidden',
  },
  section: { paddingHorizontal: spacing.xl },
});
